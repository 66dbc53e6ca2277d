import { distance } from '../../common/geometry';
import { homographyBetween, project } from '../../common/paper/homography';
import { rectangle, type Quad } from '../../common/paper/quad';
import { getSheetCorners } from '../../dev/preview/desk';
import { FIRST_OVERLAY, OverlayStore } from './OverlayStore';
import { FIRST_PLACEMENT, FRAME_CENTRE, mapCanvasToFrame } from './placement';
import { getPlane } from './pose';

const SHEET = getSheetCorners({ scene: 'tilted' });
const BUMPED = getSheetCorners({ scene: 'tilted', bumpMm: 15, turnDegrees: 20 });
const DRAGGED = { placement: { ...FIRST_PLACEMENT, x: 0.4 } };

function tieToSheet() {
  const store = new OverlayStore(FIRST_OVERLAY, () => {});
  store.seePaper(SHEET);
  return store;
}

function locateInFrame(store: OverlayStore) {
  const { overlay } = store.getState();
  return project(mapCanvasToFrame(overlay.placement, getPlane(overlay)), { x: 200, y: 100 });
}

const locateOnSheet = (store: OverlayStore, sheet: Quad) =>
  project(homographyBetween(sheet, rectangle(210, 297)), locateInFrame(store));

test('a tied guide keeps its place on paper that moves', () => {
  const store = tieToSheet();
  const before = locateOnSheet(store, SHEET);
  store.seePaper(BUMPED);
  expect(distance(locateOnSheet(store, BUMPED), before)).toBeCloseTo(0);
});

test('locking ties the guide to where the paper is now, not to where it once was', () => {
  const store = tieToSheet();
  const before = locateInFrame(store);
  store.lock();
  store.seePaper(BUMPED);
  expect(locateInFrame(store)).toEqual(before);
});

test('a guide that the user has put right is not moved again when the paper is found', () => {
  const store = tieToSheet();
  store.place(DRAGGED);
  const before = locateInFrame(store);
  store.seePaper(BUMPED);
  expect(locateInFrame(store)).toEqual(before);
});

test('Undo goes back to the same place on paper that has since moved', () => {
  const store = tieToSheet();
  const before = locateOnSheet(store, SHEET);
  store.place(DRAGGED);
  store.seePaper(SHEET);
  store.seePaper(BUMPED);
  store.undo();
  expect(distance(locateOnSheet(store, BUMPED), before)).toBeCloseTo(0);
});

test('one Undo takes back all of a held button', () => {
  const store = tieToSheet();
  store.place(DRAGGED);
  store.continuePlacing({ placement: { ...FIRST_PLACEMENT, x: 0.3 } });
  store.undo();
  expect(store.getState().overlay.placement).toEqual(FIRST_PLACEMENT);
});

test('a touch that moves nothing leaves nothing to undo', () => {
  const store = tieToSheet();
  store.place({ placement: { ...FIRST_PLACEMENT } });
  expect(store.getState().history).toEqual([]);
});

test('the guide shrinks with the paper when the wide lens is chosen', () => {
  const store = tieToSheet();
  const before = distance(locateInFrame(store), FRAME_CENTRE);
  store.changeLens('ultraWide');
  expect(distance(locateInFrame(store), FRAME_CENTRE)).toBeCloseTo(before / 2);
});
