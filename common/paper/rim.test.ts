import { isSheetRim, scoreRim, type Finding, type RimSide } from './rim';
import type { RimSample } from './rimSamples';

const FINDINGS: Record<string, Finding> = { '-': 'edge', h: 'hidden', o: 'open' };

/** A side written with a dash for each edge, `h` for hidden and `o` for open. */
const side = (written: string, more?: Partial<RimSide>): RimSide => ({
  findings: [...written].map(letter => FINDINGS[letter]),
  runsOnBefore: false,
  runsOnAfter: false,
  ...more,
});

const CLEAR = side('----------');
const RUNS_ON_AFTER = { ...CLEAR, runsOnAfter: true };
const RUNS_ON_BEFORE = { ...CLEAR, runsOnBefore: true };

test('a rim with a hand over one corner is a sheet’s', () => {
  expect(isSheetRim([side('------hhhh'), side('hhhh------'), CLEAR, CLEAR])).toBe(true);
});

test('a rim is refused when too little of it is edge', () => {
  const sparse = side('---hhhh---');
  expect(isSheetRim([sparse, sparse, sparse, sparse])).toBe(false);
});

test('a rim is refused when one side is mostly hidden', () => {
  expect(isSheetRim([side('-hhhhhhh--'), CLEAR, CLEAR, CLEAR])).toBe(false);
});

test('a rim is refused when the paper carries on past half of a side', () => {
  expect(isSheetRim([side('--ooooo---'), CLEAR, CLEAR, CLEAR])).toBe(false);
});

test('a rim is refused when its edge keeps breaking off, as on a checked cloth', () => {
  const checked = side('-h--h--h--');
  expect(isSheetRim([checked, checked, checked, CLEAR])).toBe(false);
});

test('a rim is refused when neither neighbour reaches one side', () => {
  expect(isSheetRim([side('-------hhh'), CLEAR, side('hhh-------'), CLEAR])).toBe(false);
});

test('a rim is refused when both neighbours run on past one side', () => {
  expect(isSheetRim([RUNS_ON_AFTER, CLEAR, RUNS_ON_BEFORE, CLEAR])).toBe(false);
});

test('one neighbour may run on past a clear side', () => {
  expect(isSheetRim([RUNS_ON_AFTER, CLEAR, CLEAR, CLEAR])).toBe(true);
});

test('a rim is refused when one neighbour runs on past a doubtful side', () => {
  expect(isSheetRim([RUNS_ON_AFTER, side('---ooo----'), CLEAR, CLEAR])).toBe(false);
});

test('a refused rim scores nothing, however clear its edge is', () => {
  const sample: RimSample = {
    inside: [230, 230, 230],
    outside: [90, 60, 40],
    isPlain: true,
    isBoundary: true,
  };
  const sampled = { line: { x: 0, y: 0, dx: 1, dy: 0 }, length: 100, samples: [sample] };
  const score = (sides: RimSide[]) =>
    scoreRim(
      sides.map(each => ({ ...each, ...sampled })),
      'white',
    );

  expect(score([CLEAR, CLEAR, CLEAR, CLEAR])).toBeGreaterThan(0);
  expect(score([RUNS_ON_AFTER, CLEAR, RUNS_ON_BEFORE, CLEAR])).toBe(0);
});
