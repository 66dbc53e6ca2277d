import type { Point } from '../../../../../common/geometry';
import type { Level } from '../../../../../common/levels';
import type { Shape } from '../../../sketchbook/format/sketch';
import { meanAlong, type Plane } from '../../raster/plane';
import type { RgbImage } from '../../raster/readImage';
import type { CloseUp } from '../closeUp';
import type { Detail } from '../detail';
import { findCandidateLines } from '../lines/candidateLines';
import { MIN_LINE_SPACING_PX, type Placement } from '../lines/chooseLines';
import { OccupancyGrid } from '../lines/OccupancyGrid';
import { findSoftFolds } from '../lines/softFolds';
import { traceInnerLines } from '../lines/traceInnerLines';
import { maskToRegion } from '../masks';
import { createShadowRegion } from '../shadow';
import { createLine, UNNAMED_LINE, type StepKey, type Traits } from '../shapes';
import type { Tracing } from '../tracing';
import { photoToView } from '../view';
import { drawBeard, hasBeard } from './beard';
import { createBustCloseUp } from './bustCloseUp';
import { drawBrows, drawEyes } from './eyes';
import { measureFace } from './face';
import { drawGlasses } from './glasses';
import { drawHeadOutlines } from './headOutlines';
import { drawMouth, drawNose } from './noseAndMouth';
import { drawPlacementLines } from './placementLines';
import { segmentHead, type HeadMasks } from './segmentHead';
import { planShading } from './shading';

const STEPS: StepKey[] = ['head', 'hair', 'wholeFace', 'eyes', 'noseAndMouth', 'neckAndShoulders'];
/** Lines in the hair and on the clothes. */
const MAX_INNER_LINES: Record<Level, number> = { toddler: 0, kid: 6, teen: 12, adult: 16 };

const IN_HAIR: Traits = { part: 'hair', step: 'hair', label: 'inside' };
const ON_CLOTHES: Traits = { ...UNNAMED_LINE, step: 'neckAndShoulders' };

/** A head and shoulders. The landmarks are in the photo's own pixels. */
export function tracePortrait(
  photo: RgbImage,
  cut: Plane,
  landmarks: Point[],
  detail: Detail,
): Tracing | undefined {
  const closeUp = createBustCloseUp(photo, cut, landmarks);
  if (!closeUp) return undefined;
  const { level } = detail;
  const { frame, lab } = closeUp;
  const face = measureFace(landmarks.map(point => photoToView(point, frame)));
  const masks = segmentHead(closeUp, face);
  const isBearded = hasBeard(closeUp, face);
  const outlines = drawHeadOutlines(closeUp, face, masks, detail);

  const shapes = [
    ...drawEyes(face, level),
    ...drawBrows(face, level),
    ...drawGlasses(face, lab.lightness),
    ...drawNose(face, level),
    ...drawMouth(face, level),
    ...(isBearded ? drawBeard(face, level) : []),
    ...outlines,
    ...traceHairAndClothes(closeUp, masks, outlines, detail),
  ];
  const tracing: Tracing = { shapes, steps: STEPS, frame, subject: 'portrait' };
  if (level === 'toddler') return { ...tracing, shapes: shapes.map(mergeFaceSteps) };
  if (level === 'kid') return tracing;

  const { areas, shadow } = planShading(lab.lightness, face, masks, isBearded);
  return {
    ...tracing,
    shapes: [...drawPlacementLines(face), ...areas, ...shapes],
    isInShadow: createShadowRegion(shadow, closeUp),
  };
}

/** A toddler has four steps, and hears one short sentence in each. */
function mergeFaceSteps(shape: Shape): Shape {
  const isOnFace = shape.step === 'eyes' || shape.step === 'noseAndMouth';
  return isOnFace ? { ...shape, step: 'wholeFace' } : shape;
}

/** No line is traced on skin, where it would look like a wrinkle or a scar. */
function traceHairAndClothes(
  closeUp: CloseUp,
  { hair, skin }: HeadMasks,
  outlines: Shape[],
  detail: Detail,
) {
  const drawn = outlines.map(shape => shape.points);
  const taken = new OccupancyGrid();
  taken.add(drawn.flat(), MIN_LINE_SPACING_PX);
  const isOnSkin = maskToRegion(skin);
  const placement: Placement = {
    isFree: point => !isOnSkin(point) && !taken.covers(point),
    getWeight: () => 1,
  };
  const maxLines = MAX_INNER_LINES[detail.level];
  const candidates = [
    ...findCandidateLines(closeUp),
    ...findSoftFolds(closeUp.lab.lightness, hair),
  ];
  const choice = { candidates, outline: drawn, placement };

  return traceInnerLines(closeUp, choice, { ...detail, maxLines }).map(line => {
    const isMostlyInHair = meanAlong(hair, line) > 0.5;
    return createLine(line, isMostlyInHair ? IN_HAIR : ON_CLOTHES);
  });
}
