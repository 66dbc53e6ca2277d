import fc from 'fast-check';
import { distance, interpolatePoint, type Point } from '../../common/geometry';
import { invert, project } from '../../common/paper/homography';
import { getSheetCorners } from '../../dev/preview/desk';
import type { Placement, Plane } from '../../services/storage/overlays';
import {
  applyGesture,
  FIRST_PLACEMENT,
  FRAME_CENTRE,
  FRAME_PLANE,
  mapCanvasToFrame,
  SCALE,
  snapUpright,
} from './placement';

const TILTED: Plane = {
  width: 1,
  height: 297 / 210,
  corners: getSheetCorners({ scene: 'tilted' }),
};
const LEFT = { x: 0.35, y: 0.6 };
const RIGHT = { x: 0.65, y: 0.6 };

const locate = (placement: Placement, point: Point, plane = FRAME_PLANE) =>
  project(mapCanvasToFrame(placement, plane), point);

/** Where the spot of the guide that was under a finger has gone. */
const followSpot = (finger: Point, before: Placement, after: Placement, plane = FRAME_PLANE) =>
  locate(after, project(invert(mapCanvasToFrame(before, plane)), finger), plane);

function near({ x, y }: Point) {
  const offset = fc.integer({ min: -80, max: 80 }).map(thousandths => thousandths / 1000);
  return fc.tuple(offset, offset).map(([across, down]) => ({ x: x + across, y: y + down }));
}

test('the points under two fingers stay under them', () => {
  const fingers = fc.tuple(near(LEFT), near(RIGHT));
  const property = fc.property(
    fc.constantFrom(FRAME_PLANE, TILTED),
    fingers,
    fingers,
    (plane, from, to) => {
      const after = applyGesture(FIRST_PLACEMENT, from, to, plane);
      for (const i of [0, 1]) {
        expect(distance(followSpot(from[i], FIRST_PLACEMENT, after, plane), to[i])).toBeCloseTo(
          0,
          5,
        );
      }
    },
  );
  fc.assert(property, { seed: 1 });
});

test('at a scale limit, the fingers’ midpoint holds', () => {
  const before = { ...FIRST_PLACEMENT, scale: SCALE.max };
  const farRight = { x: 0.9, y: 0.7 };
  const after = applyGesture(before, [LEFT, RIGHT], [LEFT, farRight], FRAME_PLANE);
  const held = followSpot(interpolatePoint(LEFT, RIGHT, 0.5), before, after);
  expect(after.scale).toBe(SCALE.max);
  expect(distance(held, interpolatePoint(LEFT, farRight, 0.5))).toBeCloseTo(0, 5);
});

test('the far corner of the largest guide can be brought to the middle', () => {
  const before = { ...FIRST_PLACEMENT, scale: SCALE.max };
  const corner = { x: 1000, y: 1000 };
  const after = applyGesture(before, [locate(before, corner)], [FRAME_CENTRE], FRAME_PLANE);
  expect(distance(locate(after, corner), FRAME_CENTRE)).toBeCloseTo(0, 5);
});

test('a small guide cannot be dragged out of the frame', () => {
  const before = { ...FIRST_PLACEMENT, scale: SCALE.min };
  expect(applyGesture(before, [LEFT], [{ x: 5, y: 0.6 }], FRAME_PLANE).x).toBeCloseTo(1);
});

test('a nearly upright guide settles on upright', () => {
  expect(snapUpright({ ...FIRST_PLACEMENT, rotation: 0.05 }, LEFT)?.rotation).toBe(0);
});

test('a guide that is clearly turned stays so', () => {
  expect(snapUpright({ ...FIRST_PLACEMENT, rotation: 0.1 }, LEFT)).toBeUndefined();
});

test('mirroring swaps left and right about the centre', () => {
  const mirrored = locate({ ...FIRST_PLACEMENT, mirrored: true }, { x: 900, y: 300 });
  expect(distance(locate(FIRST_PLACEMENT, { x: 100, y: 300 }), mirrored)).toBeCloseTo(0, 5);
});
