import { takeWhile } from 'es-toolkit';
import type { Language } from '../../../../../common/languages';
import { orderHeadFirst } from '../../words/grammar';
import { listIntroduced } from '../clauses';
import { isRelative, namesOneOf } from '../kinds';
import {
  is,
  isDrawable,
  isFigure,
  isIndefinite,
  isLink,
  isThing,
  isUnknown,
  type IdeaMention,
} from '../mentions';

const isIdea = (mention: IdeaMention) => isDrawable(mention) || isUnknown(mention);

/** In "my son wants a tractor for Grandad", only the tractor is to be drawn. */
export function dropOnlookers(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const wish = mentions.findLastIndex(mention => opensWish(mention, mentions, language));
  const askers = mentions.slice(0, wish + 1);

  // After a verb, as in "baking a cake for Mum", the one it is for belongs in the picture.
  const ordered = takeWhile(orderHeadFirst(mentions, language), word => !is('use', 'action')(word));
  const recipients = ordered.flatMap((mention, at) =>
    is('forWhom')(mention) ? (ordered.slice(at + 1).find(isDrawable) ?? []) : [],
  );

  // "A boy" is nobody whom the speaker knows, so he belongs in the picture.
  const onlookers = [...askers, ...recipients].filter(
    word => isRelative(word) && !isIndefinite(word, mentions),
  );
  const kept = mentions.filter(mention => !onlookers.includes(mention));
  return kept.some(isIdea) ? kept : mentions;
}

function opensWish(cue: IdeaMention, mentions: IdeaMention[], language: Language) {
  if (!is('wants')(cue) || is('action')(cue)) return false;
  const wished = listIntroduced(cue, mentions, language);
  // "My son" is a cue by itself in "my son is tractor mad", but not in "my son and his dog".
  return isRelative(cue) ? wished.some(isThing) && !is('and')(wished[0]) : wished.some(isIdea);
}

/** "At school we learnt about penguins" only says where the idea came from. */
export function dropWhereabouts(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const first = mentions.find(isFigure);
  if (!first || !namesOneOf('whereabouts')(first)) return mentions;
  const link = mentions.slice(0, mentions.indexOf(first)).findLast(isLink);
  return link && listIntroduced(first, mentions, language).some(isFigure)
    ? mentions.filter(mention => mention !== first && mention !== link)
    : mentions;
}
