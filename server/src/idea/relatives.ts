import type { Language } from '../../../common/languages';
import { headFirst } from '../words/grammar';
import { isUnknownWord } from '../words/phraseBook';
import { is, isDrawable, meaning, subjectIn, type IdeaMention } from './vocabulary';

const RELATIVES = ['boy', 'girl', 'man', 'woman', 'baby', 'grandma', 'grandpa'];
const SMALLEST_FAMILY = 3;

const isRelative = (mention: IdeaMention) => RELATIVES.includes(subjectIn(mention) ?? '');

/** In "my son wants a tractor for Grandad", only the tractor is to be drawn. */
export function withoutOnlookers(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const lastDrawable = mentions.findLastIndex(isDrawable);
  const wish = mentions.slice(0, lastDrawable).findLastIndex(is('wants'));
  const askers = mentions.filter((_, at) => at < wish);

  const ordered = headFirst(mentions, language);
  const recipients = ordered.flatMap((mention, at) =>
    is('forWhom')(mention) ? (ordered.slice(at + 1).find(isDrawable) ?? []) : [],
  );

  const onlookers = [...askers, ...recipients].filter(isRelative);
  const kept = mentions.filter(mention => !onlookers.includes(mention));
  return kept.some(isDrawable) || kept.some(isUnknownWord) ? kept : mentions;
}

/** More people than a scene can hold make the family drawing. */
export function withFamily(mentions: IdeaMention[]): IdeaMention[] {
  if (new Set(mentions.filter(isRelative).map(subjectIn)).size < SMALLEST_FAMILY) return mentions;
  return mentions.map(mention =>
    isRelative(mention) ? meaning('subject', 'family', mention) : mention,
  );
}
