import { maxBy, minBy, sortBy } from 'es-toolkit';
import { measureBounds, type Point, measureOverlap } from '../../../../common/geometry';
import { classifyLine } from '../strokes/classifyLine';
import { toStroke, type Mark } from '../strokes/drawMarks';
import { groupNeighbours } from '../strokes/groupNeighbours';
import { isClosed } from '../strokes/lineTraits';
import { checkProportions } from './checks';
import type { CuePlan } from './cuePlan';
import type { PencilLine } from './planLines';

/** The length of each arm of a corner mark, in canvas units. */
const CORNER_MARK = 60;
/** A construction shape stands for a part when their boxes share this much of their joint area. */
const LEAST_OVERLAP = 0.4;

/** The faint shapes that Teen and Adult lay in first, in the order that their parts are drawn. */
export function planConstructionCues(marks: Mark[], lines: PencilLine[]): CuePlan[] {
  const guides = marks
    .filter(({ shape }) => shape.role === 'construction')
    .map(({ shape, lines: [points] }) => {
      const match = isClosed(points) ? findMatchingLine(points, lines) : undefined;
      const place = match ? lines.indexOf(match) : lines.length;
      return {
        shape,
        points,
        place,
        part: shape.part ?? match?.shape.part,
        movement: classifyLine(points),
      };
    });
  const ordered = sortBy(guides, [
    ({ shape }) => shape.turn ?? 0,
    ({ points }) => Number(!isClosed(points)),
    'place',
  ]);
  const groups = groupNeighbours(
    ordered,
    (a, b) => a.part === b.part && a.movement === b.movement && a.shape.step === b.shape.step,
  );

  return groups.map(group => {
    const [{ shape, points, part, movement }] = group;
    return {
      kind: 'construction',
      step: shape.step,
      subject: shape.subject,
      part,
      movement,
      repeats: group.length,
      check:
        group.length === 1 && isClosed(points)
          ? checkProportions(measureBounds(points))
          : undefined,
      strokes: group.map(guide => toStroke(guide.points, { role: 'construction', width: 0 })),
    };
  });
}

function findMatchingLine(guide: Point[], lines: PencilLine[]) {
  const box = measureBounds(guide);
  const measureFit = ({ shape }: PencilLine) => measureOverlap(box, measureBounds(shape.points));
  const best = maxBy(lines, measureFit);
  return best && measureFit(best) >= LEAST_OVERLAP ? best : undefined;
}

/** Marks at the corners of the box round the drawing. Each pair names the part that reaches it. */
export function planCornerCues(lines: PencilLine[]): CuePlan[] {
  const boxes = lines.map(({ part, points }) => ({ part, ...measureBounds(points) }));
  const { x, y, width, height } = measureBounds(lines.flatMap(line => line.points));

  const drawCorner = (corner: Point, inwardX: number, inwardY: number) =>
    toStroke(
      [{ x: corner.x + inwardX, y: corner.y }, corner, { x: corner.x, y: corner.y + inwardY }],
      { role: 'construction', width: 0 },
    );
  const drawPair = (edgeY: number, inwardY: number) => [
    drawCorner({ x, y: edgeY }, CORNER_MARK, inwardY),
    drawCorner({ x: x + width, y: edgeY }, -CORNER_MARK, inwardY),
  ];
  const highest = minBy(boxes, box => box.y);
  const lowest = maxBy(boxes, box => box.y + box.height);
  if (!highest || !lowest) return [];
  return [
    {
      kind: 'corners',
      step: 'placeIt',
      edge: 'top',
      part: highest.part,
      strokes: drawPair(y, CORNER_MARK),
    },
    {
      kind: 'corners',
      step: 'placeIt',
      edge: 'bottom',
      part: lowest.part,
      strokes: drawPair(y + height, -CORNER_MARK),
    },
  ];
}
