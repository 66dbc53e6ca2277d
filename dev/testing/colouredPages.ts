import { measureBounds, type Box, type Point } from '../../common/geometry';
import { mapQuad, rectangle, type Quad } from '../../common/paper/quad';
import { A4 } from './desk/scenes';
import { rotatePoint } from './desk/camera';
import { createChance, times, type Chance } from './desk/chance';
import { DESK_NAMES, DESKS } from './desk/desks';
import { box, oval, photograph, type Mark } from './desk/paint';

// Lengths on the page are in millimetres.

const FRAME = { width: 768, height: 1024 };
/** The app's outline, in shares of the frame. */
const OUTLINE = { x: 0.095, y: 0.07, width: 0.81, height: 0.86 };
const CRAYONS = ['#d22730', '#ee8222', '#ecd535', '#3c9c48', '#2a62c4', '#7a3ba6', '#ea8cb4'];
const SKIES = ['#5b9be0', '#a8cdf0', '#27408b', '#f2a65a', '#b4b4b4'];
const GROUNDS = ['#3c9c48', '#8fcf6a', '#7c4c28', '#e6cf8a', '#2a62c4'];
const GREYS = ['#d2d1cd', '#b0afac', '#858482'];
const SKINS = ['#f1cdb5', '#e0ac8a', '#b97f58', '#6f452c'];
const WHITE = '#edebe5';
/** What each lamp multiplies red, green and blue by: two of daylight, a cool one and two warm. */
const LAMPS = [
  [1, 1, 1],
  [0.8, 0.8, 0.8],
  [0.88, 0.93, 1],
  [1, 0.9, 0.76],
  [1, 0.79, 0.53],
];

type Style = {
  papers: string[];
  pen: string;
  fills?: string[];
  /** The least and most height of the coloured bands at the top and the bottom. */
  sky?: [number, number];
  ground?: [number, number];
};

const STYLES: Record<string, Style> = {
  sky: { papers: [WHITE], pen: '#333', sky: [15, 90] },
  ground: { papers: [WHITE], pen: '#333', ground: [15, 80] },
  bothBands: { papers: [WHITE], pen: '#444', fills: CRAYONS, sky: [20, 70], ground: [20, 70] },
  whiteHouse: { papers: [WHITE], pen: '#222', fills: [WHITE], sky: [260, 260], ground: [37, 37] },
  wholePage: { papers: [WHITE], pen: '#222', fills: CRAYONS, sky: [210, 210], ground: [87, 87] },
  dyedPaper: { papers: ['#f0dc5a', '#f3b6c8', '#a9d3ee', '#b5e0a0', '#c9a273'], pen: '#333' },
  chalk: { papers: ['#1e1e20', '#1f2c55', '#8c8c8c'], pen: '#f2f0ea' },
  greyFills: { papers: [WHITE], pen: '#333', fills: GREYS },
  faintPencil: { papers: [WHITE], pen: '#cfcdc8' },
};

/**
 * A photo of a finished page, roughly lined up with the app's outline.
 * Every other page comes with the outline.
 */
export async function generateColouredPage(seed: number) {
  const chance = createChance(seed);
  const [kind, style] = Object.entries(STYLES)[seed % Object.keys(STYLES).length];
  const desk = DESKS[chance.oneOf(DESK_NAMES)](chance);
  const paper = { points: rectangle(A4.width, A4.height), colour: chance.oneOf(style.papers) };
  const drawing = [...drawBands(chance, style), ...drawHouse(chance, style)];
  const objects = placeObjects(chance);
  const shadow = castShadow(chance);
  const view = { sheet: A4, frame: FRAME, corners: aimAtOutline(chance) };
  const light = chooseLight(chance);

  async function takePhoto(marks: Mark[]) {
    const photo = await photograph(marks, view);
    return { ...photo, data: photo.data.map(light) };
  }
  return {
    kind,
    corners: view.corners,
    outline: seed % 2 === 0 ? OUTLINE : undefined,
    photo: await takePhoto([...desk, paper, ...drawing, ...objects, ...shadow]),
    /** The same photo of the empty page. The two differ wherever there is a mark. */
    blankPhoto: await takePhoto([...desk, paper, ...shadow]),
  };
}

export type ColouredPage = Awaited<ReturnType<typeof generateColouredPage>>;

function drawBands(chance: Chance, { sky, ground }: Style): Mark[] {
  const bands: Mark[] = [];
  if (sky) {
    const height = chance.between(...sky);
    bands.push(...colourIn(chance, { ...A4, x: 0, y: 0, height }, chance.oneOf(SKIES)));
  }
  if (ground) {
    const height = chance.between(...ground);
    const area = { ...A4, x: 0, y: A4.height - height, height };
    bands.push(...colourIn(chance, area, chance.oneOf(GROUNDS)));
  }
  return bands;
}

/** Solid paint, or rows of crayon with paper showing between them. */
function colourIn(chance: Chance, { x, y, width, height }: Box, colour: string): Mark[] {
  if (chance.happens(0.35)) {
    return [{ points: box({ x: x + width / 2, y: y + height / 2 }, width, height), colour }];
  }
  return times((height - 4) / 3, row => ({
    points: [x + 1.5, x + width - 1.5].map(end => ({
      x: end,
      y: y + 2.5 + row * 3 + chance.within(1),
    })),
    colour,
    width: 3,
    opacity: chance.between(0.75, 1),
  }));
}

/** A house, a sun, and a signature close to a corner. */
function drawHouse(chance: Chance, { pen, fills }: Style): Mark[] {
  const centre = { x: 105 + chance.within(12), y: 180 };
  const wall = box(centre, chance.between(80, 165), chance.between(80, 165), chance.within(0.03));
  const roof = [wall[0], { x: centre.x, y: measureBounds(wall).y - 55 }, wall[1]];
  const window = box({ x: centre.x - 20, y: centre.y - 15 }, 24, 24);
  const sun = oval({ x: chance.between(25, 185), y: 22 }, 32);
  const signature = times(16, i => ({ x: 172 + 2 * i, y: 290 + chance.within(3) }));
  const width = chance.between(0.6, 1.5);
  const drawShape = (points: Point[]): Mark[] => [
    ...(fills ? [{ points, colour: chance.oneOf(fills) }] : []),
    { points: [...points, points[0]], colour: pen, width },
  ];
  return [
    ...[wall, roof, window, sun].flatMap(drawShape),
    { points: signature, colour: pen, width },
  ];
}

/** Sometimes two thumbs at the sides, and sometimes a crayon across the bottom edge. */
function placeObjects(chance: Chance): Mark[] {
  const skin = chance.oneOf(SKINS);
  const thumbs = [0, A4.width].map(x => ({
    points: oval({ x, y: chance.between(120, 220) }, 48, 22, chance.within(0.4)),
    colour: skin,
  }));
  const crayon = {
    points: box({ x: chance.between(30, 140), y: 280 }, 8, 90, chance.within(0.6)),
    colour: chance.oneOf(CRAYONS),
  };
  return [...(chance.happens(0.25) ? thumbs : []), ...(chance.happens(0.25) ? [crayon] : [])];
}

function castShadow(chance: Chance): Mark[] {
  const shadow = {
    points: box({ x: chance.between(0, A4.width), y: 290 }, 95, 190, chance.within(1)),
    colour: 'black',
    opacity: chance.between(0.1, 0.35),
    blur: chance.between(3, 12),
  };
  return chance.happens(0.4) ? [shadow] : [];
}

/** The page's corners in pixels: a little small or large, turned, off centre and in perspective. */
function aimAtOutline(chance: Chance): Quad {
  const pixelsPerMm = (chance.between(0.8, 1.06) * OUTLINE.height * FRAME.height) / A4.height;
  const angle = chance.within(0.08);
  const taperPerMm = chance.within(0.0004);
  const centre = {
    x: FRAME.width / 2 + chance.within(20),
    y: FRAME.height / 2 + chance.within(20),
  };
  return mapQuad(rectangle(A4.width, A4.height), corner => {
    const { x, y } = rotatePoint(
      { x: corner.x - A4.width / 2, y: corner.y - A4.height / 2 },
      angle,
    );
    const scale = pixelsPerMm / (1 + y * taperPerMm);
    return { x: centre.x + x * scale, y: centre.y + y * scale };
  });
}

/** A lamp that tints the photo and fades towards its bottom, as a function of each byte. */
function chooseLight(chance: Chance) {
  const lamp = chance.oneOf(LAMPS);
  const falloff = chance.between(0, 0.25);
  const byteCount = FRAME.width * FRAME.height * 3;
  return (level: number, i: number) => level * lamp[i % 3] * (1 - (falloff * i) / byteCount);
}
