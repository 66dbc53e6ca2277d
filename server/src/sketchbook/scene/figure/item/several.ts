import { range } from 'es-toolkit';
import { measureExtent, type Anchor, type Sketch } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { getMidpoint, listShapes, ORIGIN } from '../../geometry/measure';
import { placeSketch, rotateSketch, scaleSketch, toRadians } from '../../geometry/transform';
import { carry, takesLoad } from './carrying';
import { findRaisedHand, setDownAhead } from './holding';

/** Each of several things is drawn at this share of the size of a single one. */
const SHARE_OF_ONE = 0.8;
/** A bunch fans out by this many degrees from one thing to the next. A hand holds this many. */
const BUNCH = { degrees: 38, most: 3 };
/** Where each thing in a pile lies, in widths across and heights up, from the bottom row. */
const PILE = [
  { x: 0, y: 0 },
  { x: -1, y: 0 },
  { x: -0.5, y: 0.8 },
  { x: -2, y: 0 },
  { x: -1.5, y: 0.8 },
];

export const MOST_ITEMS = PILE.length;

/** Balloons and flowers are held in a bunch, and a truck carries a pile. The rest lie on the ground. */
export function carrySeveral(figure: Subject, thing: Sketch, count: number): Subject {
  if (takesLoad(figure)) return carry(figure, createPile(thing, count));
  const { grip } = thing.anchors;
  const inHand = grip && findRaisedHand(figure) ? Math.min(count, BUNCH.most) : 1;
  const holding = carry(figure, grip ? createBunch(thing, grip, inHand) : thing);
  return addPileAhead(holding, thing, count - inHand);
}

export const addPileAhead = (figure: Subject, thing: Sketch, count: number) =>
  count > 0 ? setDownAhead(figure, createPile(thing, count)) : figure;

function createBunch(thing: Sketch, grip: Anchor, count: number) {
  const copies = range(count).map(index => {
    const degrees = (index - (count - 1) / 2) * BUNCH.degrees;
    return rotateSketch(thing, getMidpoint(grip), toRadians(degrees));
  });
  return { ...joinCopies(copies), anchors: { grip } };
}

function createPile(thing: Sketch, count: number) {
  const small = scaleSketch(thing, SHARE_OF_ONE);
  const { width, height } = measureExtent(small);
  const copies = PILE.slice(0, count)
    .toSorted((a, b) => b.y - a.y)
    .map(({ x, y }) => placeSketch(small, ORIGIN, { x: x * width, y: -y * height }));
  return joinCopies(copies);
}

/** The copies are taught together, step by step, so one copy's counts of its parts no longer hold. */
function joinCopies(copies: Sketch[]): Sketch {
  const shapes = listShapes(copies).map(shape => ({
    ...shape,
    facts: shape.facts && { ...shape.facts, count: undefined },
  }));
  return { shapes, steps: copies[0].steps, anchors: {} };
}
