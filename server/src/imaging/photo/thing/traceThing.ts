import type { Point } from '../../../../../common/geometry';
import { isChildLevel } from '../../../../../common/levels';
import { createRegion, type Region } from '../../../sketchbook/strokes/regions';
import { sampleBilinear, threshold } from '../../raster/plane';
import { isFurry, type CloseUp } from '../closeUp';
import { blockIn } from '../construction';
import type { Detail } from '../detail';
import type { Identity } from '../identifySubject';
import { findCandidateLines } from '../lines/candidateLines';
import { OccupancyGrid } from '../lines/OccupancyGrid';
import { smoothLine } from '../lines/smoothing';
import { findSoftFolds } from '../lines/softFolds';
import { traceInnerLines } from '../lines/traceInnerLines';
import { traceOutline } from '../lines/traceOutline';
import { createShadowRegion, findShadow } from '../shadow';
import { createHatchedArea } from '../shapes';
import { sortIntoSteps } from '../sortIntoSteps';
import type { Tracing } from '../tracing';
import { findFeatures, type Features } from './features';
import { favourLegLines } from './legs';

/** A line this near the outline is more often a rim of light than a part, so it counts for less. */
const RIM_LIGHT = { depthPx: 17, weight: 0.45 };
/** Other lines keep this far from a face's marks and from spots. */
const FEATURE_CLEARANCE_PX = 8;

/** A pet or an object as its outline, its small dark features, and the clearest lines between them. */
export function traceThing(closeUp: CloseUp, identity: Identity, detail: Detail): Tracing {
  const { frame, lab, mask, depth, rings } = closeUp;
  const outline = traceOutline(closeUp)
    .slice(0, detail.maxLines)
    .map(line => smoothLine(line, detail.tolerancePx));
  const features = findFeatures(closeUp, identity, detail);

  function getWeight(point: Point) {
    const isOnRim = sampleBilinear(depth, point) < RIM_LIGHT.depthPx;
    return features.getWeight(point) * (isOnRim ? RIM_LIGHT.weight : 1);
  }
  const placement = { isFree: findRoomAround(features), getWeight };
  const candidates = listCandidates(closeUp, features.isOnFace);
  const innerLines = traceInnerLines(closeUp, { candidates, outline, placement }, detail);

  const { face, spots } = features;
  const { shapes, steps } = sortIntoSteps(
    { source: 'thing', outline, innerLines, face, spots },
    detail.level,
  );
  const tracing = { shapes, steps, frame, subject: identity.subject };
  if (isChildLevel(detail.level)) return tracing;
  return {
    ...tracing,
    shapes: [...blockIn(mask, detail.level), createHatchedArea(rings[0]), ...shapes],
    isInShadow: createShadowRegion(findShadow(lab.lightness, mask), closeUp),
  };
}

/** In fur, folds show a haunch or a chin. On the face they would look like scars. */
function listCandidates(closeUp: CloseUp, isOnFace: Region) {
  const lines = findCandidateLines(closeUp);
  if (!isFurry(closeUp)) return lines;
  const folds = findSoftFolds(closeUp.lab.lightness, threshold(closeUp.depth, RIM_LIGHT.depthPx));
  const bodyFolds = folds.filter(({ line }) => !line.some(isOnFace));
  return favourLegLines(closeUp, lines, bodyFolds);
}

function findRoomAround({ face, spots }: Features): Region {
  const lines = [...spots, ...face.map(shape => shape.points)];
  const taken = new OccupancyGrid();
  taken.add(lines.flat(), FEATURE_CLEARANCE_PX);
  const insides = lines.map(createRegion);
  return point => !taken.covers(point) && !insides.some(isInside => isInside(point));
}
