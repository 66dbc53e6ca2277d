import type { Language } from '../../../../common/languages';
import { orderHeadFirst } from '../words/grammar';
import { isLink, type IdeaMention } from './mentions';

/** Cuts a list before each mention that starts a new run, given the run so far. */
export function splitBefore(
  mentions: IdeaMention[],
  startsRun: (mention: IdeaMention, run: IdeaMention[]) => boolean,
) {
  const runs: IdeaMention[][] = [];
  for (const mention of mentions) {
    const run = runs.at(-1);
    if (run && !startsRun(mention, run)) run.push(mention);
    else runs.push([mention]);
  }
  return runs;
}

export const splitClauses = (mentions: IdeaMention[]) =>
  splitBefore(mentions, ({ words }) => words[0].afterPunctuation);

/** The mention and its neighbours, as far as the punctuation on either side. */
export const getClause = (mention: IdeaMention, mentions: IdeaMention[]) =>
  splitClauses(mentions).find(clause => clause.includes(mention)) ?? [];

/** What a cue such as "I mean" brings in: the dog, not the hat, in "I mean a dog with a hat". */
export function listIntroduced(cue: IdeaMention, mentions: IdeaMention[], language: Language) {
  const later = orderHeadFirst(mentions.slice(mentions.indexOf(cue) + 1), language);
  const link = later.findIndex(isLink);
  return link < 0 ? later : later.slice(0, link);
}
