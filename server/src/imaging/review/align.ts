import {
  measureBounds,
  getCentre,
  type Box,
  type Point,
  type Size,
} from '../../../../common/geometry';
import { thinned, type Dash, type Gauge } from './dashes';

const SAMPLE = 120;
/** Each round of the search nudges by this share of the drawing's size. */
const NUDGES = { coarse: [0.08, 0.04], fine: [0.02, 0.01, 0.005] };
const MOST_MOVES = 12;
/** A dash further off than this share is simply unmatched, and pulls on the fit no more. */
const FARTHEST = 0.06;
/** The guide may fill only part of the drawing, when a sun or a name has been added. */
const PART_SCALE = 0.72;
const LIMITS = { turn: 0.3, stretch: 1.5, shrink: 0.55 };

/** Staying put, and a step to each side and each corner. */
export const NINE_WAYS = [0, -1, 1].flatMap(y => [0, -1, 1].map(x => ({ x, y })));

/** Where the guide lies on the drawing: its centre, its size and its tilt. */
type Pose = Point & { width: number; height: number; turn: number };

/** The guide laid over the drawing as well as it can be. */
export function align(guide: Dash[], drawing: Dash[], gauge: Gauge) {
  const guideBox = measureBounds(guide);
  const drawingBox = measureBounds(drawing);
  const sample = thinned(guide, SAMPLE);
  const origin = getCentre(guideBox);
  const stretchOf = (pose: Pose) => pose.width / pose.height / (guideBox.width / guideBox.height);

  function place(dashes: Dash[], pose: Pose): Dash[] {
    const [cos, sin] = [Math.cos(pose.turn), Math.sin(pose.turn)];
    return dashes.map(dash => {
      const x = ((dash.x - origin.x) * pose.width) / guideBox.width;
      const y = ((dash.y - origin.y) * pose.height) / guideBox.height;
      return {
        x: pose.x + x * cos - y * sin,
        y: pose.y + x * sin + y * cos,
        angle: dash.angle + pose.turn,
      };
    });
  }

  function misfitOf(pose: Pose) {
    const isLikely =
      Math.abs(pose.turn) <= LIMITS.turn &&
      Math.max(stretchOf(pose), 1 / stretchOf(pose)) <= LIMITS.stretch &&
      spanOf(pose) >= spanOf(drawingBox) * LIMITS.shrink;
    if (!isLikely) return Infinity;
    const farthest = FARTHEST * spanOf(pose);
    return place(sample, pose).reduce((sum, dash) => sum + Math.min(1, gauge(dash) / farthest), 0);
  }

  const poses = startingPoses(guideBox, drawingBox).map(start =>
    settle(start, NUDGES.coarse, misfitOf),
  );
  const pose = settle(leastBy(poses, misfitOf), NUDGES.fine, misfitOf);
  if (misfitOf(pose) === Infinity) return undefined;
  return {
    place: (dashes: Dash[]) => place(dashes, pose),
    span: spanOf(pose),
    stretch: stretchOf(pose),
  };
}

const spanOf = ({ width, height }: Size) => Math.hypot(width, height);

/** Over the whole drawing, then smaller and in the guide's own shape at nine places within it. */
function startingPoses(guide: Size, drawing: Box): Pose[] {
  const scale = PART_SCALE * (spanOf(drawing) / spanOf(guide));
  const [width, height] = [guide.width * scale, guide.height * scale];
  const centre = getCentre(drawing);
  const smaller = NINE_WAYS.map(way => ({
    x: centre.x + (way.x * (drawing.width - width)) / 2,
    y: centre.y + (way.y * (drawing.height - height)) / 2,
    width,
    height,
    turn: 0,
  }));
  return [
    { x: centre.x, y: centre.y, width: drawing.width, height: drawing.height, turn: 0 },
    ...smaller,
  ];
}

/** Takes the best small move again and again, with ever smaller moves. */
function settle(start: Pose, nudges: number[], misfitOf: (pose: Pose) => number) {
  let pose = start;
  for (const nudge of nudges) {
    for (let move = 0; move < MOST_MOVES; move++) {
      const best = leastBy([pose, ...movesFrom(pose, nudge), ...movesFrom(pose, -nudge)], misfitOf);
      if (best === pose) break;
      pose = best;
    }
  }
  return pose;
}

const movesFrom = (pose: Pose, nudge: number): Pose[] => [
  { ...pose, x: pose.x + pose.width * nudge },
  { ...pose, y: pose.y + pose.height * nudge },
  { ...pose, width: pose.width * (1 + nudge) },
  { ...pose, height: pose.height * (1 + nudge) },
  { ...pose, turn: pose.turn + nudge },
];

/** The first of the items that cost least. */
function leastBy<Item>(items: Item[], costOf: (item: Item) => number) {
  const costs = items.map(costOf);
  return items[costs.indexOf(Math.min(...costs))];
}
