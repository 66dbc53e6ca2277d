import { describe, expect, test } from 'vitest';
import type { Point } from '../../../../common/geometry';
import { CANVAS, type Guide, type Stroke } from '../../../../common/guide';
import type { Level } from '../../../../common/levels';
import { rectangle } from '../../../../common/paper/quad';
import { A4 } from '../../../../dev/testing/desk/scenes';
import { copyInPencil, photographPage, drawScribble } from '../../../../dev/testing/desk/drawings';
import { box, oval, type Mark } from '../../../../dev/testing/desk/paint';
import { reviewDrawing } from './reviewDrawing';

function createStroke(part: string, points: Point[]): Stroke {
  const pairs = [...points, points[0]].map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`);
  return { part, d: `M${pairs.join('L')}`, width: 7 };
}

const createDoor = (y = 700, scale = 1) =>
  createStroke('door', box({ x: 520, y }, 110 * scale, 170 * scale));
const DOORLESS = [
  createStroke('walls', box({ x: 400, y: 640 }, 560, 440)),
  createStroke('roof', [
    { x: 80, y: 420 },
    { x: 400, y: 130 },
    { x: 720, y: 420 },
  ]),
  createStroke('spots', oval({ x: 260, y: 560 }, 130)),
];
const HOUSE = [...DOORLESS, createDoor()];
const TREES = [200, 480, 760].map(y => createStroke('trees', oval({ x: 860, y }, 170, 230)));

/** A guide to the house and the trees, in which these strokes are the subject. */
const createGuide = (subject: Stroke[]): Guide => ({
  title: 'A house in the forest',
  steps: [{ instruction: 'Draw.', strokes: [...HOUSE, ...TREES], newStrokeFrom: 0 }],
  parts: subject.map(({ part = '' }) => ({ key: part, subject: 'house' })),
});

const review = async (marks: Mark[], level: Level = 'kid', guide = createGuide(HOUSE)) =>
  reviewDrawing(await photographPage(marks), { level, language: 'en', guide });

const hearFeedback = async (...given: Parameters<typeof review>) =>
  (await review(...given))?.feedback;

const COPY = copyInPencil([...HOUSE, ...TREES], { wobble: 2 });

describe('the title', () => {
  test("is said of a young child's wobbly copy", async () => {
    expect(await hearFeedback(copyInPencil([...HOUSE, ...TREES], { wobble: 20 }))).toMatch(
      /^A house in the forest!/,
    );
  });

  test.each<[string, Mark[]]>([
    [
      'a drawing of something else',
      copyInPencil([300, 500, 700].map(y => createStroke('body', oval({ x: 500, y }, y)))),
    ],
    ['a scribble that has lines everywhere', [drawScribble(1, '#333', 80)]],
    ['a copy without the scenery that it names', copyInPencil(HOUSE)],
  ])('is not said of %s', async (_, marks) => {
    expect(await hearFeedback(marks)).not.toContain('house');
  });

  test('is not said of the scenery alone', async () => {
    const guide = createGuide([createDoor()]);
    expect(await hearFeedback(copyInPencil([...DOORLESS, ...TREES]), 'kid', guide)).not.toContain(
      'house',
    );
  });
});

describe("the figure's colour", () => {
  test('is praised when the figure is coloured in', async () => {
    const paint = copyInPencil(HOUSE, { wobble: 2 }).map(({ points }) => ({
      points,
      colour: '#ee8222',
    }));
    expect(await hearFeedback([...paint, ...COPY])).toContain('you coloured it orange');
  });

  test('is not taken from the sky behind it', async () => {
    const sky = { points: rectangle(A4.width, 190), colour: '#8fc0f0' };
    expect(await hearFeedback([sky, ...COPY])).toMatch(/^A house.*this colour: blue/);
  });
});

test.each<[string, Stroke[], string]>([
  ['is faithful', [createDoor()], 'Every part of your drawing follows the guide'],
  ['has a part missing', [], "can't find this part of the guide in your drawing: the door."],
  ['has a part too big', [createDoor(700, 1.45)], 'the door. Your version is bigger.'],
  ['has a part too high', [createDoor(630)], 'the door. Your version sits higher.'],
])('an adult is told when a copy %s', async (_, door, words) => {
  const copy = copyInPencil([...DOORLESS, ...door, ...TREES], { wobble: 2 });
  expect(await hearFeedback(copy, 'adult')).toContain(words);
});

test('an adult is told when a whole copy is too narrow', async () => {
  const copy = copyInPencil([...HOUSE, ...TREES], { wobble: 2, stretch: 0.8 });
  expect(await hearFeedback(copy, 'adult')).toContain('taller for its width');
});

test("the transform lays the canvas's centre on the middle of the scan, where it was copied", async () => {
  const reviewed = await review(COPY);
  const [a, b, c, d, e, f] = reviewed?.guideTransform ?? [];
  const centre = { x: ((a + c) * CANVAS) / 2 + e, y: ((b + d) * CANVAS) / 2 + f };
  const { width = 0, height = 0 } = reviewed?.scan ?? {};
  expect(Math.hypot(centre.x - width / 2, centre.y - height / 2)).toBeLessThan(10);
});

test.each(['M5 5L5 5', 'M0 500L1000 500'])('nothing matches a guide that is only %s', async d => {
  const step = { instruction: 'Draw.', strokes: [{ d, width: 5 }], newStrokeFrom: 0 };
  const reviewed = await review(COPY, 'kid', { title: 'A mark', steps: [step] });
  expect(reviewed?.guideTransform).toBeUndefined();
});
