import type { Point } from '../../../../common/geometry';
import { CANVAS, getAllStrokes, guideSchema, type Guide } from '../../../../common/guide';
import { MAX_STEPS, type Level } from '../../../../common/levels';
import { parsePath } from '../../../../common/path';

/** Whether a guide keeps the contract: well-formed, few enough steps, and all on the canvas. */
export function isValidGuide(guide: Guide, level: Level) {
  return (
    guideSchema.safeParse(guide).success &&
    guide.steps.length <= MAX_STEPS[level] &&
    getAllStrokes(guide).every(stroke => parsePath(stroke.d).every(isOnCanvas))
  );
}

const isOnCanvas = ({ x, y }: Point) => x >= 0 && y >= 0 && x <= CANVAS && y <= CANVAS;
