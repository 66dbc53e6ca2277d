import { measureBounds, distance, type Size } from '../../../common/geometry';
import { SEARCH_EDGE_PX } from '../../../common/paper/findSheet';
import { mapQuad, rectangle, type Quad } from '../../../common/paper/quad';
import { pickRandomView } from './camera';
import { createChance } from './chance';
import { DESK_NAMES, DESKS, paintSurface } from './desks';
import { photograph, type Mark } from './paint';
import {
  paintClutter,
  paintHand,
  paintLighting,
  paintPageContent,
  paintPaper,
  paintPencils,
} from './things';

export const A4 = { width: 210, height: 297 };
const LETTER = { width: 216, height: 279 };
export const PORTRAIT = { width: SEARCH_EDGE_PX * 0.75, height: SEARCH_EDGE_PX };
const LANDSCAPE = { width: PORTRAIT.height, height: PORTRAIT.width };
export const PAPER = '#e9e6df';
const FILL = { least: 0.15, most: 0.9 };
const MAX_CURL_MM = 3;
const CUT_OFF_PIXELS = 50;
/** A sheet counts as found when every corner is within this share of the diagonal. */
const TOLERANCE = 0.03;

export type Showing = 'whole' | 'cutOff' | 'absent';

/**
 * A photo of a sheet turned and tilted at random, among clutter and shadows. Every other one has a
 * hand over a corner.
 */
export async function photographRandomDesk(seed: number, showing: Showing = 'whole') {
  const chance = createChance(seed);
  const sheet = chance.oneOf([A4, LETTER]);
  const frame = chance.oneOf([PORTRAIT, LANDSCAPE]);
  // Small sheets come up more often, since only they have room to lie at any angle.
  const fill = FILL.least * (FILL.most / FILL.least) ** chance.between(0, 1);
  const view = pickRandomView(chance, sheet, frame, fill);
  const corners = showing === 'cutOff' ? pushOutOfView(view) : view;
  const desk = chance.oneOf(DESK_NAMES);
  const hasHand = seed % 2 === 0;
  const curl = chance.happens(0.3) ? MAX_CURL_MM : 0;
  const marks = [
    ...DESKS[desk](chance),
    ...paintClutter(chance, sheet),
    ...(showing === 'absent'
      ? []
      : [...paintPaper(chance, sheet, curl), ...paintPageContent(chance, sheet)]),
    ...paintPencils(chance, sheet),
    ...(hasHand ? paintHand(chance, sheet) : []),
    ...paintLighting(chance, sheet),
  ];
  const pixels = await photograph(marks, { sheet, frame, corners });
  return { pixels, corners, desk, hasHand, isCurled: curl > 0 };
}

function pushOutOfView(corners: Quad) {
  const push = measureBounds(corners).x + CUT_OFF_PIXELS;
  return mapQuad(corners, ({ x, y }) => ({ x: x - push, y }));
}

type PlainScene = { corners: Quad; frame?: Size; desk?: string; marks?: Mark[] };

/** A photo of an A4 sheet on a bare desk, with the given marks on top. */
export function photographPlainDesk({
  corners,
  frame = PORTRAIT,
  desk = '#7a5230',
  marks = [],
}: PlainScene) {
  const sheet = { points: rectangle(A4.width, A4.height), colour: PAPER };
  return photograph([paintSurface(desk), sheet, ...marks], { sheet: A4, frame, corners });
}

/** The distance of the worst corner in pixels, whichever corner each outline starts from. */
export function measureCornerError(found: Quad, truth: Quad) {
  const worstFrom = (start: number) =>
    Math.max(...truth.map((corner, i) => distance(corner, found[(start + i) % 4])));
  return Math.min(...[0, 1, 2, 3].map(worstFrom));
}

export function judgeOutline(found: Quad | undefined, truth: Quad, { width, height }: Size) {
  if (!found) return 'none';
  return measureCornerError(found, truth) <= TOLERANCE * Math.hypot(width, height)
    ? 'found'
    : 'wrong';
}
