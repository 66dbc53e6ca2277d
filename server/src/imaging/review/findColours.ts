import { maxBy, sumBy } from 'es-toolkit';
import type { Point } from '../../../../common/geometry';
import { dilate } from '../raster/filters';
import { createPlane, measureMaskArea } from '../raster/plane';
import { extractWhiteness, getColour } from './channels';
import { CRAYON_COLOURS, nameColour, type CrayonColour } from './colours';
import type { Marks } from './findMarks';
import { fillConvexPolygon, listPixels, paintMask } from './masks';
import { maskObjects } from './objects';

// The numbers were chosen on generated crayon marks, and checked on photos of real drawings.

/** Only a stroke's core shows its colour: what has this share of the darkness of the darkest nearby. */
const CORE = { radiusPx: 2, shareOfDarkest: 0.8 };
/** Less of the marks than this may be only where two other colours overlap. */
const MIN_SHARE_OF_MARKS = 0.04;
const MAX_COLOURS = 4;
/** A figure is one colour when that covers so much of its hull, and of all the colour there. */
const FIGURE_COLOUR = { minShareOfHull: 0.25, minShareOfColour: 0.7, minShareInside: 0.7 };

export type UsedColour = { name: CrayonColour; pixels: number[] };

/** The colours that were plainly used, the most used first. Grey and black are left out. */
export function findColours(marks: Marks): UsedColour[] {
  const { channels, paper, depth, coloured, all } = marks;
  const whiteness = extractWhiteness(channels).data;
  const darkness = createPlane(all, pixel => 255 - whiteness[pixel]);
  const darkest = dilate(darkness, CORE.radiusPx).data;
  const cores = listPixels(all).filter(
    pixel => darkness.data[pixel] >= darkest[pixel] * CORE.shareOfDarkest,
  );
  const names = cores.map(pixel =>
    coloured.data[pixel] > 0 ? nameColour(getColour(channels, pixel)) : undefined,
  );
  const isPlentiful = ({ pixels }: UsedColour) => pixels.length > cores.length * MIN_SHARE_OF_MARKS;

  // A thumb on a painted sky stands apart from the paint only when each colour is taken alone.
  function removeObjects({ name, pixels }: UsedColour) {
    const objects = maskObjects(paintMask(all, [pixels]), depth).data;
    return { name, pixels: pixels.filter(pixel => objects[pixel] === 0) };
  }

  const found = CRAYON_COLOURS.filter(name => name !== nameColour(paper))
    .map(name => ({ name, pixels: cores.filter((_, i) => names[i] === name) }))
    .filter(isPlentiful);
  return removePencilOnOrange(found, marks)
    .map(removeObjects)
    .filter(isPlentiful)
    .sort((a, b) => b.pixels.length - a.pixels.length)
    .slice(0, MAX_COLOURS);
}

/** Pencil over orange looks brown, so beside orange only filled areas count as brown. */
function removePencilOnOrange(colours: UsedColour[], { lineContrast }: Marks): UsedColour[] {
  if (!colours.some(({ name }) => name === 'orange')) return colours;
  const isOffLines = (pixel: number) => lineContrast.data[pixel] === 0;
  return colours.map(({ name, pixels }) => ({
    name,
    pixels: name === 'brown' ? pixels.filter(isOffLines) : pixels,
  }));
}

/** The one colour that a figure was filled with. A sky behind it lies mostly outside its hull. */
export function findFigureColour(colours: UsedColour[], hull: Point[], { all }: Marks) {
  const figure = fillConvexPolygon(all, hull);
  const counts = colours.map(({ name, pixels }) => ({
    name,
    total: pixels.length,
    inside: pixels.filter(pixel => figure.data[pixel] > 0).length,
  }));
  const own = counts.filter(({ inside, total }) => inside >= total * FIGURE_COLOUR.minShareInside);
  const main = maxBy(own, ({ inside }) => inside);
  const minPixels = Math.max(
    measureMaskArea(figure) * FIGURE_COLOUR.minShareOfHull,
    sumBy(own, ({ inside }) => inside) * FIGURE_COLOUR.minShareOfColour,
  );
  return main && main.inside >= minPixels ? main.name : undefined;
}
