import { isCreature } from '../../sketchbook/library/subjectGroups';
import { loadSubject } from '../../sketchbook/library/subjects';
import type { Figure } from '../../sketchbook/scene/idea';
import { getGrammar } from '../words/grammar';
import { happensToObject } from './kinds';
import { getId, getSubjectId, is, isLink, isThing, type IdeaMention, type Kind } from './mentions';
import type { NounGroup, Sentence } from './nounGroups';

// A twist is a word for a mood, an action or a size. `mentions` are in the order in which they were said.

/** The thing in its group that a twist describes. With none, it is about the actor. */
export function findDescribedNoun(
  twist: IdeaMention,
  group: NounGroup,
  { mentions, language }: Sentence,
) {
  // Only where the verb comes last can the one who does it be in the verb's own group.
  if (comesBeforeLink(twist, group) && !getGrammar(language).mainSubjectComesLast) return undefined;
  const detail = findDescribedDetail(twist, group, mentions);
  if (detail) return detail;

  const candidates = mentions
    .filter(mention => group.nouns.includes(mention) && isThing(mention) && !is('setting')(mention))
    .filter(noun => noun !== group.object || !comesBeforeLink(twist, group));
  const next = candidates.find(noun => mentions.indexOf(noun) >= mentions.indexOf(twist));
  const earlier = candidates.findLast(noun => mentions.indexOf(noun) < mentions.indexOf(twist));
  if (next) return earlier && isSaidOfEarlier(twist, earlier, next, mentions) ? earlier : next;

  // It is not the bed that sleeps in "on a bed, asleep".
  const previous = candidates.at(-1);
  const isLifelessObject = previous === group.object && !isCreature(getSubjectId(previous));
  return isLifelessObject && !is('size')(twist) ? undefined : previous;
}

/** The hill of "a sledge down a big hill", or the horn of "a unicorn with a broken horn". */
function findDescribedDetail(twist: IdeaMention, group: NounGroup, mentions: IdeaMention[]) {
  const places = group.nouns.filter(is('setting'));
  if (!is('action')(twist)) return places.find(place => findSizeWord(place, mentions) === twist);

  const next = group.mentions.at(group.mentions.indexOf(twist) + 1);
  const isDetail = is('part')(next) && !is('setting')(next) && !isLink(twist);
  return next === group.object && isDetail ? next : undefined;
}

/** It is the pig that dances in "a pig that is dancing past a barn", and in "a pig dancing home". */
function isSaidOfEarlier(
  twist: IdeaMention,
  earlier: IdeaMention,
  next: IdeaMention,
  mentions: IdeaMention[],
) {
  // An affix on the earlier noun may be the "and" that sets it apart.
  if (is('size')(twist) || earlier.hasAffix || happensToObject(twist)) return false;
  const [before, after] = [-1, 1].map(step => mentions[mentions.indexOf(twist) + step]);
  if (before === earlier || after !== next) return true;
  return isCreature(getSubjectId(earlier)) && !isCreature(getSubjectId(next));
}

/** The "big" of "big ears" and "big pink ears", or the "grandes" of "orejas grandes". */
export function findSizeWord(noun: IdeaMention, mentions: IdeaMention[]) {
  const at = mentions.indexOf(noun);
  const before = mentions
    .slice(0, at)
    .findLast(word => is('size')(word) || !is('colour', 'fillers')(word) || isLink(word));
  const after = isThing(mentions.at(at + 2)) ? undefined : mentions.at(at + 1);
  return [before, after].find(word => is('size')(word) && !isThing(word));
}

/** "Asleep on a horse" and "chasing a cat" say nothing of the horse or the cat. */
function comesBeforeLink(twist: IdeaMention, { mentions, object }: NounGroup) {
  if (!object) return false;
  if (isLink(twist)) return true;
  return mentions.slice(mentions.indexOf(twist), mentions.indexOf(object)).some(isLink);
}

/**
 * Both dance in "a cat and a dog dancing", but only one in "a cat and a dancing dog".
 * A mood is shared only with a word such as "both".
 */
export function isSharedTwist(twist: IdeaMention, group: NounGroup, mentions: IdeaMention[]) {
  const isOnly = (kind: Kind) =>
    is(kind)(twist) &&
    mentions.filter(is(kind)).every(word => getId(word, kind) === getId(twist, kind));
  const canShare = isOnly('action') || (isOnly('mood') && group.mentions.some(is('shared')));
  const isSaidAfter = (noun: IdeaMention) => mentions.indexOf(noun) < mentions.indexOf(twist);
  return canShare && (comesBeforeLink(twist, group) || group.nouns.every(isSaidAfter));
}

/** Flying happens in the sky, but the castle of "a dragon flying over a castle" stays on the ground. */
export function findImpliedSetting(mentions: IdeaMention[], figures: Figure[]) {
  // Whoever swims in a teacup is not under the sea.
  if (figures.some(({ action, relation }) => action === 'swim' && relation === 'in'))
    return undefined;
  const setting = getId(mentions.find(is('action')), 'setting');
  const needsGround = ({ subject, action, relation }: Figure) =>
    loadSubject(subject).lives === 'land' && action !== 'fly' && !relation;
  return setting === 'sky' && figures.some(needsGround) ? undefined : setting;
}
