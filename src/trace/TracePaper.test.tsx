import { waitFor } from '@testing-library/react-native';
import { getSheetCorners } from '../../dev/preview/desk';
import { launch } from '../../dev/testing/app/launch';
import {
  button,
  expectText,
  layOut,
  moveFingers,
  pause,
  startLesson,
  tap,
} from '../../dev/testing/app/user';
import { BETWEEN_LOOKS_MS } from './SheetWatcher';

const SHEET = getSheetCorners({ scene: 'flat' });
const BUMPED = getSheetCorners({ scene: 'flat', bumpMm: 15 });

type PhoneState = NonNullable<Parameters<typeof launch>[0]>['phone'];

async function openTrace(phone: PhoneState = {}) {
  const app = await launch({ phone: { isOnline: false, ...phone } });
  await startLesson(/^Fish/, 'AR trace');
  await layOut();
  return { ...app, readOverlay: () => app.rows('arOverlays')[0] };
}

test('when no sheet is found, the overlay is left alone', async () => {
  const app = await openTrace();
  await tap('Fit to paper');
  await expectText(/I can't find your paper/);
  expect(app.rows('arOverlays')).toEqual([]);
});

test('handles that cross cannot be accepted', async () => {
  await openTrace();
  await tap('Tools');
  await tap('Corners');
  await moveFingers('corners', [{ x: 45, y: 60 }], [{ x: 290, y: 200 }]);
  expect(await button('Done')).toBeDisabled();
});

test('Fit to paper keeps a size and turn that were set by hand', async () => {
  const app = await openTrace({ sheetCorners: SHEET });
  await moveFingers(
    'overlay',
    [
      { x: 100, y: 200 },
      { x: 200, y: 200 },
    ],
    [
      { x: 150, y: 175 },
      { x: 150, y: 225 },
    ],
  );

  await tap('Fit to paper');
  await button('Fill the page');

  expect(app.readOverlay()).toMatchObject({
    scale: expect.closeTo(0.52),
    rotation: expect.closeTo(1.62),
  });
});

test('a guide that was placed by hand follows the paper once it is locked', async () => {
  const app = await openTrace({ sheetCorners: SHEET });
  await tap('Lock');
  await expectText('Following your paper');
  expect(app.readOverlay().plane).toBeNull();

  app.state.sheetCorners = BUMPED;

  await waitFor(() => expect(app.readOverlay().plane).not.toBeNull());
});

test('with following turned off, the guide stays where it is', async () => {
  const app = await openTrace({ sheetCorners: SHEET });
  await tap('Lock');
  await tap('Tools');
  await tap('Follow my paper', 'switch');

  app.state.sheetCorners = BUMPED;
  await pause(3 * BETWEEN_LOOKS_MS);

  expect(app.readOverlay().plane).toBeNull();
});

test('"Line up again" does not move a guide from marked corners to a sheet that lay still', async () => {
  const app = await openTrace({
    sheetCorners: getSheetCorners({ scene: 'flat', turnDegrees: 90 }),
    framesFail: true,
  });
  for (const name of ['Tools', 'Corners', 'Done']) await tap(name);
  const { plane } = app.readOverlay();

  await tap('Lock');
  await tap('Line up again');

  expect(app.readOverlay()).toMatchObject({ plane, isTied: 1 });
});

test('Lock works while a still never comes', async () => {
  const app = await openTrace({ framesFail: true, stillsStall: true });
  await tap('Fit to paper');
  await tap('Lock');
  expect(app.readOverlay().locked).toBe(1);
});
