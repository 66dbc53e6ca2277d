import { A4, PORTRAIT } from '../../dev/testing/desk/scenes';
import { pickRandomView } from '../../dev/testing/desk/camera';
import { createChance, times } from '../../dev/testing/desk/chance';
import { quantile } from '../statistics';
import { rectangle } from './quad';
import { measureSheetAspect } from './sheetAspect';

test('a sheet seen from straight above has the aspect of its outline', () => {
  expect(measureSheetAspect(rectangle(300, 200), PORTRAIT)).toBeCloseTo(1.5);
});

test.each([
  ['A4', A4],
  ['a square pad', { width: 200, height: 200 }],
  ['a narrow sketchbook', { width: 130, height: 210 }],
])('%s keeps its aspect within two per cent in 19 tilted views of 20', (_, sheet) => {
  const errors = times(100, seed => {
    const aspect = measureSheetAspect(
      pickRandomView(createChance(seed), sheet, PORTRAIT, 0.25),
      PORTRAIT,
    );
    return Math.abs(aspect / (sheet.width / sheet.height) - 1);
  });
  expect(quantile(errors, 0.95)).toBeLessThan(0.02);
});
