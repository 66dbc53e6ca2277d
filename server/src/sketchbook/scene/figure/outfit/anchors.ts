import { distance, getCentre, type Point } from '../../../../../../common/geometry';
import { measureExtent, type Anchor, type AnchorName } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { findEdge, getMidpoint } from '../../geometry/measure';
import { findFace } from '../face/findFace';

/** Glasses in a side view are sized as if a second eye lay this many of its radii away. */
const SIDE_EYE_SPACING = { inRadii: 3.4, least: 110 };
/** A hat on a thing is this wide, and sinks this far over its top. */
const HAT_ON_THING = { width: 220, depth: 35 };
/** A bow tie on a thing hangs this many times the gap between its eyes under them. */
const NECK_UNDER_EYES = 1.1;
/** Wings on a thing are this wide at the root, and this share of its height down. */
const WINGS_ON_THING = { width: 260, shareDown: 0.25 };

export const createLevelAnchor = ({ x, y }: Point, length: number): Anchor => [
  { x: x - length / 2, y },
  { x: x + length / 2, y },
];

/** Where an accessory goes: the file's own anchor, or else one that follows from the drawing. */
export function findAnchor(subject: Subject, name: AnchorName): Anchor | undefined {
  const { anchors } = subject;
  if (anchors[name]) return anchors[name];
  if (anchors.face) return inferAnchorOnThing(subject, anchors.face, name);
  return name === 'eyes' ? inferEyeLine(subject) : undefined;
}

function inferEyeLine(subject: Subject): Anchor | undefined {
  const [eye, otherEye] = findFace(subject)?.eyes ?? [];
  if (!eye) return undefined;
  if (otherEye) return [eye.centre, otherEye.centre];
  const { inRadii, least } = SIDE_EYE_SPACING;
  return createLevelAnchor(eye.centre, Math.max(eye.radius * inRadii, least));
}

function inferAnchorOnThing(thing: Subject, face: Anchor, name: AnchorName): Anchor | undefined {
  switch (name) {
    case 'eyes':
      return face;
    case 'hat': {
      const top = findEdge(thing, { x: 0, y: -1 });
      return createLevelAnchor({ ...top, y: top.y + HAT_ON_THING.depth }, HAT_ON_THING.width);
    }
    case 'neck': {
      const [{ x, y }, gap] = [getMidpoint(face), distance(...face)];
      return createLevelAnchor({ x, y: y + gap * NECK_UNDER_EYES }, gap);
    }
    case 'back': {
      const extent = measureExtent(thing);
      const y = extent.y + extent.height * WINGS_ON_THING.shareDown;
      return createLevelAnchor({ x: getCentre(extent).x, y }, WINGS_ON_THING.width);
    }
    default:
      return undefined;
  }
}
