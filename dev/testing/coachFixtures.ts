import type { CoachRequest } from '../../common/api';
import type { Guide, PartFacts } from '../../common/guide';
import { answerRemark } from '../../server/src/language/coach/answerRemark';

const drawBox = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}L${x + width} ${y} ${x + width} ${y + height} ${x} ${y + height} ${x} ${y}`;

type Line = [part: string, d: string, cue: string];

const LINES_BY_STEP: Line[][] = [
  [['head', drawBox(100, 200, 200, 200), 'A big head.']],
  [
    ['ears', 'M100 200L130 100 160 200', 'One ear.'],
    ['ears', 'M240 200L270 100 300 200', 'The other ear.'],
    ['nose', drawBox(190, 350, 20, 20), 'A little nose.'],
  ],
  [
    ['body', drawBox(50, 400, 300, 400), 'A tall body.'],
    ['tail', 'M350 800L440 700', 'Out for the tail.'],
    ['tail', 'M440 700L450 500 350 700', 'Up and back.'],
  ],
  [
    ['head.2', drawBox(700, 400, 200, 200), 'Another head.'],
    ['ears.2', drawBox(650, 400, 50, 200), 'One long ear.'],
    ['ears.2', drawBox(900, 400, 50, 200), 'The other long ear.'],
  ],
];

const PARTS: PartFacts[] = [
  { key: 'head', subject: 'cat', shape: 'square', count: 1, colour: 'grey' },
  { key: 'ears', subject: 'cat', shape: 'triangle', count: 2, colour: 'pink' },
  { key: 'nose', subject: 'cat' },
  { key: 'body', subject: 'cat', shape: 'rectangle', count: 1, colour: 'grey' },
  { key: 'legs', subject: 'cat', shape: 'sausage', count: 4, within: 'body' },
  { key: 'tail', subject: 'cat', shape: 'cone', colour: 'black' },
  { key: 'head.2', subject: 'dog', shape: 'square', count: 1, colour: 'brown' },
  { key: 'ears.2', subject: 'dog', shape: 'rectangle', count: 2 },
];

/** A guide of boxes whose sizes and places can be worked out by hand. */
export const CAT_AND_DOG: Guide = {
  title: 'A cat and a dog',
  parts: PARTS,
  steps: LINES_BY_STEP.map((lines, step) => ({
    instruction: `Step ${step + 1}.`,
    strokes: LINES_BY_STEP.slice(0, step + 1)
      .flat()
      .map(([part, d]) => ({ part, d, width: 9 })),
    newStrokeFrom: LINES_BY_STEP.slice(0, step).flat().length,
    cues: lines.map(([, , text]) => ({ text, strokeCount: 1 })),
  })),
};

/** By default, an English-speaking kid speaks while drawing the cat's first ear. */
export const askCoach = (text: string, more: Partial<CoachRequest> = {}) =>
  answerRemark({
    sessionId: 'one',
    text,
    level: 'kid',
    language: 'en',
    guide: CAT_AND_DOG,
    step: 1,
    cue: 0,
    turns: [],
    ...more,
  });
