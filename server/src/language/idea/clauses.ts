import type { Language } from '../../../../common/languages';
import { orderHeadFirst } from '../words/grammar';
import { is, type IdeaMention } from './vocabulary';

const startsClause = ({ words }: IdeaMention) => words[0].afterPunctuation;

/** The mention and its neighbours, as far as the punctuation on either side. */
export function getClause(mention: IdeaMention, mentions: IdeaMention[]) {
  const position = mentions.indexOf(mention);
  const start = mentions.findLastIndex((each, at) => at <= position && startsClause(each));
  const end = mentions.findIndex((each, at) => at > position && startsClause(each));
  return mentions.slice(Math.max(start, 0), end < 0 ? undefined : end);
}

/** What a cue such as "I mean" brings in: the dog, not the hat, in "I mean a dog with a hat". */
export function listIntroduced(cue: IdeaMention, mentions: IdeaMention[], language: Language) {
  const later = orderHeadFirst(mentions.slice(mentions.indexOf(cue) + 1), language);
  const link = later.findIndex(is('on', 'with'));
  return link < 0 ? later : later.slice(0, link);
}
