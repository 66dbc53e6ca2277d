import { getBrightness, getWhiteness, type Colour } from '../../../../common/paper/colour';
import { dilate } from '../raster/filters';
import type { COLOURS } from '../../sketchbook/library/subjects';
import { colourOf } from './channels';
import type { Marks } from './marks';

export type ColourName = (typeof COLOURS)[number];

/** Hues in degrees. People disagree about those in the gaps, so they get no name. */
const HUES: { name: ColourName; from: number; to: number }[] = [
  { name: 'red', from: 0, to: 11 },
  { name: 'orange', from: 17, to: 40 },
  { name: 'yellow', from: 46, to: 66 },
  { name: 'green', from: 76, to: 168 },
  { name: 'blue', from: 186, to: 240 },
  { name: 'purple', from: 248, to: 300 },
  { name: 'pink', from: 312, to: 340 },
  { name: 'red', from: 346, to: 360 },
];
/** A mark is coloured when its channels differ by this much, and by this share of its darkness. */
const LEAST_CHROMA = { levels: 28, share: 0.33 };
const BRIGHTEST_BROWN = 175;
/** Only the middle of a stroke shows its colour; its sides are mixed with the paper's. */
const CORE = 0.8;
const PALE = 140;
/** Less of the marks than this may be only where two other colours overlap. */
const LEAST_SHARE = 0.06;
const MOST_COLOURS = 4;

/** The colours that were plainly used, the most used first. Grey and black are left out. */
export function coloursOf({ channels, darkness, pixels }: Marks): ColourName[] {
  const darkest = dilate(darkness, 2).data;
  const cores = pixels.filter(pixel => darkness.data[pixel] >= darkest[pixel] * CORE);
  const counts = new Map<ColourName, number>();
  for (const pixel of cores) {
    const name = nameOf(colourOf(channels, pixel));
    if (name) counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return [...counts]
    .filter(([, count]) => count >= cores.length * LEAST_SHARE)
    .sort(([, a], [, b]) => b - a)
    .slice(0, MOST_COLOURS)
    .map(([name]) => name);
}

export function isColoured(colour: Colour) {
  const chroma = getBrightness(colour) - getWhiteness(colour);
  return chroma >= Math.max(LEAST_CHROMA.levels, (255 - getWhiteness(colour)) * LEAST_CHROMA.share);
}

function nameOf(colour: Colour): ColourName | undefined {
  if (!isColoured(colour)) return undefined;
  const hue = hueOf(colour);
  const name = HUES.find(({ from, to }) => hue >= from && hue <= to)?.name;
  const isDark = getBrightness(colour) <= BRIGHTEST_BROWN;
  if (isDark && name === 'orange') return 'brown';
  if (isDark && (name === 'yellow' || name === 'pink')) return undefined;
  return name === 'red' && getWhiteness(colour) >= PALE ? 'pink' : name;
}

function hueOf([red, green, blue]: Colour) {
  const angle = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((angle * 180) / Math.PI + 360) % 360;
}
