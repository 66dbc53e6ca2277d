import { distance } from '../../../../../common/geometry';
import { isChildLevel, type Level } from '../../../../../common/levels';
import type { Shape } from '../../../sketchbook/format/sketch';
import { createLine, STROKE_WIDTH, type Traits } from '../shapes';
import { drawAlong, locateOnHead, type Face } from './face';
import { LIPS, LOWER_LIP_MIDDLE, MOUTH, NOSE, NOSE_TIP, SMILE_FOLDS } from './landmarks';

/** In face heights. Lips that are nearer than this are drawn as one line. */
const MIN_OPEN_MOUTH = 0.025;
/** In face heights. A mouth this wide is smiling broadly enough to fold the cheeks. */
const MIN_SMILE_WIDTH = 0.37;

const NOSE_LINE: Traits = { part: 'nose', step: 'noseAndMouth' };
const MOUTH_LINE: Traits = { part: 'mouth', step: 'noseAndMouth', label: 'one' };
const FINE = { width: STROKE_WIDTH.fine };

export function drawNose(face: Face, level: Level): Shape[] {
  if (isChildLevel(level)) return [createLine(drawAlong(face, NOSE.whole), NOSE_LINE)];
  // A nose shows an edge on the side that it points to.
  const [leftSide, rightSide] = NOSE.sides;
  const pointsLeft = locateOnHead(face.landmarks[NOSE_TIP], face).x < 0;
  return [
    createLine(drawAlong(face, pointsLeft ? leftSide : rightSide), { ...NOSE_LINE, ...FINE }),
    ...[NOSE.underside, ...NOSE.wings].map(indices =>
      createLine(drawAlong(face, indices), NOSE_LINE),
    ),
  ];
}

export function drawMouth(face: Face, level: Level): Shape[] {
  const opening = createLine(drawOpening(face), { ...MOUTH_LINE, width: STROKE_WIDTH.outline });
  if (isChildLevel(level)) {
    return [
      opening,
      createLine(drawAlong(face, LOWER_LIP_MIDDLE), { ...MOUTH_LINE, level: 'kid' }),
    ];
  }
  const lips = [LIPS.upperOuter, LIPS.lowerOuter].map(indices => drawAlong(face, indices));
  const folds = isSmiling(face) ? SMILE_FOLDS.map(indices => drawAlong(face, indices)) : [];
  return [
    opening,
    ...lips.map(lip => createLine(lip, { ...MOUTH_LINE, ...FINE })),
    ...folds.map(fold => createLine(fold, { part: 'cheeks', step: 'noseAndMouth', ...FINE })),
  ];
}

const measureGap = ({ landmarks, height }: Face, one: number, other: number) =>
  distance(landmarks[one], landmarks[other]) / height;

const isSmiling = (face: Face) => measureGap(face, MOUTH.left, MOUTH.right) >= MIN_SMILE_WIDTH;

/** The line where the lips meet, or the ring between them when they are parted. */
function drawOpening(face: Face) {
  const upper = drawAlong(face, LIPS.upperInner);
  if (measureGap(face, MOUTH.top, MOUTH.bottom) < MIN_OPEN_MOUTH) return upper;
  return [...upper, ...drawAlong(face, LIPS.lowerInner.toReversed()).slice(1)];
}
