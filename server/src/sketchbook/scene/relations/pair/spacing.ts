import { getCentre } from '../../../../../../common/geometry';
import type { Shape, Sketch } from '../../../format/sketch';
import { removeShapes } from '../../geometry/crop';
import { listShapes, measureGroup, ORIGIN } from '../../geometry/measure';
import { isTouching, measureShiftToClear, traceSilhouette } from '../../geometry/silhouette';
import { placeSketch } from '../../geometry/transform';
import { findPartShapes, hasPart, isPartOf, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { removeFloatingMarks } from '../spots';

/** Even where one passes over the other, their middles are this share of their two widths apart. */
const STAGGER_SHARE = { usual: 0.3, least: 0.18 };
/** The nearer one may cover this much of the edge of the other's head, as when cheeks touch. */
const MOST_OVER_HEAD = 55;

/**
 * Guests on the left and hosts on the right. The first guest and the first host are nearest each
 * other. `armsInFront` have left their figures, to lie over both.
 */
export type Pair = {
  guests: SceneFigure[];
  hosts: SceneFigure[];
  isGuestInFront: boolean;
  armsInFront?: Shape[];
};

export const shiftHosts = (pair: Pair, x: number): Pair => ({
  ...pair,
  hosts: pair.hosts.map(host => placeSketch(host, ORIGIN, { x, y: 0 })),
});

export const bringTogether = (pair: Pair, gap: number) =>
  shiftHosts(pair, measureHostShift(pair, gap));

/** Legs show that a figure runs. One with none needs its speed lines, so they take up room. */
const getBody = (figure: SceneFigure) =>
  figure.lives !== 'land' || hasPart(figure, PART_GROUPS.legs)
    ? removeFloatingMarks(figure)
    : figure;

export const traceBodies = (figures: SceneFigure[]) =>
  traceSilhouette(listShapes(figures.map(getBody)));

/** How far right the hosts must move to be `gap` from the guests. An overlap never covers a face. */
export function measureHostShift({ guests, hosts, isGuestInFront }: Pair, gap: number) {
  const [leftBox, rightBox] = [guests, hosts].map(figures => measureGroup(figures.map(getBody)));
  const [leftWhole, rightWhole] = [guests, hosts].map(traceBodies);

  function measureShiftToShow(parts: string[]) {
    const further = listShapes(isGuestInFront ? hosts : guests);
    const kept = traceSilhouette(further.filter(shape => isPartOf(shape, parts)));
    return isGuestInFront
      ? measureShiftToClear(leftWhole, kept)
      : measureShiftToClear(kept, rightWhole);
  }

  const widths = leftBox.width + rightBox.width;
  const stagger = Math.max(widths * STAGGER_SHARE.usual + gap, widths * STAGGER_SHARE.least);
  return Math.max(
    getCentre(leftBox).x + stagger - getCentre(rightBox).x,
    measureShiftToClear(leftWhole, rightWhole) + gap,
    measureShiftToShow(PART_GROUPS.features),
    measureShiftToShow(['head', 'face', 'snout']) - MOST_OVER_HEAD,
  );
}

/** Takes away the speed lines, sparkles and the like that run into another figure or a piece. */
export function removeCrowdedMarks(figures: SceneFigure[], pieces: Sketch[]) {
  return figures.map(figure => {
    const marks = findPartShapes(figure, PART_GROUPS.floating);
    if (marks.length === 0) return figure;
    const others = figures.filter(other => other !== figure).map(removeFloatingMarks);
    const obstacles = [...others, ...pieces].map(other => traceSilhouette(other.shapes));
    const crowded = marks
      .filter(mark => obstacles.some(obstacle => isTouching(traceSilhouette([mark]), obstacle)))
      .map(mark => mark.part);
    return removeShapes(figure, shape => crowded.includes(shape.part));
  });
}
