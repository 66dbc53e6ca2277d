import { isAmong, isCreature, isInGroup } from '../../sketchbook/library/subjectGroups';
import { loadSubject } from '../../sketchbook/library/subjects';
import { getActionRecipe } from '../../sketchbook/scene/figure/recipes';
import { hasVariant } from '../../sketchbook/scene/figure/variants';
import type { Figure, Idea } from '../../sketchbook/scene/idea';
import { findHost } from '../../sketchbook/scene/relations/findHost';
import { hasLevelBack } from '../../sketchbook/scene/relations/places/ride';
import { readTraits } from '../../sketchbook/scene/traits';
import { KINDS } from './tables';

/** On the sketchbook's scale of 1 to 5: a bed, a car or a tree. */
const SMALLEST_BULKY_SIZE = 4;

/** Whether a picture has everything that was asked for, but only hints at what someone does. */
export function isRoughPicture({ figures }: Idea) {
  return figures.some((figure, at) => {
    const host: Figure | undefined = figures[findHost(figures, at)];
    return hasBulkyItem(figure) || lacksFreeLimbs(figure, host) || isListedAsRough(figure, host);
  });
}

/** A tree that is hugged is drawn as small as a toy, which only suits something that is played with. */
function hasBulkyItem({ subject, item, action }: Figure) {
  if (!item || isCreature(item.subject) || getActionRecipe(action).item) return false;
  if (item.use === 'play' && readTraits(item.subject).play === 'toy') return false;
  const { size } = loadSubject(item.subject);
  return size >= SMALLEST_BULKY_SIZE && size > loadSubject(subject).size;
}

/** An animal that is drawn on all fours cannot hug, climb, pedal or strum. */
function lacksFreeLimbs({ subject, relation, item }: Figure, host?: Figure) {
  const pedals =
    relation === 'on' && isInGroup('cycles', host?.subject) && !hasRiderPose(subject, host);
  const playsMusic = item?.use === 'play' && readTraits(item.subject).play === 'music';
  const needsLimbs = relation === 'hug' || relation === 'climb' || pedals || playsMusic;
  return needsLimbs && isInGroup('animals', subject) && hasLevelBack(loadSubject(subject));
}

function hasRiderPose(subject: string, host?: Figure) {
  const pose = host && readTraits(host.subject).riderPose;
  return pose !== undefined && hasVariant(subject, pose, 'kid');
}

function isListedAsRough({ subject, action, relation, item }: Figure, host?: Figure) {
  const { roughDoers, roughObjects } = KINDS;
  return (
    isListed(roughDoers, action, subject) ||
    isListed(roughDoers, relation, subject) ||
    isListed(roughObjects, action, (item ?? host)?.subject) ||
    isListed(roughObjects, relation, host?.subject)
  );
}

const isListed = (table: Record<string, string[]>, verb?: string, subject?: string) =>
  verb !== undefined && isAmong(table[verb] ?? [], subject);
