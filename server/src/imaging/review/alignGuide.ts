import { meanBy, minBy } from 'es-toolkit';
import { measureBounds, type Box, type Size } from '../../../../common/geometry';
import { subsample, type LinePoint } from './chamfer';
import type { DrawnLines } from './drawnLines';
import {
  computeMatrix,
  createPose,
  measureDiagonal,
  NINE_OFFSETS,
  refinePose,
  transformPoints,
  type Matrix,
  type Pose,
} from './pose';

// The numbers were chosen on generated copies of guides, from careful to a young child's.

const SAMPLE_POINTS = 120;
/** Each round of the search moves the guide by this share of its size. */
const SEARCH_STEPS = { coarse: [0.08, 0.04], fine: [0.02, 0.01, 0.005] };
/** A point further off than this share of the diagonal is unmatched, and pulls on the fit no more. */
const MAX_PULL = 0.06;
/** The guide may span only this share of the drawing, when a sun or a name has been added. */
const PARTIAL_SCALE = 0.72;
const LIKELY_POSE = { maxRotationRadians: 0.3, maxStretch: 1.5, minShareOfDrawing: 0.5 };

export type Alignment = {
  /** From the guide's canvas to the drawn lines' pixels. */
  matrix: Matrix;
  /** The guide's diagonal there. */
  diagonal: number;
  /** The drawing's width for its height, over the guide's. */
  stretch: number;
};

/** Lays the guide over the drawing as well as it can be. */
export function alignGuide(guide: LinePoint[], drawn: DrawnLines): Alignment | undefined {
  const guideBox = measureBounds(guide);
  const drawnBox = measureBounds(drawn.points);
  const sample = subsample(guide, SAMPLE_POINTS);
  const measureStretch = (pose: Pose) =>
    pose.width / pose.height / (guideBox.width / guideBox.height);

  function measureCost(pose: Pose) {
    const stretch = measureStretch(pose);
    const isLikely =
      Math.abs(pose.rotation) <= LIKELY_POSE.maxRotationRadians &&
      Math.max(stretch, 1 / stretch) <= LIKELY_POSE.maxStretch &&
      measureDiagonal(pose) >= measureDiagonal(drawnBox) * LIKELY_POSE.minShareOfDrawing;
    if (!isLikely) return Infinity;
    const maxDistance = MAX_PULL * measureDiagonal(pose);
    const placed = transformPoints(sample, computeMatrix(guideBox, pose));
    return meanBy(placed, point => Math.min(1, drawn.measureDistance(point) / maxDistance));
  }

  const rough = listStartingPoses(guideBox, drawnBox).map(start =>
    refinePose(start, SEARCH_STEPS.coarse, measureCost),
  );
  const best = minBy(rough, ({ cost }) => cost);
  if (!best || best.cost === Infinity) return undefined;
  const { pose } = refinePose(best.pose, SEARCH_STEPS.fine, measureCost);
  return {
    matrix: computeMatrix(guideBox, pose),
    diagonal: measureDiagonal(pose),
    stretch: measureStretch(pose),
  };
}

/** Over the whole drawing, then smaller and in the guide's own shape at nine places within it. */
function listStartingPoses(guide: Size, drawing: Box): Pose[] {
  const whole = createPose(drawing);
  const scale = PARTIAL_SCALE * (measureDiagonal(drawing) / measureDiagonal(guide));
  const [width, height] = [guide.width * scale, guide.height * scale];
  const smaller = NINE_OFFSETS.map(offset => ({
    x: whole.x + (offset.x * (drawing.width - width)) / 2,
    y: whole.y + (offset.y * (drawing.height - height)) / 2,
    width,
    height,
    rotation: 0,
  }));
  return [whole, ...smaller];
}
