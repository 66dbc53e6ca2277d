import type { Point } from '../../../common/geometry';
import { CANVAS, type Stroke } from '../../../common/guide';
import type { Quad } from '../../../common/paper/quad';
import { parsePath } from '../../../common/path';
import { densify } from '../../../server/src/sketchbook/strokes/regions';
import { A4, photographPlainDesk } from './scenes';
import { createChance, times, type Chance } from './chance';
import { placePoints, type Mark } from './paint';

export const PAGE_CENTRE = { x: A4.width / 2, y: A4.height / 2 };
const MM_PER_UNIT = 0.18;
const PENCILS = { line: '#444', shade: '#666', construction: '#c4c2bc' };
const FRAME = { width: 768, height: 1024 };
const CORNERS: Quad = [
  { x: 110, y: 90 },
  { x: 680, y: 105 },
  { x: 705, y: 960 },
  { x: 55, y: 940 },
];

/** A photo of marks on an A4 sheet, as the app sends it for a review. */
export const photographPage = (marks: Mark[], desk?: string) =>
  photographPlainDesk({ corners: CORNERS, frame: FRAME, desk, marks });

type Hand = {
  seed?: number;
  /** How far lines stray, in the guide's units: 5 is careful, 20 is a young child's. */
  wobble?: number;
  /** The copy's width over the guide's. */
  stretch?: number;
};

/** A guide's strokes as a learner might copy them in pencil. */
export function copyInPencil(
  strokes: Stroke[],
  { seed = 1, wobble = 5, stretch = 1 }: Hand = {},
): Mark[] {
  const chance = createChance(seed);
  const warp = createWave(chance, 1.5 * wobble, 250);
  const slant = chance.within(wobble / 150);
  return strokes.map(({ d, width, role = 'line' }) => {
    const points = densify(parsePath(d), 10)
      .map(warp)
      .map(createWave(chance, wobble * 0.7, 45))
      .map(({ x, y }) => ({
        x: (x - CANVAS / 2) * MM_PER_UNIT * stretch,
        y: (y - CANVAS / 2) * MM_PER_UNIT,
      }));
    return {
      points: placePoints(points, PAGE_CENTRE, slant),
      colour: PENCILS[role],
      width: width * MM_PER_UNIT,
    };
  });
}

function createWave(chance: Chance, height: number, length: number) {
  const [a, b] = times(2, () => chance.within(Math.PI));
  return ({ x, y }: Point) => ({
    x: x + height * Math.sin(y / length + a),
    y: y + height * Math.sin(x / length + b),
  });
}

/** One long looping line, as a toddler makes it. */
export function drawScribble(seed: number, colour: string, loops = 12): Mark {
  const chance = createChance(seed);
  const [across, down] = times(2, () => chance.between(0.05, 0.3));
  const points = times(loops * 30, i => ({
    x: 35 * Math.cos(i / 5) + 45 * Math.sin((across * i) / 5),
    y: 40 * Math.sin(i / 5) + 70 * Math.cos((down * i) / 5),
  }));
  return { points: placePoints(points, PAGE_CENTRE), colour, width: 1.5 };
}
