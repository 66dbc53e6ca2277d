import { loadSubject } from '../../sketchbook/library/subjects';
import type { Figure } from '../../sketchbook/scene/idea';
import { isCreature } from './kinds';
import { getId, getSubjectId, is, isLink, isThing, type IdeaMention } from './mentions';
import type { NounGroup } from './nounGroups';

// A twist is a word for a mood, an action or a size. `mentions` are in the order in which they were said.

/** The thing in its group that a twist describes. With none, it is about the actor. */
export function findDescribedNoun(twist: IdeaMention, group: NounGroup, mentions: IdeaMention[]) {
  const candidates = mentions
    .filter(mention => group.nouns.includes(mention) && isThing(mention) && !is('setting')(mention))
    .filter(noun => noun !== group.object || !comesBeforeLink(twist, group));
  const next = candidates.find(noun => mentions.indexOf(noun) >= mentions.indexOf(twist));
  // It is the fish that jumps in "a fish jumping out of a bucket".
  const [before, after] = [-1, 1].map(step => mentions[mentions.indexOf(twist) + step]);
  if (is('action')(twist) && candidates.includes(before) && next !== after) return before;
  if (next) return next;

  // It is not the bed that sleeps in "on a bed, asleep".
  const previous = candidates.at(-1);
  const isLifelessObject = previous === group.object && !isCreature(getSubjectId(previous));
  return isLifelessObject && !is('size')(twist) ? undefined : previous;
}

/** "Asleep on a horse" and "chasing a cat" say nothing of the horse or the cat. */
function comesBeforeLink(twist: IdeaMention, { mentions, object }: NounGroup) {
  if (!object) return false;
  return mentions.slice(mentions.indexOf(twist), mentions.indexOf(object)).some(isLink);
}

/** Both dance in "a cat and a dog dancing", but only one in "a cat and a dancing dog". */
export function isSharedAction(twist: IdeaMention, group: NounGroup, mentions: IdeaMention[]) {
  const isOnlyAction = is('action')(twist) && mentions.filter(is('action')).length === 1;
  return (
    isOnlyAction && group.nouns.every(noun => mentions.indexOf(noun) < mentions.indexOf(twist))
  );
}

/** Flying happens in the sky, but the castle of "a dragon flying over a castle" stays on the ground. */
export function findImpliedSetting(mentions: IdeaMention[], figures: Figure[]) {
  const setting = getId(mentions.find(is('action')), 'setting');
  const needsGround = ({ subject, action, relation }: Figure) =>
    loadSubject(subject).lives === 'land' && action !== 'fly' && !relation;
  return setting === 'sky' && figures.some(needsGround) ? undefined : setting;
}
