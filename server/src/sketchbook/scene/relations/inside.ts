import {
  clamp,
  distance,
  getCentre,
  measureBounds,
  type Box,
} from '../../../../../common/geometry';
import { measureExtent, type Anchor, type Shape } from '../../format/sketch';
import { createRegion } from '../../strokes/regions';
import { removeTail } from '../figure/mixing';
import { createAreaAbove, cropSketch, keepShapes } from '../geometry/crop';
import {
  findShapesAround,
  getBottom,
  getBottomCentre,
  getLongerSide,
  getMidpoint,
  listShapes,
  measureFit,
  measureGroup,
  ORIGIN,
} from '../geometry/measure';
import { placeSketch } from '../geometry/transform';
import { findPartShapes, hasPart, PART_GROUPS } from '../parts';
import type { SceneFigure } from '../sceneFigure';
import { chooseGuestScale, lineUp } from './lineUp';

/** At a smaller scale, a passenger's face is too small to draw. */
const LEAST_SCALE = 0.22;
/** Passengers may be this many times as wide as a rim, since their arms hang over it. */
const MOST_OVERHANG = 1.25;
/** One passenger is never shrunk below this scale to fit a narrow rim. */
const SCALE_THAT_ALWAYS_FITS = 0.36;
/** This share of what is below a passenger's face shows above the rim. */
const SHARE_ABOVE_RIM = 0.45;
/** The near wall is the shape that lies this far under the rim. Passengers end there, unseen. */
const WALL_DEPTH = 40;
/** Heads fill this share of a window, and this share of their height in shoulders shows too. */
const WINDOW = { filledShare: 0.9, shoulderShare: 0.18 };

/** The host with passengers behind its near wall, as in a boat or a cup. */
export function putBehindRim(passengers: SceneFigure[], host: SceneFigure, rim: Anchor) {
  const middle = getMidpoint(rim);
  const wall = findShapesAround({ ...middle, y: middle.y + WALL_DEPTH }, host.shapes).at(-1);
  const scales = passengers.map(passenger => chooseGuestScale(passenger, host));
  // The tip of a land animal's tail would poke up by itself, and look like a mistake.
  const tucked = passengers.map(one => (one.lives === 'land' ? removeTail(one) : one));
  const row = lineUp(
    tucked.map((one, index) => placeSketch(one, findChest(one), ORIGIN, scales[index])),
  );
  const toFit = (distance(...rim) * MOST_OVERHANG) / measureGroup(row).width;
  const share = clamp(toFit, row.length === 1 ? SCALE_THAT_ALWAYS_FITS / scales[0] : 0, 1);
  if (!wall || Math.min(...scales) * share < LEAST_SCALE) return undefined;

  const [left, right] = rim.map(({ x, y }) => ({ x, y: y + WALL_DEPTH }));
  const aboard = row.map(one =>
    cropSketch(placeSketch(one, ORIGIN, middle, share), createAreaAbove(left, right)),
  );
  // Portholes are on the wall and stay in front. A sail rises above it, so it goes behind.
  const wallTop = measureBounds(wall.points).y;
  const onWall = host.shapes
    .slice(host.shapes.indexOf(wall) + 1)
    .filter(shape => measureBounds(shape.points).y >= wallTop);
  const farSide = host.shapes.filter(shape => shape !== wall && !onWall.includes(shape));
  const solidWall: Shape = { ...wall, fill: 'white' };
  return joinInside(host, aboard, [...farSide, ...listShapes(aboard), solidWall, ...onWall]);
}

/** The host with its passengers' heads and shoulders seen through a window or a doorway. */
export function putInWindow(passengers: SceneFigure[], host: SceneFigure, across: Anchor) {
  const opening = findShapesAround(getMidpoint(across), host.shapes).findLast(
    shape => measureBounds(shape.points).width >= distance(...across),
  );
  if (!opening) return undefined;
  const frame = measureBounds(opening.points);
  const room = { ...frame, x: across[0].x, width: across[1].x - across[0].x };

  const paneWidth = room.width / passengers.length;
  const panes = passengers.map((passenger, index) => {
    const pane = { ...room, x: room.x + index * paneWidth, width: paneWidth };
    const bust = measureBust(passenger);
    return { passenger, pane, bust, scale: measureFit(bust, pane) * WINDOW.filledShare };
  });
  if (panes.some(({ scale }) => scale < LEAST_SCALE)) return undefined;
  const aboard = panes.map(({ passenger, pane, bust, scale }) => {
    const placed = placeSketch(passenger, getBottomCentre(bust), getBottomCentre(pane), scale);
    return cropSketch(placed, opening.points);
  });

  const cleared = clearOpening(host, opening);
  const depth = host.shapes.indexOf(opening) + 1;
  // The frame's line is drawn over the passengers, whose cut edges would nibble at it.
  const { step } = cleared.shapes[depth - 1];
  const glass: Shape = { ...opening, step, width: 0, shade: undefined };
  const outline: Shape = { ...glass, width: opening.width, fill: 'none', colour: undefined };
  const shapes = cleared.shapes.toSpliced(depth - 1, 1, glass, ...listShapes(aboard), outline);
  return joinInside(cleared, aboard, shapes);
}

/** Removes what is drawn on the glass, such as bars and glints. */
function clearOpening(host: SceneFigure, opening: Shape) {
  const isInOpening = createRegion(opening.points);
  const size = getLongerSide(measureBounds(opening.points));
  const onGlass = host.shapes.slice(host.shapes.indexOf(opening) + 1).filter(shape => {
    const box = measureBounds(shape.points);
    return getLongerSide(box) <= size + shape.width && isInOpening(getCentre(box));
  });
  return keepShapes(
    host,
    host.shapes.filter(shape => !onGlass.includes(shape)),
  );
}

/** The host hides part of its passengers, so it is taught first. */
const joinInside = (host: SceneFigure, aboard: SceneFigure[], shapes: Shape[]): SceneFigure => ({
  ...host,
  shapes,
  steps: [host, ...aboard].flatMap(figure => figure.steps),
});

/** The head with its ears and hat. A thing, or a creature that is all body, counts whole. */
function measureHead(figure: SceneFigure): Box {
  const own = { ...figure, shapes: figure.shapes.filter(shape => shape.subject === figure.id) };
  const whole = measureExtent(own);
  if (!hasPart(own, PART_GROUPS.eyes)) return whole;
  const head = measureExtent({ shapes: findPartShapes(own, PART_GROUPS.head) });
  if (findPartShapes(own, ['head', 'face']).length > 0) return head;
  const crown = figure.anchors.hat ?? [];
  return measureBounds([head, { x: head.x + head.width, y: getBottom(head) }, ...crown]);
}

function measureBust(figure: SceneFigure): Box {
  const head = measureHead(figure);
  const withShoulders = head.height * (1 + WINDOW.shoulderShare);
  return { ...head, height: Math.min(withShoulders, getBottom(measureExtent(figure)) - head.y) };
}

/** The point of a passenger that comes level with the rim. */
function findChest(figure: SceneFigure) {
  const extent = measureExtent(figure);
  const features = findPartShapes(figure, PART_GROUPS.features).flatMap(shape => shape.points);
  const chin = features.length > 0 ? getBottom(measureBounds(features)) : getCentre(extent).y;
  return { x: getCentre(extent).x, y: chin + (getBottom(extent) - chin) * SHARE_ABOVE_RIM };
}
