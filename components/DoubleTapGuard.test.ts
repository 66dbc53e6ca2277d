import { DoubleTapGuard } from './DoubleTapGuard';

/** Whether each tap counts. A tap is its button, its time and how far across the screen it is. */
function judge(...taps: [buttonId: string, atMs: number, x?: number][]) {
  const guard = new DoubleTapGuard();
  return taps.map(([buttonId, atMs, x = 0]) => guard.accept({ buttonId, atMs, x, y: 0 }));
}

test('a quick tap elsewhere counts', () => {
  expect(judge(['next', 0], ['back', 100, 200])).toEqual([true, true]);
});

test('a later tap on the same spot counts', () => {
  expect(judge(['erase', 0], ['yes', 700])).toEqual([true, true]);
});

test('drumming never presses a button that has appeared', () => {
  expect(judge(['erase', 0], ['yes', 400], ['yes', 800])).toEqual([true, false, false]);
});

test('drumming on one button still presses it now and then', () => {
  expect(judge(['next', 0], ['next', 400], ['next', 800])).toEqual([true, false, true]);
});
