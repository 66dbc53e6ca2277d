import fc from 'fast-check';
import { interpolatePoint, distance, scalePoint, type Point } from '../../common/geometry';
import { invert, project } from '../../common/paper/homography';
import { getSheetCorners } from '../../dev/preview/desk';
import type { Placement } from '../../services/storage/overlays';
import {
  FIRST_PLACEMENT,
  applyGesture,
  SCALE,
  createSurface,
  createViewTransform,
  type Surface,
} from './placement';
import { createSheet } from './sheet';

const VIEW_WIDTH = 390;
const PLAIN = createSurface(null);

const upTo = (most: number) => fc.integer({ min: 0, max: most }).map(points => points / VIEW_WIDTH);
const finger = fc.record({ x: upTo(390), y: upTo(520) });
/** What happens between one finger landing or lifting and the next. */
const grip = fc.array(fc.tuple(finger, finger), { minLength: 1, maxLength: 4 }).map(moves => ({
  from: moves.map(([from]) => from),
  to: moves.map(([from, far]) => interpolatePoint(from, far, 0.3)),
}));
const anySurface = fc.constantFrom(
  PLAIN,
  createSurface(createSheet(getSheetCorners({ scene: 'tilted' }), 'GB')),
);

type Move = { before: Placement; after: Placement; from: Point[]; to: Point[]; surface: Surface };

function forEveryMove(check: (move: Move) => void) {
  const property = fc.property(
    anySurface,
    fc.array(grip, { minLength: 1, maxLength: 8 }),
    (surface, grips) => {
      grips.reduce((before, { from, to }) => {
        const after = applyGesture(before, from, to, surface);
        check({ before, after, from, to, surface });
        return after;
      }, FIRST_PLACEMENT);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
}

/** How far, in points, the spot of the guide that was at `from` ends up from `to`. */
function slipOf({ before, after, surface }: Move, from: Point, to: Point) {
  const held = project(
    invert(createViewTransform(before, surface, VIEW_WIDTH)),
    scalePoint(from, VIEW_WIDTH),
  );
  return distance(
    project(createViewTransform(after, surface, VIEW_WIDTH), held),
    scalePoint(to, VIEW_WIDTH),
  );
}

const isAtEdge = ({ after, surface }: Move) =>
  [0, surface.width].includes(after.x) || [0, surface.height].includes(after.y);
const isAtScaleLimit = ({ after }: Move) => after.scale === SCALE.min || after.scale === SCALE.max;
const areApart = ([first, second]: Point[]) => !second || distance(first, second) > 0;

test('the points under the first two fingers stay under them', () => {
  forEveryMove(move => {
    if (isAtEdge(move) || isAtScaleLimit(move) || !areApart(move.from)) return;
    move.from
      .slice(0, 2)
      .forEach((from, i) => expect(slipOf(move, from, move.to[i])).toBeLessThan(0.01));
  });
});

test("at a scale limit, the fingers' midpoint holds", () => {
  forEveryMove(move => {
    const { from, to } = move;
    if (move.surface !== PLAIN || from.length < 2 || isAtEdge(move) || !isAtScaleLimit(move))
      return;
    expect(
      slipOf(move, interpolatePoint(from[0], from[1], 0.5), interpolatePoint(to[0], to[1], 0.5)),
    ).toBeLessThan(0.01);
  });
  expect.hasAssertions();
});

test('nothing jumps when a finger lands or lifts', () => {
  forEveryMove(move => {
    const regripped = applyGesture(move.after, move.from, move.from, move.surface);
    const corner = { x: 0, y: 0 };
    expect(slipOf({ ...move, before: move.after, after: regripped }, corner, corner)).toBeLessThan(
      0.01,
    );
  });
});

test("the guide's centre never leaves the screen", () => {
  forEveryMove(({ after, surface }) => {
    const { x, y } = project(createViewTransform(after, surface, VIEW_WIDTH), { x: 500, y: 500 });
    expect(Math.min(x, y, 390 - x, 520 - y)).toBeGreaterThan(-0.01);
  });
});

test('mirroring swaps left and right about the centre', () => {
  const [plain, mirrored] = [false, true].map(mirrored =>
    createViewTransform({ ...FIRST_PLACEMENT, mirrored }, PLAIN, VIEW_WIDTH),
  );
  expect(
    distance(project(plain, { x: 100, y: 300 }), project(mirrored, { x: 900, y: 300 })),
  ).toBeCloseTo(0);
});
