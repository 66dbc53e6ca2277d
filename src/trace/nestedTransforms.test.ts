import { distance, type Point } from '../../common/geometry';
import { project } from '../../common/paper/homography';
import { rectangle } from '../../common/paper/quad';
import { getSheetCorners } from '../../dev/preview/desk';
import { decomposeHomography, PERSPECTIVE, type NestedTransforms } from './nestedTransforms';
import { FIRST_PLACEMENT, FRAME_PLANE, mapCanvasToFrame, rotateAbout } from './placement';

const TILTED = { width: 1, height: 1.41, corners: getSheetCorners({ scene: 'tilted' }) };

const rotate = (point: Point, angle: number) => rotateAbout(point, { x: 0, y: 0 }, angle);

function applyAsViewsDo(parts: NestedTransforms, point: Point): Point {
  const inner = rotate(point, parts.innerTurn);
  const depth = 1 - (inner.y * Math.sin(parts.tilt)) / PERSPECTIVE;
  const tilted = { x: inner.x / depth, y: (inner.y * Math.cos(parts.tilt)) / depth };
  const middle = rotate(tilted, parts.middleTurn);
  const stretched = { x: middle.x * parts.stretch.x, y: middle.y * parts.stretch.y };
  const outer = rotate(stretched, parts.outerTurn);
  return { x: outer.x + parts.shift.x, y: outer.y + parts.shift.y };
}

test.each([
  ['flat', FIRST_PLACEMENT, FRAME_PLANE],
  ['turned on a tilted sheet', { ...FIRST_PLACEMENT, rotation: 2 }, TILTED],
  ['mirrored on a tilted sheet', { ...FIRST_PLACEMENT, mirrored: true }, TILTED],
])('nested views put a photo just where the lines are: %s', (_, placement, plane) => {
  const map = mapCanvasToFrame(placement, plane);
  const parts = decomposeHomography(map);
  for (const corner of rectangle(1000, 1000)) {
    expect(distance(applyAsViewsDo(parts, corner), project(map, corner))).toBeCloseTo(0, 6);
  }
});
