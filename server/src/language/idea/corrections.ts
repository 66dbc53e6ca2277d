import type { Language } from '../../../../common/languages';
import { orderHeadFirst } from '../words/grammar';
import { clauseOf, introducedBy } from './clauses';
import { isKindOf } from './kinds';
import {
  is,
  isDrawable,
  isSubject,
  isThing,
  isUnknown,
  subjectIn,
  type IdeaMention,
} from './vocabulary';

const DETAILS = [is('setting'), is('accessory'), is('two', 'three', 'many')];

/** In "a kitty, no wait, a bunny", what follows the correction replaces its own kind. */
export function afterCorrections(mentions: IdeaMention[], language: Language): IdeaMention[] {
  function replaces(correction: IdeaMention, mention: IdeaMention) {
    const later = mentions.slice(mentions.indexOf(correction) + 1);
    return (
      (isThing(mention) && introducedBy(correction, mentions, language).some(isThing)) ||
      DETAILS.some(isKind => isKind(mention) && later.some(isKind))
    );
  }
  return mentions.filter((mention, at) => {
    const corrections = mentions.slice(at + 1).filter(is('correction'));
    return !corrections.some(correction => replaces(correction, mention));
  });
}

/** "A bird, a flamingo" says one thing twice. "A bird and a flamingo" are two. */
export function afterRestatements(mentions: IdeaMention[]): IdeaMention[] {
  const unlinked = mentions.filter(mention => {
    const clause = clauseOf(mention, mentions);
    return !clause.slice(0, clause.indexOf(mention)).some(is('and', 'on', 'with'));
  });
  return mentions.filter(
    (mention, at) =>
      !mentions.slice(at + 1).some(later => unlinked.includes(later) && isKindOf(mention, later)),
  );
}

/** Drops the cat from "a dog, not a cat", and the biscuit from "a dog called Biscuit". */
export function withoutNegated(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const negated = mentions.filter(is('negation', 'named')).flatMap(cue => {
    const clause = orderHeadFirst(clauseOf(cue, mentions), language);
    return (
      clause.slice(clause.indexOf(cue) + 1).find(next => isDrawable(next) || isUnknown(next)) ?? []
    );
  });
  const kept = mentions.filter(
    mention =>
      !negated.some(
        other => other === mention || (isSubject(other) && subjectIn(other) === subjectIn(mention)),
      ),
  );
  return kept.some(isDrawable) || kept.some(is('undrawable', 'surprise')) ? kept : mentions;
}
