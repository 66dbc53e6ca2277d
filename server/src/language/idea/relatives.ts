import type { Language } from '../../../../common/languages';
import { orderHeadFirst } from '../words/grammar';
import { listIntroduced } from './clauses';
import { isOneOf } from './kinds';
import {
  is,
  isDrawable,
  isThing,
  isUnknown,
  markAs,
  getSubjectId,
  type IdeaMention,
} from './vocabulary';

const RELATIVES = ['boy', 'girl', 'man', 'woman', 'baby', 'grandma', 'grandpa'];
const SMALLEST_FAMILY = 3;

export const isRelative = isOneOf(RELATIVES);
const isIdea = (mention: IdeaMention) => isDrawable(mention) || isUnknown(mention);

/** In "my son wants a tractor for Grandad", only the tractor is to be drawn. */
export function dropOnlookers(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const wish = mentions.findLastIndex(mention => opensWish(mention, mentions, language));
  const askers = mentions.slice(0, wish + 1);

  const ordered = orderHeadFirst(mentions, language);
  const recipients = ordered.flatMap((mention, at) =>
    is('forWhom')(mention) ? (ordered.slice(at + 1).find(isDrawable) ?? []) : [],
  );

  const onlookers = [...askers, ...recipients].filter(isRelative);
  const kept = mentions.filter(mention => !onlookers.includes(mention));
  return kept.some(isIdea) ? kept : mentions;
}

function opensWish(cue: IdeaMention, mentions: IdeaMention[], language: Language) {
  if (!is('wants')(cue)) return false;
  const wished = listIntroduced(cue, mentions, language);
  // "My son" is a cue by itself in "my son is tractor mad", but not in "my son and his dog".
  return isRelative(cue) ? wished.some(isThing) && !is('and')(wished[0]) : wished.some(isIdea);
}

/** More people than a scene can hold make the family drawing. */
export function groupFamily(mentions: IdeaMention[]): IdeaMention[] {
  if (new Set(mentions.filter(isRelative).map(getSubjectId)).size < SMALLEST_FAMILY)
    return mentions;
  return mentions.map(mention =>
    isRelative(mention) ? markAs('subject', 'family', mention) : mention,
  );
}
