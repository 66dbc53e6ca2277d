import { measureExtent } from '../../../format/sketch';
import { listShapes, ORIGIN } from '../../geometry/measure';
import { isTouching, measureShiftToClear, traceSilhouette } from '../../geometry/silhouette';
import { placeSketch } from '../../geometry/transform';
import { findPartShapes, hasPart, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';

/** Neighbours are at least this share of a width apart. */
const LEAST_SPACING_SHARE = 0.5;
/** A back row rises by these shares of its height, until its faces show. */
const RISE_SHARES = [0.3, 0.4, 0.5, 0.6, 0.7];

/** What no neighbour may cover: a creature's features, or the whole of a thing. */
const traceFace = (figure: SceneFigure) =>
  traceSilhouette(
    hasPart(figure, PART_GROUPS.eyes)
      ? findPartShapes(figure, PART_GROUPS.features)
      : figure.shapes,
  );

/** Spreads figures that all lie at the origin into a row round it. Each overlaps the one before. */
export function lineUp(figures: SceneFigure[]): SceneFigure[] {
  if (figures.length === 1) return figures;
  const places = [0];
  for (let index = 1; index < figures.length; index++) {
    const [before, figure] = [figures[index - 1], figures[index]];
    const clear = measureShiftToClear(traceFace(before), traceSilhouette(figure.shapes));
    const widest = Math.max(measureExtent(before).width, measureExtent(figure).width);
    places.push(places[index - 1] + Math.max(clear, widest * LEAST_SPACING_SHARE));
  }
  const middle = places[places.length - 1] / 2;
  return figures.map((figure, index) =>
    placeSketch(figure, ORIGIN, { x: places[index] - middle, y: 0 }),
  );
}

/** The ways for figures at the origin to crowd together: in one row, or in two as for a photo. */
export function listHuddles(figures: SceneFigure[]): SceneFigure[][] {
  if (figures.length < 3) return [lineUp(figures)];
  const backCount = Math.floor(figures.length / 2);
  const [back, front] = [figures.slice(0, backCount), figures.slice(backCount)].map(lineUp);
  const [faces, obstacles] = [back.map(traceFace), front.map(one => traceSilhouette(one.shapes))];
  const { height } = measureExtent({ shapes: listShapes(back) });
  const rise = RISE_SHARES.map(share => ({ x: 0, y: -height * share })).find(shift =>
    faces.every(face => !obstacles.some(obstacle => isTouching(face, obstacle, shift))),
  );
  if (!rise) return [lineUp(figures)];
  return [lineUp(figures), [...back.map(figure => placeSketch(figure, ORIGIN, rise)), ...front]];
}
