import { distance, interpolatePoint } from '../../../../../../common/geometry';
import { moveSketch } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { findFace, getFaceCentre } from './findFace';

/** The middle of the face grows by this share, which fades out over about this distance. */
const HEAD_GROWTH = { share: 0.45, reach: 380 };

/** Gives a creature a baby's big head and eyes, as if seen through a magnifying glass. */
export function enlargeHead(creature: Subject): Subject {
  const face = findFace(creature);
  if (!face) return creature;
  const centre = getFaceCentre(face);
  return moveSketch(creature, point => {
    const nearness = Math.exp(-((distance(centre, point) / HEAD_GROWTH.reach) ** 2));
    return interpolatePoint(centre, point, 1 + HEAD_GROWTH.share * nearness);
  });
}
