import { sortBy } from 'es-toolkit';
import {
  distance,
  getLongerSide,
  measureBounds,
  type Point,
} from '../../../../../../common/geometry';
import type { Shape } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { cutPieces } from '../../../strokes/cutPieces';
import { sampleOutline } from '../../../strokes/hiddenLines';
import { getEnd } from '../../../strokes/lineTraits';
import { clipToRegion } from '../../../strokes/regions';
import {
  createFilledRegion,
  findShapeCentre,
  getBottom,
  isClosed,
  isOutline,
} from '../../geometry/measure';
import { isPartOf, PART_GROUPS } from '../../parts';
import { isBodyShape } from './layers';

/** A shorter line is a toe or a crease. */
const SHORTEST_LEG = 45;
/** A line that stops this near its lowest point has gone down a leg and not come back up. */
const SOLE_HEIGHT = 10;
/** The line up the back of a leg starts within this distance of the end of the line down its front. */
const LONGEST_SOLE = 130;

const LEG_PARTS = [...PART_GROUPS.legs, 'trousers'];

/** The line round one leg or foot, or round a pair where they are drawn in one go. */
export type LegLine = { shape: Shape; points: Point[] };

export function listLegLines({ shapes }: Subject): LegLine[] {
  const isOnBody = createFilledRegion(shapes.filter(isBodyShape));
  const isInnerLine = (shape: Shape) => !isBodyShape(shape) && isOnBody(findShapeCentre(shape));
  // Paws with a shape of their own are hands, or the pads on a sole.
  const outlines = shapes.filter(shape => isOutline(shape) && shape.part !== 'paws');
  const innerLegLines = outlines.filter(shape => shape.part === 'legs' && isInnerLine(shape));
  return outlines
    .filter(shape => isBodyShape(shape) || (shape.fill === 'none' && !isInnerLine(shape)))
    .flatMap(shape =>
      listLegStretches(shape).map(line => ({ shape, points: addBackOfLeg(line, innerLegLines) })),
    )
    .filter(({ points }) => getLongerSide(measureBounds(points)) >= SHORTEST_LEG);
}

/** The stretches of an outline that its file calls legs or feet. */
function listLegStretches(shape: Shape): Point[][] {
  if (isPartOf(shape, LEG_PARTS)) return [startAtTop(shape)];
  if (!shape.pieces?.some(({ partName = '' }) => LEG_PARTS.includes(partName))) return [];
  const marked = cutPieces(shape, sampleOutline(shape.points)).flatMap(({ part = '', points }) =>
    points.map(point => ({ ...point, isLeg: LEG_PARTS.includes(part) })),
  );
  const legPoints = new Set<Point>(marked.filter(point => point.isLeg));
  return clipToRegion(marked, point => legPoints.has(point));
}

/** Keeps a closed outline from breaking in the middle of a foot. */
function startAtTop(shape: Shape): Point[] {
  const points = sampleOutline(shape.points);
  const top = measureBounds(points).y;
  const start = isClosed(shape) ? points.findIndex(({ y }) => y === top) : 0;
  return [...points.slice(start), ...points.slice(0, start)];
}

/** A sitting cat's outline has only the front of its leg. The back is a line on its body. */
function addBackOfLeg(front: Point[], innerLines: Shape[]): Point[] {
  const end = getEnd(front);
  if (end.y < getBottom(measureBounds(front)) - SOLE_HEIGHT) return front;
  const back = innerLines
    .map(line => sortBy(sampleOutline(line.points), [point => -point.y]))
    .find(([heel]) => distance(heel, end) < LONGEST_SOLE);
  return back ? [...front, ...back] : front;
}
