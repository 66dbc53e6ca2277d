import { sum } from 'es-toolkit';
import { couldBePaper, medianColour, tintDistance, getWhiteness, type Colour } from './colour';
import type { Pixels } from './pixels';
import type { Quad } from './quad';
import { spotsOfSide, type Side, type Spot } from './rimSpots';
import { measureShare } from '../statistics';

const SAME_TINT = 0.14;
const DEEPEST_SHADOW = 0.2;

const LEAST_EDGE_OF_A_SIDE = 0.4;
const LEAST_EDGE_IN_ALL = 0.65;
const MOST_OPEN_OF_A_SIDE = 0.4;
const DOUBTFULLY_OPEN = 0.25;
const CORNER_SPOTS = 3;
const MOST_BREAKS = 8;

/** The paper ends here, lies under something such as a hand, or carries on outside. */
type Finding = 'edge' | 'hidden' | 'open';
const WORTH: Record<Finding, number> = { edge: 1, hidden: -0.3, open: -1.5 };

/**
 * How strongly the colours along an outline say that it is a sheet's: paper inside and something
 * else outside, nearly all the way round. Zero when they do not.
 */
export function rimScore(quad: Quad, pixels: Pixels): number {
  const spots = quad.map((from, i) => spotsOfSide(from, quad[(i + 1) % 4], pixels));
  const paper = medianColour(spots.flatMap(side => side.on).map(spot => spot.inside));
  if (!couldBePaper(paper)) return 0;

  const sides = spots.map(side => ({ ...side, on: side.on.map(spot => findingAt(spot, paper)) }));
  if (!isMostlyEdge(sides) || isPatchy(sides) || hasLooseSide(sides) || cutsAcrossSheet(sides))
    return 0;
  const worth = sum(sides.flatMap(side => side.on.map(finding => WORTH[finding] * side.length)));
  // Whiteness counts, so that a sheet wins against the larger mat that it lies on.
  return worth * getWhiteness(paper);
}

function findingAt({ inside, isPlain, isBoundary }: Spot, paper: Colour): Finding {
  const isPaper =
    isPlain &&
    getWhiteness(inside) >= getWhiteness(paper) * DEEPEST_SHADOW &&
    tintDistance(inside, paper) <= SAME_TINT;
  if (!isPaper) return 'hidden';
  return isBoundary ? 'edge' : 'open';
}

const isEdge = (finding: Finding) => finding === 'edge';
const isOpen = (finding: Finding) => finding === 'open';

function isMostlyEdge(sides: Side<Finding>[]) {
  const all = sides.flatMap(side => side.on);
  return (
    measureShare(all, isEdge) >= LEAST_EDGE_IN_ALL &&
    sides.every(({ on }) => measureShare(on, isEdge) >= LEAST_EDGE_OF_A_SIDE) &&
    sides.every(({ on }) => measureShare(on, isOpen) <= MOST_OPEN_OF_A_SIDE)
  );
}

/** An edge that keeps breaking off runs along a pattern, such as a checked cloth. */
function isPatchy(sides: Side<Finding>[]) {
  const edges = sides.flatMap(side => side.on).map(isEdge);
  return edges.filter((edge, i) => !edge && edges[i - 1]).length > MOST_BREAKS;
}

/** A hand hides one corner. A side that neither neighbour reaches belongs to something else. */
const hasLooseSide = (sides: Side<Finding>[]) =>
  sides.some((arriving, i) => {
    const leaving = sides[(i + 2) % 4];
    return ![...arriving.on.slice(-CORNER_SPOTS), ...leaving.on.slice(0, CORNER_SPOTS)].some(
      isEdge,
    );
  });

/**
 * A side that both neighbours run on past is a shadow, a fold or a painted sky on the sheet. One is
 * enough when the side is doubtful anyway.
 */
const cutsAcrossSheet = (sides: Side<Finding>[]) =>
  sides.some((side, i) => {
    const ends = [sides[(i + 3) % 4].runsOnAfter, sides[(i + 1) % 4].runsOnBefore];
    const runningOn = ends.filter(Boolean).length;
    return runningOn >= (measureShare(side.on, isOpen) >= DOUBTFULLY_OPEN ? 1 : 2);
  });
