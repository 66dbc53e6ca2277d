import { getCentre, type Box, type Point } from '../../../../../common/geometry';
import { measureExtent } from '../../format/sketch';
import { getBottom, ORIGIN } from '../geometry/measure';
import { measureShiftToClear, traceSilhouette, type Silhouette } from '../geometry/silhouette';
import { placeSketch } from '../geometry/transform';
import { isPartOf, PART_GROUPS } from '../parts';
import type { SceneFigure } from '../sceneFigure';

/** Between figures that must not overlap, at full size. */
const GAP = 24;
/** A front figure covers no more than these shares of its own width and of the one behind it. */
const MOST_OVERLAP = { ofFront: 0.6, ofBack: 0.22 };
/** Even where one passes over the other, their middles are this share of their widths apart. */
const LEAST_STAGGER = { onGround: 0.24, inAir: 0.1 };

/** Every other flier is this share of its own height higher, so that they form no straight line. */
const FLIER_LIFT_SHARE = 0.7;

export type Row = 'front' | 'back' | 'air';

/** How far up the page each row's feet are, as a share of the height of the rows before it. */
export type Rises = { back: number; air: number };

/** The room that a figure takes. `keptInView` is what no neighbour may cover. */
export type Footprint = {
  row: Row;
  box: Box;
  whole: Silhouette;
  keptInView: Silhouette;
  canOverlap: boolean;
};

export function measureFootprint(figure: SceneFigure, row: Row, canOverlap: boolean): Footprint {
  const { head, clothes, keptInView: others } = PART_GROUPS;
  const parts = [...head, ...clothes, ...others];
  const important = figure.shapes.filter(
    shape => shape.subject !== figure.id || isPartOf(shape, parts),
  );
  const [whole, keptInView] = [figure.shapes, important].map(traceSilhouette);
  return { row, box: measureExtent(figure), whole, keptInView, canOverlap };
}

/**
 * How far each figure moves to stand in a group, from left to right and as close as it may.
 * The front row's feet come to y = 0.
 */
export function packFigures(footprints: Footprint[], rises: Rises): Point[] {
  const measureTallest = (rows: Row[]) =>
    Math.max(...footprints.filter(one => rows.includes(one.row)).map(one => one.box.height));
  const heights: Record<Row, number> = {
    front: 0,
    back: measureTallest(['front']) * rises.back,
    air: measureTallest(['front', 'back']) * rises.air,
  };

  const fliers = footprints.filter(one => one.row === 'air');
  const shifts: Point[] = [];
  for (const footprint of footprints) {
    const fliesHigher = fliers.indexOf(footprint) % 2 === 1;
    const lift = fliesHigher ? footprint.box.height * FLIER_LIFT_SHARE : 0;
    const y = -heights[footprint.row] - lift - getBottom(footprint.box);
    const clearOfEach = shifts.map(
      (shift, index) => shift.x + measureSpacing(footprints[index], footprint, y - shift.y),
    );
    shifts.push({ x: shifts.length === 0 ? 0 : Math.max(...clearOfEach), y });
  }
  return shifts;
}

/** The figures from left to right, with every other one higher. The lowest feet come to y = 0. */
export function packInZigzag(figures: SceneFigure[], rise: number) {
  if (figures.length === 1) {
    const feet = { x: 0, y: getBottom(measureExtent(figures[0])) };
    return [placeSketch(figures[0], feet, ORIGIN)];
  }
  const footprints = figures.map((figure, index) =>
    measureFootprint(figure, index % 2 === 0 ? 'front' : 'back', figure.lives === 'land'),
  );
  const shifts = packFigures(footprints, { back: rise, air: 0 });
  return figures.map((figure, index) => placeSketch(figure, ORIGIN, shifts[index]));
}

/** How much further than `left` the figure on its right must move, when it also moves `down`. */
function measureSpacing(left: Footprint, right: Footprint, down: number) {
  const hasFlier = left.row === 'air' || right.row === 'air';
  const staggerShare = hasFlier ? LEAST_STAGGER.inAir : LEAST_STAGGER.onGround;
  const stagger = (left.box.width + right.box.width) * staggerShare;
  const staggered = getCentre(left.box).x + stagger - getCentre(right.box).x;
  const clear = measureShiftToClear(left.whole, right.whole, down);
  if (left.row === right.row || !left.canOverlap || !right.canOverlap) {
    return Math.max(staggered, clear + GAP);
  }

  const [front, back] = left.row === 'front' ? [left, right] : [right, left];
  const overlap = Math.min(
    front.box.width * MOST_OVERLAP.ofFront,
    back.box.width * MOST_OVERLAP.ofBack,
  );
  const clearOfFace =
    front === left
      ? measureShiftToClear(left.whole, right.keptInView, down)
      : measureShiftToClear(left.keptInView, right.whole, down);
  return Math.max(staggered, clear - overlap, clearOfFace);
}
