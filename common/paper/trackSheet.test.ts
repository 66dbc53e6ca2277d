import { memoize } from 'es-toolkit';
import { photographPlainDesk, PORTRAIT } from '../../dev/testing/desk/scenes';
import { box, oval, type Mark } from '../../dev/testing/desk/paint';
import { runAsWorklet } from '../../dev/testing/runAsWorklet';
import type { Pixels } from './pixels';
import { measureCornerShift, scaleQuad, type Quad } from './quad';
import { createTracker, trackSheet, type SheetTracker } from './trackSheet';

const PIXELS_PER_MM = 1.3;
const DRAWING: Mark[] = [
  { points: oval({ x: 80, y: 70 }, 70), colour: '#555', width: 0.7 },
  { points: oval({ x: 120, y: 130 }, 90, 50), colour: '#555', width: 0.7 },
];

function laySheet({ shiftMm = 0, degrees = 0, heightMm = 297 } = {}): Quad {
  const centre = { x: 240 + shiftMm * PIXELS_PER_MM, y: 320 };
  const angle = ((degrees + 2) * Math.PI) / 180;
  const [a, b, c, d] = box(centre, 210 * PIXELS_PER_MM, heightMm * PIXELS_PER_MM, angle);
  return [a, b, c, d];
}

const film = (corners: Quad, marks: Mark[] = []) => photographPlainDesk({ corners, marks });

const watch = (tracker: SheetTracker, frames: Pixels[]) =>
  frames.reduce((before, frame) => trackSheet(before, frame), tracker);

/** Three looks: one sees the change, one searches, and one confirms. */
async function settle(tracker: SheetTracker, corners: Quad, marks?: Mark[]) {
  const frame = await film(corners, marks);
  return watch(tracker, [frame, frame, frame]);
}

const startFollowing = memoize((marks?: Mark[]) =>
  settle(createTracker('main', null), laySheet(), marks),
);

const measureErrorMm = ({ corners }: SheetTracker, truth: Quad) =>
  corners ? measureCornerShift(scaleQuad(corners, PORTRAIT.width), truth) / PIXELS_PER_MM : NaN;

test.each([
  ['slides a millimetre', { shiftMm: 1 }],
  ['turns half a degree', { degrees: 0.5 }],
  ['is knocked aside', { shiftMm: 30, degrees: 12 }],
])('catches up within three looks when the sheet %s', async (_, bump) => {
  const tracker = await settle(await startFollowing(), laySheet(bump));
  expect(measureErrorMm(tracker, laySheet(bump))).toBeLessThan(0.5);
});

test.each([90, -90])('keeps the top of a drawing that turns %i degrees', async degrees => {
  const tracker = await settle(await startFollowing(DRAWING), laySheet({ degrees }), DRAWING);
  expect(measureErrorMm(tracker, laySheet({ degrees }))).toBeLessThan(1);
});

test('notices a drawing that is put back upside down in the very same place', async () => {
  const halfway = await film(laySheet({ degrees: 90 }), DRAWING);
  const turned = await film(laySheet({ degrees: 180 }), DRAWING);
  const tracker = watch(await startFollowing(DRAWING), [halfway, turned]);
  expect(measureErrorMm(tracker, laySheet({ degrees: 180 }))).toBeLessThan(1);
});

test('learns a drawing that is made while it watches', async () => {
  const drawn = await film(laySheet(), DRAWING);
  const watched = watch(await startFollowing(), Array(20).fill(drawn));
  const tracker = await settle(watched, laySheet({ degrees: 170 }), DRAWING);
  expect(measureErrorMm(tracker, laySheet({ degrees: 170 }))).toBeLessThan(1);
});

test('takes a blank sheet to have turned as little as it could', async () => {
  const tracker = await settle(await startFollowing(), laySheet({ degrees: 170 }));
  expect(measureErrorMm(tracker, laySheet({ degrees: -10 }))).toBeLessThan(1);
});

test('stays sure of the sheet while an arm covers one side', async () => {
  const before = await startFollowing();
  const arm = { points: oval({ x: 200, y: 200 }, 110, 500), colour: '#d9a584' };
  const after = await settle(before, laySheet(), [arm]);
  expect(after).toMatchObject({ corners: before.corners, unsureLooks: 0 });
});

test('holds still, and is unsure, while the sheet is covered', async () => {
  const before = await startFollowing();
  const sleeve = { points: oval({ x: 150, y: 200 }, 400), colour: '#357' };
  const after = await settle(before, laySheet(), [sleeve]);
  expect(after).toMatchObject({ corners: before.corners, unsureLooks: 3 });
});

test('holds still while the sheet is creeping along', async () => {
  const before = await startFollowing();
  const frames = await Promise.all([2, 4, 6, 8].map(shiftMm => film(laySheet({ shiftMm }))));
  expect(watch(before, frames).corners).toEqual(before.corners);
});

test('does not search while much of the scene is moving', async () => {
  const tracker = trackSheet(await startFollowing(), await film(laySheet({ shiftMm: 40 })));
  expect(tracker.candidate).toBeNull();
});

test('does not jump to a sheet of another shape', async () => {
  const before = await startFollowing();
  const after = await settle(before, laySheet({ shiftMm: 20, heightMm: 230 }));
  expect(after.corners).toEqual(before.corners);
});

test('does not move a remembered sheet that is found where it was', async () => {
  const remembered = scaleQuad(laySheet(), 1 / PORTRAIT.width);
  const tracker = await settle(createTracker('main', remembered), laySheet());
  expect(tracker).toMatchObject({ corners: remembered, unsureLooks: 0 });
});

test('needs nothing that the camera’s thread lacks', async () => {
  const before = await startFollowing(DRAWING);
  const sky = { points: box({ x: 105, y: 250 }, 210, 94), colour: '#26f' };
  const frames = Array(4).fill(await film(laySheet({ degrees: 170 }), [...DRAWING, sky]));
  const trackOnThread = runAsWorklet(trackSheet);
  const after = frames.reduce((tracker, frame) => trackOnThread(tracker, frame), before);
  expect(measureErrorMm(after, laySheet({ degrees: 170 }))).toBeLessThan(1);
});
