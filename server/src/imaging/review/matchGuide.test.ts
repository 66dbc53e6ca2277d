import { expect, test } from 'vitest';
import { getAllStrokes, type Guide } from '../../../../common/guide';
import type { Level } from '../../../../common/levels';
import { copyOf, photoOfPage, scribble } from '../../../../dev/testing/deskScenesDrawings';
import { oval, type Mark } from '../../../../dev/testing/deskScenesPaint';
import { buildSubjectSteps } from '../../../../dev/tools/sketchbook/faults';
import { pageIn } from './flatten';
import { marksOn } from './marks';
import { matchGuide } from './matchGuide';
import { whiten } from './whiten';

const guideTo = (id: string, level: Level): Guide => ({
  title: id,
  steps: buildSubjectSteps(level, id),
});
const fox = guideTo('fox', 'kid');
const foxStrokes = getAllStrokes(fox);
const teenFox = guideTo('fox', 'teen');

async function matchOf(drawing: Mark[], guide = fox) {
  const scan = await whiten(pageIn(await photoOfPage(drawing)));
  const marks = scan && (await marksOn(scan, true));
  if (!marks) throw new Error('No drawing was seen');
  return matchGuide(marks, guide);
}

test("finds a careful copy's parts", async () => {
  const match = await matchOf(copyOf(foxStrokes));
  expect(match?.parts).toEqual(expect.arrayContaining(['head', 'ears', 'tail']));
});

test('finds some parts of a wobbly copy', async () => {
  const match = await matchOf(copyOf(foxStrokes, { wobble: 20 }));
  expect(match?.parts.length).toBeGreaterThan(0);
});

test('finds the parts when a sun has been added', async () => {
  const sun = { points: oval({ x: 175, y: 35 }, 30), colour: '#444', width: 1 };
  expect((await matchOf([...copyOf(foxStrokes), sun]))?.parts).toContain('tail');
});

test('does not find a part that was left out', async () => {
  const match = await matchOf(copyOf(foxStrokes.filter(stroke => stroke.part !== 'eyes')));
  expect(match?.parts).not.toContain('eyes');
});

test('measures how much narrower a copy is', async () => {
  const match = await matchOf(copyOf(foxStrokes, { stretch: 0.8 }));
  expect(match?.stretch).toBeCloseTo(0.8, 1);
});

test("sees the guide's hatching in a copy that has it", async () => {
  const match = await matchOf(copyOf(getAllStrokes(teenFox)), teenFox);
  expect(match?.isHatched).toBe(true);
});

test('sees no hatching in a copy of the outlines alone', async () => {
  const outlines = getAllStrokes(teenFox).filter(stroke => stroke.role !== 'shade');
  expect((await matchOf(copyOf(outlines), teenFox))?.isHatched).toBe(false);
});

test('does not match a drawing of something else', async () => {
  expect(await matchOf(copyOf(getAllStrokes(guideTo('barn', 'kid'))))).toBeUndefined();
});

test('does not match a scribble that has lines everywhere', async () => {
  expect(await matchOf([scribble(1, '#333', 80)])).toBeUndefined();
});

test.each(['M5 5L5 5', 'M0 500L1000 500'])(
  'matches nothing to a guide that is only %s',
  async d => {
    const step = {
      instruction: 'Draw.',
      strokes: [{ d, width: 5, part: 'head' }],
      newStrokeFrom: 0,
    };
    expect(await matchOf(copyOf(foxStrokes), { title: 'Mark', steps: [step] })).toBeUndefined();
  },
);
