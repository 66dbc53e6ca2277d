import { loadAccessory } from '../../sketchbook/library/props';
import { isCreature, isInGroup } from '../../sketchbook/library/subjectGroups';
import { loadSubject } from '../../sketchbook/library/subjects';
import type { Figure, ItemUse } from '../../sketchbook/scene/idea';
import type { Relation } from '../../sketchbook/scene/relations/relationTable';
import { readItemCount } from './counts';
import { hasPart, isPartOfAnyCreature, isPattern } from './kinds';
import {
  getId,
  getRelation,
  getSubjectId,
  getUse,
  is,
  isSubject,
  type IdeaMention,
} from './mentions';
import { findObjectLink, type NounGroup, type Sentence } from './nounGroups';

/** On the sketchbook's scale of 1 to 5. Apples decorate a tree, and a house stands beside it. */
const LARGEST_SMALL_SIZE = 2;

/**
 * What a noun is in the picture. A `host` is the bed of "a cat on a bed". A `gesture` is the head of
 * "a pig with its head in a bucket", which is drawn, but not doing that.
 */
export type Role =
  | { kind: 'figure'; subject: string }
  | { kind: 'host'; subject: string; relation: Relation }
  | { kind: 'item'; subject: string; use: ItemUse; count: number }
  | { kind: 'accessory'; id: string }
  | { kind: 'setting'; id: string }
  | { kind: 'drawnPart' }
  | { kind: 'gesture' }
  | { kind: 'missing' };

/** `owner` is the figure that the noun would belong to. */
type Context = { owner: Figure; group: NounGroup; sentence: Sentence };

export function chooseRole(noun: IdeaMention, context: Context): Role {
  const setting = getId(noun, 'setting');
  if (setting) return { kind: 'setting', id: setting };
  const item = context.owner.item?.subject;
  if (item && belongsToItem(noun, item, context.group))
    return { kind: hasPart(item, noun) ? 'drawnPart' : 'missing' };
  const subject = getSubjectId(noun);
  return subject ? chooseSubjectRole(noun, subject, context) : chooseDetailRole(noun, context);
}

function chooseSubjectRole(noun: IdeaMention, subject: string, context: Context): Role {
  const { owner, group, sentence } = context;
  const link = noun === group.object ? findObjectLink(group) : undefined;
  const relation = getRelation(link);
  if (relation) return { kind: 'host', subject, relation };
  const use = is('gift')(noun) ? 'hold' : getUse(link);
  if (!use && (link || isPlainList(sentence))) return { kind: 'figure', subject };

  const count = readItemCount(noun, sentence.mentions, sentence.language);
  // The flower of "a girl with a flower in her hair" is not in her hand.
  const mayHold = isCreature(owner.subject) && (use || !group.mentions.some(is('hostFirst')));
  const accessory = mayHold || isInGroup('worn', subject) ? getId(noun, 'accessory') : undefined;
  if (accessory && isAccessory(noun, subject, count, link))
    return { kind: 'accessory', id: accessory };
  // "A squirrel with lots of acorns" holds them, rather than standing in a row with them.
  const isArmful = mayHold && count > 1 && noun === group.object && isSmallThing(subject);
  if (use || accessory || isArmful) return { kind: 'item', subject, use: use ?? 'hold', count };
  if (hasPart(owner.subject, noun)) return { kind: 'drawnPart' };
  if (noun === group.object && canDecorate(subject, owner.subject)) return { kind: 'missing' };
  return { kind: 'figure', subject };
}

/** A hat is an accessory unless it is held. A balloon is one unless it is juggled, or one of three. */
function isAccessory(noun: IdeaMention, subject: string, count: number, link?: IdeaMention) {
  if (is('gift')(noun) || is('action')(link)) return false;
  if (isInGroup('worn', subject) || isPattern(noun)) return !link;
  return count === 1 && (!link || getUse(link) === 'hold');
}

function chooseDetailRole(noun: IdeaMention, { owner, group }: Context): Role {
  if (isCreature(owner.subject) && isPartOfAnyCreature(noun)) {
    const isGesture = asksForGesture(group) && !saysWhereAccessoryGoes(noun, owner);
    return { kind: isGesture ? 'gesture' : 'drawnPart' };
  }
  // A pattern covers a whole figure, so "a stripy scarf" cannot have one.
  const isOnDetail =
    group.links.some(is('use')) ||
    group.nouns.some(other => !isPattern(other) && !isSubject(other));
  if (isPattern(noun) && isOnDetail) return { kind: 'missing' };
  const accessory = getId(noun, 'accessory');
  if (accessory) return { kind: 'accessory', id: accessory };
  // The eraser of "a pencil chasing an eraser" is not the pencil's own.
  const isAnother = is('undrawable')(noun) && findObjectLink(group) !== undefined;
  return { kind: hasPart(owner.subject, noun) && !isAnother ? 'drawnPart' : 'missing' };
}

/** "With blue eyes" describes a part. "With its eyes…" and "on its tummy" do something with it. */
function asksForGesture({ links, mentions }: NounGroup) {
  if (mentions.some(is('colour', 'size', 'undrawnDetail'))) return false;
  return links.some(is('with')) ? mentions.some(is('its')) : links.some(is('relation', 'beside'));
}

/** "On its head" adds nothing to a hat, but it does to socks. */
function saysWhereAccessoryGoes(part: IdeaMention, { accessories }: Figure) {
  const isHead = getId(part, 'part') === 'head';
  return accessories
    .map(id => loadAccessory(id))
    .some(({ fit, wornOn }) => isHead === (fit === 'head' || wornOn === 'hat'));
}

/** "A butterfly and a flower" only lists things: no link leads to anything but the setting. */
const isPlainList = ({ mentions, groups }: Sentence) =>
  mentions.some(is('and')) && groups.every(({ object }) => !object || is('setting')(object));

/** The cherry of "eating a cake with a cherry", and the hat of "holding a cat with a hat". */
function belongsToItem(noun: IdeaMention, item: string, { links }: NounGroup) {
  if (!links.some(is('with')) || links.some(is('use', 'relation'))) return false;
  if (isCreature(item)) return is('accessory')(noun);
  const subject = getSubjectId(noun);
  return subject !== undefined && !is('accessory')(noun) && canDecorate(subject, item);
}

/** The mushrooms of "a pizza with mushrooms" belong on the pizza, where no scene can put them. */
const canDecorate = (subject: string, owner: string) =>
  isInGroup('decorated', owner) && subject !== owner && isSmallThing(subject);

const isSmallThing = (subject: string) =>
  !isCreature(subject) && loadSubject(subject).size <= LARGEST_SMALL_SIZE;
