import { homographyBetween, project } from '../../../common/paper/homography';
import { mapQuad, rectangle, type Quad } from '../../../common/paper/quad';
import { A4, measureCornerError, PORTRAIT } from './scenes';
import { pickRandomView } from './camera';
import { createChance, times, type Chance } from './chance';
import { DESKS } from './desks';
import { box, hsl, photograph, placePoints, type Mark } from './paint';
import { paintHand, paintLighting, paintPageContent, paintPaper } from './things';

// Lengths are in millimetres, and angles in radians.
const pickNearCentre = (chance: Chance, reach: number) => ({
  x: A4.width / 2 + chance.within(reach),
  y: A4.height / 2 + chance.within(reach),
});

function paintOnAnotherSheet(chance: Chance): Mark[] {
  const [shadow, top] = paintPaper(chance, A4, 0);
  const points = box(pickNearCentre(chance, 14), A4.width, A4.height, chance.within(0.16));
  return [{ points, colour: top.colour }, shadow, top];
}

function paintOnPaleMat(chance: Chance): Mark[] {
  const [width, height] = [A4.width, A4.height].map(side => side + chance.between(15, 80));
  const points = box(pickNearCentre(chance, 10), width, height, chance.within(0.1));
  const colour = hsl(chance.between(0, 360), chance.between(0, 30), chance.between(76, 88));
  return [{ points, colour }, ...paintPaper(chance, A4, 0)];
}

/** Crayon from the top edge down to about the middle, laid on solidly or in strokes. */
function paintHalfColoured(chance: Chance): Mark[] {
  const colour = hsl(chance.between(0, 360), chance.between(55, 90), chance.between(40, 65));
  const depth = A4.height * chance.between(0.3, 0.6);
  const strokes = times(depth / 4, row => ({
    points: placePoints(rectangle(A4.width, 4.5), { x: 0, y: row * 4 }),
    colour,
    opacity: chance.between(0.6, 1),
  }));
  const crayon = chance.happens(0.5) ? strokes : [{ points: rectangle(A4.width, depth), colour }];
  return [...paintPaper(chance, A4, 0), ...crayon];
}

function paintYellow(chance: Chance): Mark[] {
  const [shadow, sheet] = paintPaper(chance, A4, 0);
  const colour = hsl(chance.between(48, 58), chance.between(75, 95), chance.between(58, 80));
  return [shadow, { ...sheet, colour }];
}

const PAINTERS = {
  onAnotherSheet: paintOnAnotherSheet,
  onPaleMat: paintOnPaleMat,
  halfColoured: paintHalfColoured,
  yellow: paintYellow,
};

export type AwkwardPage = keyof typeof PAINTERS;
export const AWKWARD_PAGES: AwkwardPage[] = [
  'onAnotherSheet',
  'onPaleMat',
  'halfColoured',
  'yellow',
];

/** A photo of an A4 page that is hard to find. Every fourth has a hand over a corner. */
export async function photographAwkwardPage(seed: number, page: AwkwardPage) {
  const chance = createChance(seed);
  const corners = pickRandomView(chance, A4, PORTRAIT, chance.between(0.3, 0.55));
  const marks = [
    ...DESKS[chance.oneOf(['darkWood', 'lightWood', 'plain'] as const)](chance),
    ...PAINTERS[page](chance),
    ...paintPageContent(chance, A4),
    ...(seed % 4 === 0 ? paintHand(chance, A4) : []),
    ...paintLighting(chance, A4),
  ];
  return { corners, pixels: await photograph(marks, { sheet: A4, frame: PORTRAIT, corners }) };
}

/** How far the worst corner lies from an A4 sheet's own, measured on the desk. */
export function measureErrorMm(found: Quad, truth: Quad) {
  const sheet = rectangle(A4.width, A4.height);
  const toDesk = homographyBetween(truth, sheet);
  return measureCornerError(
    mapQuad(found, corner => project(toDesk, corner)),
    sheet,
  );
}
