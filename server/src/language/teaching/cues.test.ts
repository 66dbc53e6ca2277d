import { expect, test } from 'vitest';
import { getAllStrokes, getNewStrokes } from '../../../../common/guide';
import type { Level } from '../../../../common/levels';
import { parsePath } from '../../../../common/path';
import { createSketch, teachSketch } from '../../../../dev/testing/sketches';
import { MOVEMENTS } from '../../sketchbook/format/movements';
import { moveSketch, type Sketch } from '../../sketchbook/format/sketch';
import { loadTexts } from '../text/texts';
import { buildDrawing } from './buildDrawing';

const HEAD = '<circle data-part="head" fill="white" cx="500" cy="500" r="200"/>';
const EARS = `<path data-part="ears" data-move="pointUp" fill="white"
  d="M330 450L350 130L480 350 M520 350L650 130L670 450"/>`;
const drawEyes = (y: number) =>
  `<g data-part="eyes" fill="black"><circle cx="430" cy="${y}" r="15"/><circle cx="570" cy="${y}" r="15"/></g>`;
const BODY_WITH_TAIL = `<path data-part="body" data-move="100,400 across; 600,400 tail point; 600,500 across"
  d="M100 400H600L900 300L600 500H100"/>`;

const listCues = (sketch: Sketch, level?: Level) =>
  teachSketch(sketch, level)
    .steps.flatMap(step => step.cues ?? [])
    .map(cue => cue.text);

const listLabels = (sketch: Sketch) => listCues(sketch).map(text => text.split(':')[0]);

const findLine = (sketch: Sketch, part: string) =>
  getAllStrokes(teachSketch(sketch))
    .filter(stroke => stroke.part === part)
    .flatMap(stroke => parsePath(stroke.d));

test('a cue names the part and the movement', () => {
  expect(listCues(createSketch(EARS + HEAD))).toContain('One ear: up to a point, and back down.');
});

test('the main shape comes first, then one of a pair and the other', () => {
  expect(listLabels(createSketch(EARS + HEAD))).toEqual(['The head', 'One ear', 'The other ear']);
});

test('a file can set the order within a step', () => {
  expect(listLabels(createSketch(`<g data-turn="-1">${EARS}</g>${HEAD}`)).at(-1)).toBe('The head');
});

test('a small mark that is repeated is one cue', () => {
  expect(listLabels(createSketch(EARS + HEAD + drawEyes(500))).slice(3)).toEqual(['Both eyes']);
});

test('two unlike hands have a cue each', () => {
  const fist = 'M200 300H260A30 30 0 0 1 260 360H200';
  const waving = 'M600 300H680Q720 315 680 330Q720 345 680 360Q720 375 680 390H600';
  const hands = `<path data-part="hands" data-move="hand" d="${fist} ${waving}"/>`;
  expect(listLabels(createSketch(hands))).toEqual(['One hand', 'The other hand']);
});

test('two strong curves are not taught together as gentle ones', () => {
  const curves =
    '<path data-part="hair" d="M100 100A80 80 0 0 1 100 230 M400 230A80 80 0 0 1 400 100"/>';
  expect(listCues(createSketch(curves))[0]).not.toContain('gentle');
});

test('a line that its words do not cover is cut into pieces', () => {
  const leg =
    '<path data-part="legs" data-move="box" d="M500 100L300 150L350 400L450 380L420 260H600"/>';
  expect(listCues(createSketch(leg)).length).toBeGreaterThan(1);
});

test('two lines of one leg are not called two legs', () => {
  const leg = '<path data-part="legs" d="M450 695V950 M550 695V950"/>';
  expect(listLabels(createSketch(HEAD + leg, { facts: 'legs 1 line' }))).not.toContain('One leg');
});

test('a detail on a part is said to be inside it', () => {
  const line = '<path data-part="head" d="M400 500H600"/>';
  expect(listLabels(createSketch(HEAD + line))).toEqual(['The head', 'The head, inside']);
});

test("the file's movement is preferred to the geometry's", () => {
  const mouth = '<path data-part="mouth" data-move="smile" d="M400 600Q500 660 600 600"/>';
  expect(listCues(createSketch(mouth))[0]).toContain('smile');
});

test('words that a scene has made false give way to true ones', () => {
  const upsideDown = moveSketch(createSketch(EARS + HEAD), ({ x, y }) => ({ x, y: 1000 - y }));
  expect(listCues(upsideDown)).toContain('One ear: down to a point, and back up.');
});

test('a line starts on one that is already drawn', () => {
  const sketch = createSketch(`${HEAD}<path data-part="string" d="M500 950V700"/>`);
  expect(findLine(sketch, 'string')[0]).toEqual({ x: 500, y: 700 });
});

test('a line runs the way that its movement says', () => {
  const sketch = createSketch('<path data-part="string" data-move="down" d="M500 950V700"/>');
  expect(findLine(sketch, 'string')[0]).toEqual({ x: 500, y: 700 });
});

test('a piece of an outline is taught as its own part', () => {
  expect(listLabels(createSketch(BODY_WITH_TAIL))).toEqual([
    'The body',
    'The tail',
    'The body, from there',
  ]);
});

test('a piece starts at the same corner when its figure is mirrored and shrunk', () => {
  const moved = moveSketch(createSketch(BODY_WITH_TAIL), ({ x, y }) => ({
    x: 500 - x / 2,
    y: y / 2,
  }));
  expect(findLine(moved, 'tail')[0]).toEqual({ x: 200, y: 200 });
});

test.each([
  [500, 'halfway'],
  [433, 'a third of the way'],
])('an adult hears that eyes at %i are %s down the head', (y, place) => {
  expect(listCues(createSketch(EARS + HEAD + drawEyes(y)), 'adult').at(-1)).toContain(
    `${place} down the head`,
  );
});

test('no place is given where no simple fraction is true', () => {
  expect(listCues(createSketch(EARS + HEAD + drawEyes(465)), 'adult').at(-1)).not.toContain(
    'the head',
  );
});

test('nothing is measured against a head of which only the top is drawn', () => {
  const crown = '<path data-part="head" d="M300 500A200 200 0 0 1 700 500"/>';
  expect(listCues(createSketch(crown + drawEyes(400)), 'adult').at(-1)).not.toContain('the head');
});

test('a child hears no measurements', () => {
  expect(listCues(createSketch(EARS + HEAD + drawEyes(500))).at(-1)).not.toContain('the head');
});

test('a construction shape is named after the part that it stands for', () => {
  const guide = '<circle data-role="construction" cx="500" cy="510" r="190"/>';
  expect(listCues(createSketch(EARS + HEAD + guide), 'teen')[0]).toMatch(
    /^The head, as a faint guide/,
  );
});

function teachCatAndHorse() {
  const sketch = createSketch(
    `${EARS}${HEAD}<circle data-part="head.2" data-step="all.2" cx="850" cy="850" r="90"/>`,
    { steps: 'all all.2' },
  );
  const shapes = sketch.shapes.map(shape => ({
    ...shape,
    subject: shape.part === 'head.2' ? 'horse' : 'cat',
  }));
  return teachSketch({ ...sketch, shapes }).steps;
}

test("a second figure's first step announces it", () => {
  expect(teachCatAndHorse().at(-1)?.instruction).toMatch(/^Now a horse\./);
});

test("a second figure's first cue names it", () => {
  expect(teachCatAndHorse().at(-1)?.cues?.[0].text).toMatch(/^A horse\. The head/);
});

test('a step of small details lists them', () => {
  const sketch = createSketch(
    `<g data-step="roundHead">${EARS}${HEAD}</g><g data-step="details">${drawEyes(500)}</g>`,
    { steps: 'roundHead details' },
  );
  const { steps } = buildDrawing(sketch, { level: 'kid', language: 'en' });
  expect(steps.at(-1)?.instruction).toBe('Now the details: the eyes.');
});

const { movements } = loadTexts('en', 'cues');

test('every movement has its words, and all words have their movement', () => {
  expect(Object.keys(movements).sort()).toEqual(Object.keys(MOVEMENTS).sort());
});

test.each([
  ['toddler', 5],
  ['kid', 11],
] as const)(
  "a %s's movement has at most %i words, which leaves room for the label",
  (voice, mostWords) => {
    const sentences = Object.values(movements).map(movement => movement[voice]);
    expect(sentences.filter(sentence => sentence.split(' ').length > mostWords)).toEqual([]);
  },
);

test('no cue says left or right, since pictures get mirrored', () => {
  expect(JSON.stringify(loadTexts('en', 'cues'))).not.toMatch(/\b(left|right)\b/);
});

test('steps are merged within a figure before two figures share one', () => {
  const steps = ['a', 'b', 'c', 'a.2', 'b.2'];
  const drawLines = (step: string, row: number) =>
    `<path data-step="${step}" data-part="${step.endsWith('.2') ? 'legs.2' : 'legs'}" d="M100 ${100 + row * 100}H900"/>`;
  // The two lightest steps are the last of one figure and the first of the next.
  const rows = ['a', 'a', 'b', 'b', 'c', 'a.2', 'b.2', 'b.2'];
  const sketch = createSketch(rows.map(drawLines).join(''), { steps: steps.join(' ') });
  const shapes = sketch.shapes.map(shape => ({ ...shape, subject: 'cat' }));
  const taught = teachSketch({ ...sketch, shapes }, 'toddler').steps;
  const figureCounts = taught.map(
    step => new Set(getNewStrokes(step).map(stroke => stroke.part)).size,
  );
  expect(figureCounts).toEqual([1, 1, 1, 1]);
});

test('a solid patch of shade is filled in, and not hatched', () => {
  const pupil =
    '<circle data-part="eye" data-role="shade" data-step="shade" fill="black" cx="500" cy="500" r="30"/>';
  expect(listCues(createSketch(EARS + HEAD + pupil), 'teen').at(-1)).toContain('fill in solid');
});
