import { interpolatePoint, type Point, type Size } from '../../../common/geometry';
import { lineThrough, offsetPoint } from '../../../common/paper/line';
import { rectangle } from '../../../common/paper/quad';
import { times, type Chance } from './chance';
import { box, hsl, oval, placePoints, type Mark } from './paint';

const SKINS = ['#f1cdb5', '#e0ac8a', '#b97f58', '#6f452c'];

const pickColour = (chance: Chance) =>
  hsl(chance.between(0, 360), chance.between(30, 85), chance.between(25, 70));

const pickPointOnSheet = (chance: Chance, { width, height }: Size): Point => ({
  x: width * chance.between(0.3, 0.7),
  y: height * chance.between(0.25, 0.75),
});

/** A point `gap` millimetres outside one of the sheet's sides. */
function pickPointBesideSheet(chance: Chance, { width, height }: Size, gap: number): Point {
  const x = chance.between(0, width);
  const y = chance.between(0, height);
  return chance.oneOf([
    { x, y: -gap },
    { x, y: height + gap },
    { x: -gap, y },
    { x: width + gap, y },
  ]);
}

/** The paper and its thin shadow. Each side bows by up to `curl` millimetres. */
export function paintPaper(chance: Chance, sheet: Size, curl: number): Mark[] {
  const corners = rectangle(sheet.width, sheet.height);
  const points = corners.flatMap((from, side) => {
    const to = corners[(side + 1) % 4];
    const bow = chance.within(curl);
    return times(12, i => {
      const here = { ...lineThrough(from, to), ...interpolatePoint(from, to, i / 12) };
      return offsetPoint(here, 0, bow * Math.sin((i * Math.PI) / 12));
    });
  });
  const shadow = placePoints(points, { x: chance.within(1), y: chance.within(1) });
  return [
    { points: shadow, colour: 'black', opacity: 0.2 },
    { points, colour: hsl(chance.oneOf([45, 220]), chance.between(0, 35), chance.between(90, 96)) },
  ];
}

function paintPrint(chance: Chance, sheet: Size): Mark[] {
  const rows = times((sheet.height - 40) / 7, row => ({
    points: times((sheet.width - 30) * chance.between(0.7, 1), i => ({
      x: 15 + i,
      y: 20 + row * 7 + chance.within(1.6),
    })),
    colour: '#223',
    width: 0.4,
  }));
  return [
    ...rows,
    { points: box(pickPointOnSheet(chance, sheet), 110, 80), colour: pickColour(chance) },
  ];
}

function paintDrawing(chance: Chance, sheet: Size): Mark[] {
  const border = box({ x: sheet.width / 2, y: sheet.height / 2 }, 160, 220, chance.within(0.04));
  const shapes = times(6, () => ({
    points: oval(pickPointOnSheet(chance, sheet), chance.between(20, 110), chance.between(20, 110)),
    ...(chance.happens(0.3) ? { colour: pickColour(chance) } : { colour: '#555', width: 0.7 }),
  }));
  const width = chance.between(0.4, 2.5);
  return [...shapes, { points: [...border, border[0]], colour: '#333', width }];
}

/** Nothing, print with a picture, or a drawing inside a drawn border. */
export const paintPageContent = (chance: Chance, sheet: Size): Mark[] =>
  chance.happens(0.25) ? [] : chance.oneOf([paintPrint, paintDrawing])(chance, sheet);

/** Books, notes and saucers, which the sheet may overlap. */
export const paintClutter = (chance: Chance, sheet: Size): Mark[] =>
  times(chance.between(1, 5), () => {
    const centre = pickPointBesideSheet(chance, sheet, chance.between(45, 110));
    const angle = chance.within(Math.PI);
    return chance.oneOf([
      { points: box(centre, 130, 190, angle), colour: pickColour(chance) },
      { points: box(centre, 76, 76, angle), colour: '#f4e98a' },
      { points: box(centre, 55, 85, angle), colour: '#eee' },
      { points: box(centre, 72, 150, angle), colour: '#18181c' },
      { points: oval(centre, 95), colour: '#e8e8e4' },
    ]);
  });

/** Pencils, some of them lying across the sheet's edge. */
export const paintPencils = (chance: Chance, sheet: Size): Mark[] =>
  times(chance.between(0, 3), () => ({
    points: box(
      pickPointBesideSheet(chance, sheet, chance.between(0, 60)),
      170,
      7,
      chance.within(Math.PI),
    ),
    colour: pickColour(chance),
  }));

/** An arm that reaches in from outside, with its palm over one corner. */
export function paintHand(chance: Chance, sheet: Size): Mark[] {
  const corner = chance.oneOf(rectangle(sheet.width, sheet.height));
  const inwards = Math.atan2(sheet.height / 2 - corner.y, sheet.width / 2 - corner.x);
  const angle = inwards + chance.within(0.6);
  const colour = chance.oneOf(SKINS);
  const fingers = [-1, -0.36, -0.12, 0.12, 0.36].map(spread =>
    placePoints(oval({ x: 60, y: 0 }, 85, 18), { x: 0, y: 0 }, spread),
  );
  const palm = oval({ x: 0, y: 0 }, 100, 85);
  const arm = oval({ x: -150, y: 0 }, 300, 70);
  return [arm, palm, ...fingers].map(points => ({
    points: placePoints(points, corner, angle),
    colour,
  }));
}

/** Light that falls off across the desk, the lamp's tint, and often the phone's own shadow. */
export function paintLighting(chance: Chance, sheet: Size): Mark[] {
  const dimSide = oval(pickPointBesideSheet(chance, sheet, 100), 450);
  const phone = box(pickPointBesideSheet(chance, sheet, -30), 95, 190, chance.within(Math.PI));
  const depth = chance.happens(0.7) ? chance.between(0.15, 0.5) : 0;
  const lamp = chance.oneOf(['#b06010', '#305090', '#000']);
  return [
    { points: dimSide, colour: 'black', opacity: chance.between(0, 0.35), blur: 60 },
    { points: phone, colour: 'black', opacity: depth, blur: chance.between(1.5, 12) },
    {
      points: oval(pickPointOnSheet(chance, sheet), 1300),
      colour: lamp,
      opacity: chance.between(0, 0.22),
    },
  ];
}
