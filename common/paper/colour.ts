import { medianOf } from '../statistics';

/** Added to each colour before tints are compared, since noise decides the tint of near-black. */
const NOISE_FLOOR = 30;
const DIMMEST_PAPER = 70;
/** Lamps and daylight tint white paper, but never as far as wood or a book's cover. */
const LEAST_PALENESS = 0.55;

/** One pixel's colour, in the order that its picture uses. */
export type Colour = [number, number, number];

/** High only for a colour that is both light and pale, which sets paper apart from light wood. */
export const getWhiteness = (colour: Colour) => Math.min(colour[0], colour[1], colour[2]);

export const pickWhitest = (colours: Colour[]) =>
  colours.reduce((a, b) => (getWhiteness(b) > getWhiteness(a) ? b : a));

export const getBrightness = (colour: Colour) => Math.max(colour[0], colour[1], colour[2]);

/** How far two colours differ, in levels of 255 summed over all three. */
export const colourDistance = (a: Colour, b: Colour) =>
  Math.abs(a[0] - b[0]) + Math.abs(a[1] - b[1]) + Math.abs(a[2] - b[2]);

const getTint = (colour: Colour, channel: number) =>
  (colour[channel] + NOISE_FLOOR) / (getBrightness(colour) + NOISE_FLOOR);

/** How far two colours differ in tint, from 0 to 1. A shadow changes this very little. */
export function tintDistance(a: Colour, b: Colour) {
  const gaps = [0, 1, 2].map(channel => Math.abs(getTint(a, channel) - getTint(b, channel)));
  return Math.max(gaps[0], gaps[1], gaps[2]);
}

export const couldBePaper = (colour: Colour) =>
  getBrightness(colour) >= DIMMEST_PAPER &&
  getWhiteness(colour) >= getBrightness(colour) * LEAST_PALENESS;

export function medianColour(colours: Colour[]): Colour {
  const channel = (index: number) => medianOf(colours.map(colour => colour[index]));
  return [channel(0), channel(1), channel(2)];
}
