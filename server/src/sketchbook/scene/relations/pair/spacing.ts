import { getCentre } from '../../../../../../common/geometry';
import type { Shape } from '../../../format/sketch';
import { keepShapes } from '../../geometry/crop';
import { listShapes, measureGroup, ORIGIN } from '../../geometry/measure';
import { isTouching, measureShiftToClear, traceSilhouette } from '../../geometry/silhouette';
import { placeSketch } from '../../geometry/transform';
import { isPartOf, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { removeFloatingMarks } from '../spots';

/** Where one side passes over the other, their middles are this share of their widths apart. */
const STAGGER_SHARE = 0.3;
/** The nearer side may cover this much of the edge of the other's head, as when cheeks touch. */
const MOST_OVER_HEAD = 55;

/**
 * The guests of a pair, on the left, and its hosts, on the right. The first of each is nearest
 * the other side. `armsInFront` have left their figures, to lie over both sides.
 */
export type Sides = {
  guests: SceneFigure[];
  hosts: SceneFigure[];
  isGuestInFront: boolean;
  armsInFront?: Shape[];
};

export const shiftHosts = (sides: Sides, x: number): Sides => ({
  ...sides,
  hosts: sides.hosts.map(host => placeSketch(host, ORIGIN, { x, y: 0 })),
});

export const bringTogether = (sides: Sides, gap: number) =>
  shiftHosts(sides, measureSpacing(sides, gap));

/** How far right the hosts must move to be `gap` from the guests. An overlap never covers a face. */
export function measureSpacing({ guests, hosts, isGuestInFront }: Sides, gap: number) {
  const [left, right] = [guests, hosts].map(figures => figures.map(removeFloatingMarks));
  const [leftBox, rightBox] = [left, right].map(measureGroup);
  const [leftWhole, rightWhole] = [left, right].map(side => traceSilhouette(listShapes(side)));

  function measureShiftToShow(parts: string[]) {
    const further = isGuestInFront ? right : left;
    const kept = traceSilhouette(listShapes(further).filter(shape => isPartOf(shape, parts)));
    return isGuestInFront ? measureShiftToClear(leftWhole, kept) : measureShiftToClear(kept, rightWhole);
  }

  const stagger = (leftBox.width + rightBox.width) * STAGGER_SHARE;
  return Math.max(
    getCentre(leftBox).x + stagger - getCentre(rightBox).x + gap,
    measureShiftToClear(leftWhole, rightWhole) + gap,
    measureShiftToShow(PART_GROUPS.features),
    measureShiftToShow(['head', 'face', 'snout']) - MOST_OVER_HEAD,
  );
}

/** Takes away the speed lines, sparkles and the like that would run into another figure. */
export function removeCrowdedMarks(sides: Sides): Sides {
  const everyone = [...sides.guests, ...sides.hosts];
  function tidy(figure: SceneFigure) {
    const marks = figure.shapes.filter(shape => isPartOf(shape, PART_GROUPS.floating));
    if (marks.length === 0) return figure;
    const others = everyone.filter(other => other !== figure).map(removeFloatingMarks);
    const obstacles = others.map(other => traceSilhouette(other.shapes));
    const crowded = marks
      .filter(mark => obstacles.some(obstacle => isTouching(traceSilhouette([mark]), obstacle)))
      .map(mark => mark.part);
    return keepShapes(figure, figure.shapes.filter(shape => !crowded.includes(shape.part)));
  }
  return { ...sides, guests: sides.guests.map(tidy), hosts: sides.hosts.map(tidy) };
}
