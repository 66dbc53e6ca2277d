'worklet';

import {
  couldBePaper,
  couldBeYellowPaper,
  getWhiteness,
  isSameTint,
  medianColour,
  type Colour,
} from './colour';
import type { PageKind } from './edges';
import { measureShare, sum } from './lists';
import type { RimSample, SampledSide } from './rimSamples';

/** Paper in shadow keeps at least this share of its whiteness. */
const MIN_SHADOW_SHARE = 0.2;

// These are shares of the samples.
const MIN_EDGE_OF_SIDE = 0.4;
const MIN_EDGE_OF_RIM = 0.65;
const MAX_OPEN_OF_SIDE = 0.4;
const DOUBTFUL_OPEN_OF_SIDE = 0.25;
/** A page that is coloured in must still show this much bare paper along its rim. */
const MIN_BARE_OF_RIM = 0.25;

const SAMPLES_NEAR_CORNER = 3;
const MAX_BREAKS = 8;
/** A coloured shape with more sides that run on than this is part of a patterned cloth. */
const MAX_RUN_ONS_WHEN_COLOURED = 1;

/** The paper ends here, lies under something such as a hand, or carries on outside. */
export type Finding = 'edge' | 'hidden' | 'open';
export type RimSide = { findings: Finding[]; runsOnBefore: boolean; runsOnAfter: boolean };

const SCORES: Record<Finding, number> = { edge: 1, hidden: -0.3, open: -1.5 };

const isEdge = (finding: Finding) => finding === 'edge';
const isOpen = (finding: Finding) => finding === 'open';

const isBare = (colour: Colour) => couldBePaper(colour) || couldBeYellowPaper(colour);

function isMostlyEdge(sides: RimSide[]) {
  const all = sides.flatMap(side => side.findings);
  return (
    measureShare(all, isEdge) >= MIN_EDGE_OF_RIM &&
    sides.every(({ findings }) => measureShare(findings, isEdge) >= MIN_EDGE_OF_SIDE) &&
    sides.every(({ findings }) => measureShare(findings, isOpen) <= MAX_OPEN_OF_SIDE)
  );
}

/** An edge that keeps breaking off runs along a pattern, such as a checked cloth. */
function isPatchy(sides: RimSide[]) {
  const all = sides.flatMap(side => side.findings);
  const breaks = all.filter((finding, i) => i > 0 && isEdge(all[i - 1]) && !isEdge(finding));
  return breaks.length > MAX_BREAKS;
}

/** A hand hides one corner. A side that neither neighbour reaches belongs to something else. */
const hasLooseSide = (sides: RimSide[]) =>
  sides.some((before, i) => {
    const after = sides[(i + 2) % 4];
    const isReachedFromBefore = before.findings.slice(-SAMPLES_NEAR_CORNER).some(isEdge);
    const isReachedFromAfter = after.findings.slice(0, SAMPLES_NEAR_CORNER).some(isEdge);
    return !isReachedFromBefore && !isReachedFromAfter;
  });

/**
 * A side that both neighbours run on past is a shadow, a fold or a painted sky on the sheet. One is
 * enough when the side is doubtful anyway.
 */
const cutsAcrossSheet = (sides: RimSide[]) =>
  sides.some((side, i) => {
    const { runsOnAfter } = sides[(i + 3) % 4];
    const { runsOnBefore } = sides[(i + 1) % 4];
    const isDoubtful = measureShare(side.findings, isOpen) >= DOUBTFUL_OPEN_OF_SIDE;
    return isDoubtful ? runsOnAfter || runsOnBefore : runsOnAfter && runsOnBefore;
  });

export const isSheetRim = (sides: RimSide[]) =>
  isMostlyEdge(sides) && !isPatchy(sides) && !hasLooseSide(sides) && !cutsAcrossSheet(sides);

function classifyWhite({ inside, isPlain, isBoundary }: RimSample, paper: Colour): Finding {
  const isLightEnough = getWhiteness(inside) >= getWhiteness(paper) * MIN_SHADOW_SHARE;
  if (!isPlain || !isLightEnough || !isSameTint(inside, paper)) return 'hidden';
  return isBoundary ? 'edge' : 'open';
}

/** Any colour may lie inside, so it is the desk outside that must be the same all round. */
function classifyColoured({ inside, outside, isBoundary }: RimSample, desk: Colour): Finding {
  if (!isSameTint(outside, desk)) return 'hidden';
  // The edge of a shadow on the desk is a boundary too, but has the same tint on both sides.
  const isPage = !isSameTint(inside, outside) || isBare(inside);
  return isBoundary && isPage ? 'edge' : 'open';
}

function scoreFindings(sampled: SampledSide[], classify: (sample: RimSample) => Finding) {
  const sides = sampled.map(side => ({ ...side, findings: side.samples.map(classify) }));
  if (!isSheetRim(sides)) return 0;
  return sum(sides.flatMap(side => side.findings.map(finding => SCORES[finding] * side.length)));
}

/**
 * How strongly the colours along an outline say that it is a sheet's: paper inside and something
 * else outside, nearly all the way round. Zero when they do not.
 */
export function scoreRim(sides: SampledSide[], kind: PageKind): number {
  const samples = sides.flatMap(side => side.samples);
  if (kind === 'coloured') {
    if (measureShare(samples, sample => isBare(sample.inside)) < MIN_BARE_OF_RIM) return 0;
    const runOns = sides.filter(side => side.runsOnBefore || side.runsOnAfter);
    if (runOns.length > MAX_RUN_ONS_WHEN_COLOURED) return 0;
    const desk = medianColour(samples.map(sample => sample.outside));
    return scoreFindings(sides, sample => classifyColoured(sample, desk));
  }
  const paper = medianColour(samples.map(sample => sample.inside));
  if (!couldBePaper(paper)) return 0;
  // Whiteness counts, so that a sheet wins against a larger, duller thing beside it.
  return scoreFindings(sides, sample => classifyWhite(sample, paper)) * getWhiteness(paper);
}
