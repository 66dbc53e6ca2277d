'worklet';

import { colourDistance, medianColour, type Colour } from './colour';
import { offsetPoint } from './line';
import { getLongEdge, type Pixels } from './pixels';
import { samplePixel } from './probe';
import type { RimSample, SampledSide } from './rimSamples';

// Distances are shares of the picture's long edge.
/** A notch shows the desk this far inside a side. A curled edge strays as far, but gradually. */
const NOTCH_DEPTH = 0.007;
const EDGE_DEPTH = 0.003;
const NOTCH_STEP = 0.004;
/** A rounded or curled corner shows the desk for less than this along a side. */
const MIN_NOTCH_LENGTH = 0.015;
/** The desk is read this far past a notch, so that a hand is not taken for one. */
const PAST_NOTCH = [0.03, 0.05, 0.07];

/** A hand may have the desk's own colour, but it covers more of a side than this. */
const MAX_NOTCH_SHARE_OF_SIDE = 0.15;
/** Two colours are alike within this share of the contrast between the paper and the desk. */
const ALIKE_SHARE = 0.2;
/** Longer than a strip of tape is wide. */
const MIN_OVERHANG_SAMPLES = 3;
const SAMPLES_NEAR_CORNER = 3;

function readColours(samples: RimSample[]) {
  const onEdge = samples.filter(sample => sample.isBoundary);
  const paper = medianColour(onEdge.map(sample => sample.inside));
  const desk = medianColour(onEdge.map(sample => sample.outside));
  const tolerance = colourDistance(paper, desk) * ALIKE_SHARE;
  return { paper, areAlike: (a: Colour, b: Colour) => colourDistance(a, b) < tolerance };
}

/** Whether the desk shows inside one end of a side, until the paper starts with a square corner. */
function hasNotch(side: SampledSide, end: 'first' | 'last', pixels: Pixels) {
  // A shadow may lie over one end of the side.
  const samples = end === 'first' ? side.samples : [...side.samples].reverse();
  const nearest = samples.filter(sample => sample.isBoundary).slice(0, SAMPLES_NEAR_CORNER);
  const { paper, areAlike } = readColours(nearest);
  const longEdge = getLongEdge(pixels);
  const read = (fromCorner: number, depth: number) => {
    const ahead = end === 'first' ? fromCorner * longEdge : side.length - fromCorner * longEdge;
    return samplePixel(pixels, offsetPoint(side.line, ahead, depth * longEdge));
  };

  const maxLength = (side.length / longEdge) * MAX_NOTCH_SHARE_OF_SIDE;
  let length = 0;
  while (length < maxLength && !areAlike(read(length, NOTCH_DEPTH), paper)) length += NOTCH_STEP;
  if (length < MIN_NOTCH_LENGTH || length >= maxLength) return false;

  const gap = read(length - 2 * NOTCH_STEP, NOTCH_DEPTH);
  const showsDesk = PAST_NOTCH.some(past => areAlike(gap, read(length + past, -NOTCH_DEPTH)));
  return showsDesk && areAlike(read(length + NOTCH_STEP, EDGE_DEPTH), paper);
}

/** Whether there is more paper just outside a stretch of the side. */
function hasOverhang(side: SampledSide) {
  const { paper, areAlike } = readColours(side.samples);
  let run = 0;
  for (const { inside, outside } of side.samples) {
    run = areAlike(outside, paper) && areAlike(inside, paper) ? run + 1 : 0;
    if (run === MIN_OVERHANG_SAMPLES) return true;
  }
  return false;
}

/**
 * Whether another sheet lies askew under or over this one, so that the outline may have sides of
 * both. One overhang alone is as likely to be a card or a saucer.
 */
export const spansTwoSheets = (sides: SampledSide[], pixels: Pixels) =>
  sides.some(side => hasNotch(side, 'first', pixels) || hasNotch(side, 'last', pixels)) ||
  sides.filter(hasOverhang).length >= 2;
