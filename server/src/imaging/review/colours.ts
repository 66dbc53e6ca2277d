import { getBrightness, getWhiteness, type Colour } from '../../../../common/paper/colour';

// The numbers were chosen on generated crayon marks, and checked on photos of real drawings.

export const CRAYON_COLOURS = [
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
  'brown',
] as const;
export type CrayonColour = (typeof CRAYON_COLOURS)[number];

/** Hues in degrees. People disagree about those in the gaps, so they get no name. */
const HUES: { name: CrayonColour; from: number; to: number }[] = [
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
const MIN_CHROMA = { levels: 28, shareOfDarkness: 0.33 };
/** A shadow under a lamp is yellowish, so yellow and orange need at least this much chroma. */
const MIN_WARM_CHROMA_LEVELS = 60;
const MAX_BROWN_BRIGHTNESS_LEVEL = 175;
const MIN_PINK_WHITENESS_LEVEL = 140;

const measureChroma = (colour: Colour) => getBrightness(colour) - getWhiteness(colour);

export function isColoured(colour: Colour) {
  const darkness = 255 - getWhiteness(colour);
  return (
    measureChroma(colour) >= Math.max(MIN_CHROMA.levels, darkness * MIN_CHROMA.shareOfDarkness)
  );
}

export function nameColour(colour: Colour): CrayonColour | undefined {
  if (!isColoured(colour)) return undefined;
  const hue = computeHue(colour);
  const name = HUES.find(({ from, to }) => hue >= from && hue <= to)?.name;
  const isWarm = name === 'yellow' || name === 'orange';
  if (isWarm && measureChroma(colour) < MIN_WARM_CHROMA_LEVELS) return undefined;
  const isDark = getBrightness(colour) <= MAX_BROWN_BRIGHTNESS_LEVEL;
  if (isDark && name === 'orange') return 'brown';
  if (isDark && (name === 'yellow' || name === 'pink')) return undefined;
  if (name === 'red' && getWhiteness(colour) >= MIN_PINK_WHITENESS_LEVEL) return 'pink';
  return name;
}

function computeHue([red, green, blue]: Colour) {
  const angle = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((angle * 180) / Math.PI + 360) % 360;
}
