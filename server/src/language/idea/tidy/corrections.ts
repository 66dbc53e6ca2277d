import type { Language } from '../../../../../common/languages';
import { orderHeadFirst } from '../../words/grammar';
import { getClause, listIntroduced } from '../clauses';
import { isCount } from '../counts';
import { isGeneralWordFor } from '../kinds';
import {
  getSubjectId,
  is,
  isDrawable,
  isLink,
  isSubject,
  isThing,
  isUnknown,
  listIds,
  markAs,
  type IdeaMention,
} from '../mentions';

const DETAILS = [
  is('setting'),
  is('accessory'),
  is('mood'),
  is('action'),
  is('style'),
  is('colour'),
  isCount,
];

/** In "a kitty, no wait, a bunny", what follows the correction replaces its own kind. */
export function applyCorrections(mentions: IdeaMention[], language: Language): IdeaMention[] {
  function replaces(correction: IdeaMention, mention: IdeaMention) {
    const later = mentions.slice(mentions.indexOf(correction) + 1);
    return (
      ((isThing(mention) || is('colour')(mention)) &&
        listIntroduced(correction, mentions, language).some(isThing)) ||
      DETAILS.some(isKind => isKind(mention) && later.some(isKind))
    );
  }
  return mentions.filter((mention, at) => {
    const corrections = mentions.slice(at + 1).filter(is('correction'));
    return !corrections.some(correction => replaces(correction, mention));
  });
}

/** "A bird, a flamingo" says one thing twice. "A bird and a flamingo" are two. */
export function dropRestated(mentions: IdeaMention[]): IdeaMention[] {
  const unlinked = mentions.filter(mention => {
    const clause = getClause(mention, mentions);
    return !clause.slice(0, clause.indexOf(mention)).some(word => isLink(word) || is('and')(word));
  });
  return mentions.filter(
    (mention, at) =>
      !mentions
        .slice(at + 1)
        .some(later => unlinked.includes(later) && isGeneralWordFor(mention, later)),
  );
}

const canBeNegated = (mention: IdeaMention) =>
  isDrawable(mention) ||
  isUnknown(mention) ||
  is('mood', 'action', 'style', 'undrawnDetail')(mention);

/** Drops the cat from "a dog, not a cat", and the biscuit from "a dog called Biscuit". */
export function dropNegated(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const negated = mentions.filter(is('negation', 'named')).flatMap(cue => {
    const clause = orderHeadFirst(getClause(cue, mentions), language);
    return clause.slice(clause.indexOf(cue) + 1).find(canBeNegated) ?? [];
  });
  const kept = mentions.filter(
    mention =>
      !negated.some(
        other =>
          other === mention || (isSubject(other) && getSubjectId(other) === getSubjectId(mention)),
      ),
  );
  if (!kept.some(isDrawable) && !kept.some(is('undrawable', 'famous', 'surprise'))) return mentions;
  return [...kept, ...negated.filter(is('part')).map(markAsUnwanted)];
}

function markAsUnwanted(part: IdeaMention) {
  return markAs(part, ...listIds(part, 'part').map(id => ({ kind: 'unwantedPart' as const, id })));
}
