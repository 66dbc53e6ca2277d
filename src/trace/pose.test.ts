import { distance } from '../../common/geometry';
import { homographyBetween, project } from '../../common/paper/homography';
import { mapQuad, rectangle, type Quad } from '../../common/paper/quad';
import { getSheetCorners } from '../../dev/preview/desk';
import { createSurface, createViewTransform } from './placement';
import { canBeSheet, fitToSheet, createSheet, sheetMovedTo } from './sheet';

const TILTED = getSheetCorners({ scene: 'tilted' });

test('a fitted circle is round and centred on a tilted sheet, inside its margin', () => {
  const sheet = createSheet(TILTED, 'GB');
  const view = createViewTransform(
    fitToSheet(sheet, { x: 100, y: 300, width: 400, height: 400 }),
    createSurface(sheet),
    1,
  );
  const toMillimetres = homographyBetween(TILTED, rectangle(210, 297));

  for (const angle of [0, 1, 2, 3, 4, 5]) {
    const onCircle = { x: 300 + 200 * Math.cos(angle), y: 500 + 200 * Math.sin(angle) };
    const onPaper = project(toMillimetres, project(view, onCircle));
    expect(distance(onPaper, { x: 105, y: 148.5 })).toBeCloseTo(88.2);
  }
});

test.each([
  ['DE', 297 / 210],
  ['US', 11 / 8.5],
])('takes the paper size of the region %s', (region, height) => {
  expect(createSheet(TILTED, region)).toMatchObject({ width: 1, height });
});

test('a sheet that lies sideways is wider than tall', () => {
  const sideways = mapQuad(rectangle(0.85, 0.6), ({ x, y }) => ({ x: x + 0.07, y: y + 0.35 }));
  expect(createSheet(sideways, 'GB')).toMatchObject({ width: 297 / 210, height: 1 });
});

test('a moved sheet keeps its top, whichever corner is found first', () => {
  const [a, b, c, d] = getSheetCorners({ scene: 'tilted', turnDegrees: 20 });
  expect(sheetMovedTo([c, d, a, b], createSheet(TILTED, 'GB')).corners).toEqual([a, b, c, d]);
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
