import { distance, type Point } from '../../common/geometry';
import { homographyBetween, project } from '../../common/paper/homography';
import { rectangle, type Quad } from '../../common/paper/quad';
import { getSheetCorners } from '../../dev/preview/desk';
import type { Pose } from '../../services/storage/overlays';
import { mapCanvasToFrame } from './placement';
import { canBeSheet, fillPage, FIRST_POSE, getPlane, layOnPaper } from './pose';

const TILTED = getSheetCorners({ scene: 'tilted' });
const BY_HAND: Pose = {
  ...FIRST_POSE,
  placement: { x: 0.4, y: 0.5, scale: 0.45, rotation: 0.6, mirrored: true },
};
const CIRCLE = { x: 100, y: 300, width: 400, height: 400 };

const locate = (pose: Pose, point: Point) =>
  project(mapCanvasToFrame(pose.placement, getPlane(pose)), point);

test.each([
  ['white', 297],
  ['square', 210],
] as const)('a circle fills tilted %s paper, round and centred', (paper, heightMm) => {
  const corners = getSheetCorners({ scene: 'tilted', paper });
  const pose = fillPage(FIRST_POSE, corners, 'main', CIRCLE);
  const toMillimetres = homographyBetween(corners, rectangle(210, heightMm));

  for (const angle of [0, 1, 2, 3, 4, 5]) {
    const onCircle = { x: 300 + 200 * Math.cos(angle), y: 500 + 200 * Math.sin(angle) };
    const onPaper = project(toMillimetres, locate(pose, onCircle));
    expect(distance(onPaper, { x: 105, y: heightMm / 2 })).toBeCloseTo(88.2, 0);
  }
});

test('filling the page keeps the mirror', () => {
  expect(fillPage(BY_HAND, TILTED, 'main', CIRCLE).placement.mirrored).toBe(true);
});

test('laying a guide on flat paper moves no point of it', () => {
  const laid = layOnPaper(BY_HAND, getSheetCorners({ scene: 'flat', turnDegrees: 60 }), 'main');
  for (const corner of rectangle(1000, 1000)) {
    expect(distance(locate(laid, corner), locate(BY_HAND, corner))).toBeCloseTo(0, 4);
  }
});

test('a tilted outline can be a sheet', () => {
  expect(canBeSheet(TILTED)).toBe(true);
});

test('crossed corners are refused', () => {
  const [a, b, c, d] = TILTED;
  expect(canBeSheet([b, a, c, d])).toBe(false);
});

test('an outline whose sides meet inside the frame is refused', () => {
  const wedge: Quad = [
    { x: 0.48, y: 0.5 },
    { x: 0.52, y: 0.5 },
    { x: 0.9, y: 1 },
    { x: 0.1, y: 1 },
  ];
  expect(canBeSheet(wedge)).toBe(false);
});
