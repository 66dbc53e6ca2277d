'worklet';

import { median } from './lists';

// Levels run from 0 to 255.
/** Added to each colour before tints are compared, since noise decides the tint of near-black. */
const NOISE_FLOOR_LEVELS = 30;
const MIN_PAPER_LEVEL = 70;
/** Weakest channel over strongest. Lamps tint white paper, but never as far as wood. */
const MIN_PALENESS = 0.55;
/** Green over the strongest channel. Yellow paper passes, and wood and ochre do not. */
const MIN_GREEN_OF_YELLOW = 0.84;
const MIN_YELLOW_LEVEL = 110;
/** As `tintDistance` measures it. One sheet varies less than this from light to shadow. */
const SAME_TINT = 0.14;

/** One pixel's colour, in the order that its picture uses. */
export type Colour = [number, number, number];

/** High only for a colour that is both light and pale, which sets paper apart from light wood. */
export const getWhiteness = (colour: Colour) => Math.min(colour[0], colour[1], colour[2]);

export const pickWhitest = (colours: Colour[]) =>
  colours.reduce((a, b) => (getWhiteness(b) > getWhiteness(a) ? b : a));

export const getBrightness = (colour: Colour) => Math.max(colour[0], colour[1], colour[2]);

/** How far two colours differ, in levels summed over all three channels. */
export const colourDistance = (a: Colour, b: Colour) =>
  Math.abs(a[0] - b[0]) + Math.abs(a[1] - b[1]) + Math.abs(a[2] - b[2]);

const getTint = (colour: Colour, channel: number) =>
  (colour[channel] + NOISE_FLOOR_LEVELS) / (getBrightness(colour) + NOISE_FLOOR_LEVELS);

/** How far two colours differ in tint, from 0 to 1. A shadow changes this very little. */
export function tintDistance(a: Colour, b: Colour) {
  const gaps = [0, 1, 2].map(channel => Math.abs(getTint(a, channel) - getTint(b, channel)));
  return Math.max(gaps[0], gaps[1], gaps[2]);
}

export const isSameTint = (a: Colour, b: Colour) => tintDistance(a, b) <= SAME_TINT;

/** Whether white paper could look like this. */
export const couldBePaper = (colour: Colour) =>
  getBrightness(colour) >= MIN_PAPER_LEVEL &&
  getWhiteness(colour) >= getBrightness(colour) * MIN_PALENESS;

export const couldBeYellowPaper = (colour: Colour) =>
  colour[1] >= MIN_YELLOW_LEVEL && colour[1] >= getBrightness(colour) * MIN_GREEN_OF_YELLOW;

export function medianColour(colours: Colour[]): Colour {
  const channel = (index: number) => median(colours.map(colour => colour[index]));
  return [channel(0), channel(1), channel(2)];
}
