import type { Guide, Stroke } from '../common/guide';
import type { Replies } from './fakeServer';

const STAGES: [instruction: string, stroke: Stroke][] = [
  ['Draw the head.', { d: 'M300 200L500 200 500 400 300 400 300 200', width: 9, part: 'head' }],
  ['Add an ear.', { d: 'M320 200L370 100 420 200', width: 9, part: 'ears' }],
  ['Draw the body.', { d: 'M320 400L250 800 550 800 480 400', width: 9, part: 'body' }],
  ['Add the tail.', { d: 'M550 800L750 500 540 700', width: 9, part: 'tail' }],
];

export const CANNED_GUIDE: Guide = {
  title: 'A fox in the snow',
  steps: STAGES.map(([instruction], index) => ({
    instruction,
    strokes: STAGES.slice(0, index + 1).map(([, stroke]) => stroke),
    newStrokeFrom: index,
  })),
};
/** The same guide with cues, as every new guide has, and with colour. */
export const CUED_GUIDE: Guide = {
  ...CANNED_GUIDE,
  steps: CANNED_GUIDE.steps.map((step, index) => ({
    ...step,
    cues: [{ text: `Line ${index + 1}.`, strokeCount: 1 }],
  })),
  fills: [{ d: STAGES[0][1].d, colour: '#FFA45C' }],
};

export const CANNED_ANSWER = 'About one and a half times as tall as the head.';
export const CANNED_FEEDBACK = 'Your lines are bold and strong!';

export const cannedReplies = (): Replies => ({
  '/guide': { body: CANNED_GUIDE },
  '/subjects': {
    body: {
      themes: [{ id: 'wild', title: 'Wild animals', subjects: [{ id: 'fox', title: 'A fox' }] }],
    },
  },
  '/transcribe': { body: { text: 'a fox in the snow' } },
  '/coach': { body: { reply: CANNED_ANSWER, kind: 'answer' } },
  '/speak': { body: Buffer.from('RIFF') },
  '/review': { body: { feedback: CANNED_FEEDBACK, scanBase64: 'c2Nhbg==' } },
});
