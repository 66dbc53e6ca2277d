import { isCreature } from '../../sketchbook/library/subjectGroups';
import type { Figure } from '../../sketchbook/scene/idea';
import { getClause } from './clauses';
import { happensToObject, hasPart, namesOneOf } from './kinds';
import { is, isIndefinite, isNoun, isSubject, isUnknown, type IdeaMention } from './mentions';
import { findObjectLink, type NounGroup } from './nounGroups';
import type { Role } from './roles';

type Context = { actor: Figure; group: NounGroup; mentions: IdeaMention[] };

/** Whether a noun is drawn, but its role leaves out something that was said of it. */
export function isGuessedRole(noun: IdeaMention, role: Role, context: Context) {
  switch (role.kind) {
    case 'item':
      return isStillWorn(noun, context) || lacksContents(noun, context);
    case 'host':
      return isStillWorn(noun, context);
    case 'drawnPart':
      return isPlaceForAnother(noun, context);
    case 'figure':
      return !isCreature(role.subject) && lacksLink(noun, context);
    default:
      return false;
  }
}

/** The drawing of "a king dropping his crown" keeps its own crown on. */
const isStillWorn = (noun: IdeaMention, { actor, mentions }: Context) =>
  namesOneOf('worn')(noun) && hasPart(actor.subject, noun) && !isIndefinite(noun, mentions);

/** An item takes no guests, so "a basket of eggs" is carried empty. */
const lacksContents = (noun: IdeaMention, { group }: Context) =>
  is('hostFirst')(noun) && group.nouns.length > 1;

/** The tail of "a dog with a hat on its tail" is drawn, but with nothing on it. */
function isPlaceForAnother(part: IdeaMention, { group, mentions }: Context) {
  const earlier = mentions.slice(0, mentions.indexOf(part)).filter(isNoun);
  const isPlace = part === group.object && is('relation')(findObjectLink(group));
  return isPlace && earlier.length > 1 && !isIndefinite(part, mentions);
}

/** No listed link leads to the tower in "a king singing from a tower", so it only stands beside him. */
function lacksLink(thing: IdeaMention, { group, mentions }: Context) {
  const clause = getClause(thing, mentions);
  const earlier = clause.slice(0, clause.indexOf(thing));
  const doer = earlier.findLast(isNoun);
  if (!doer || !group.nouns.includes(doer) || !isSubject(doer)) return false;
  // An affix on either may be the "and" or "with" that joins them.
  if (doer.hasAffix || thing.hasAffix || group.links.length > 0) return false;
  const between = earlier.slice(earlier.indexOf(doer) + 1);
  return between.length > 0 && !between.some(word => happensToObject(word) || isNotedAlready(word));
}

const isNotedAlready = (word: IdeaMention) => is('undrawnDetail')(word) || isUnknown(word);
