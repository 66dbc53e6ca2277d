import fc from 'fast-check';
import { A4, PORTRAIT } from '../../dev/testing/deskScenes';
import { randomView } from '../../dev/testing/deskScenesCamera';
import { chanceFrom } from '../../dev/testing/deskScenesChance';
import { rectangle } from './quad';
import { measureSheetAspect } from './sheetAspect';

test('a sheet seen from straight above has the aspect of its outline', () => {
  expect(measureSheetAspect(rectangle(300, 200), PORTRAIT)).toBeCloseTo(1.5);
});

test('a tilted A4 sheet keeps its aspect to within a tenth, on any main lens', () => {
  const property = fc.property(fc.nat(), seed => {
    const aspect = measureSheetAspect(randomView(chanceFrom(seed), A4, PORTRAIT, 0.25), PORTRAIT);
    expect(Math.abs(aspect / (A4.width / A4.height) - 1)).toBeLessThan(0.1);
  });
  fc.assert(property, { seed: 1 });
});
