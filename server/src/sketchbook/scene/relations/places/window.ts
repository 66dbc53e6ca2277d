import { chunk, maxBy } from 'es-toolkit';
import {
  distance,
  getCentre,
  getLongerSide,
  measureBounds,
  type Box,
} from '../../../../../../common/geometry';
import { measureExtent, type Anchor, type Shape } from '../../../format/sketch';
import { createRegion, densify } from '../../../strokes/regions';
import { removeTail } from '../../figure/outfit/mixing';
import { cropSketch, removeParts, removeShapes } from '../../geometry/crop';
import {
  createFilledRegion,
  findShapesAround,
  getBottom,
  getBottomCentre,
  getMidpoint,
  getRight,
  listShapes,
  measureFit,
} from '../../geometry/measure';
import { placeSketch } from '../../geometry/transform';
import { findPartShapes, hasPart, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { joinInside, LEAST_SCALE } from './guests';

/** A head fills this share of its pane. In a crowd, ears and hair may overlap. */
const FILLED_SHARE = { byOne: 0.9, byCrowd: 1.12 };
/** As much of the body shows as this share of the head's height. */
const SHARE_UNDER_HEAD = { usual: 0.18, waving: 0.55 };

/** How finely an opening is measured. */
const SAMPLE_GAP = 4;

type Pane = { passenger: SceneFigure; box: Box; bust: Box; scale: number };

/** The host with its passengers' heads and shoulders seen through a window or a doorway. */
export function putInWindow(passengers: SceneFigure[], host: SceneFigure, across: Anchor) {
  const opening = findShapesAround(getMidpoint(across), host.shapes).findLast(
    shape => measureBounds(shape.points).width >= distance(...across),
  );
  if (!opening) return undefined;
  const cleared = clearOpening(host, opening);
  const depth = host.shapes.indexOf(opening);
  const room = measureOpening(opening, across, cleared.shapes.slice(depth + 1));

  // In a crowd, a raised arm would cover a neighbour's face.
  const unwanted = passengers.length > 2 ? ['arms', 'hands'] : [];
  const tucked = passengers.map(passenger => removeParts(removeTail(passenger), unwanted));
  const rowCounts = passengers.length > 2 ? [1, 2] : [1];
  const seatings = rowCounts.map(rowCount => shareOutPanes(tucked, room, rowCount));
  const measureSmallest = (panes: Pane[]) => Math.min(...panes.map(pane => pane.scale));
  const panes = maxBy(seatings, measureSmallest) ?? [];
  if (measureSmallest(panes) < LEAST_SCALE) return undefined;
  const aboard = panes.map(({ passenger, box, bust, scale }) => {
    const placed = placeSketch(passenger, getBottomCentre(bust), getBottomCentre(box), scale);
    return cropSketch(placed, opening.points);
  });

  // The frame's line is drawn over the passengers, whose cut edges would nibble at it.
  const { step } = cleared.shapes[depth];
  const glass: Shape = { ...opening, step, width: 0, shade: undefined };
  const outline: Shape = { ...glass, width: opening.width, fill: 'none', colour: undefined };
  const shapes = cleared.shapes.toSpliced(depth, 1, glass, ...listShapes(aboard), outline);
  return joinInside(cleared, aboard, shapes);
}

/** Gives each passenger its part of the window, from the back row to the front. */
function shareOutPanes(passengers: SceneFigure[], room: Box, rowCount: number): Pane[] {
  const columnCount = Math.ceil(passengers.length / rowCount);
  const rows = chunk(passengers, columnCount).reverse();
  const [width, height] = [room.width / columnCount, room.height / rows.length];
  const filledShare = passengers.length > 1 ? FILLED_SHARE.byCrowd : FILLED_SHARE.byOne;
  return rows.flatMap((row, rowIndex) =>
    row.map((passenger, column) => {
      const x = getCentre(room).x + (column - row.length / 2) * width;
      const box = { x, y: room.y + rowIndex * height, width, height };
      const bust = measureBust(passenger);
      return { passenger, box, bust, scale: measureFit(bust, box) * filledShare };
    }),
  );
}

/** The room in an opening: as wide as its anchor, and as high as no wheel or hull hides it. */
function measureOpening(opening: Shape, across: Anchor, inFront: Shape[]): Box {
  const [isInOpening, isHidden] = [createRegion(opening.points), createFilledRegion(inFront)];
  const [{ x }, frame] = [getMidpoint(across), measureBounds(opening.points)];
  const upright = densify(
    [
      { x, y: frame.y },
      { x, y: getBottom(frame) },
    ],
    SAMPLE_GAP,
  );
  return measureBounds([
    ...across,
    ...upright.filter(point => isInOpening(point) && !isHidden(point)),
  ]);
}

/** Removes what is drawn on the glass, such as bars and glints. */
function clearOpening(host: SceneFigure, opening: Shape) {
  const isInOpening = createRegion(opening.points);
  const size = getLongerSide(measureBounds(opening.points));
  const onGlass = host.shapes.slice(host.shapes.indexOf(opening) + 1).filter(shape => {
    const box = measureBounds(shape.points);
    return getLongerSide(box) <= size + shape.width && isInOpening(getCentre(box));
  });
  return removeShapes(host, shape => onGlass.includes(shape));
}

/** The head with its ears and hat. A thing, or a creature that is all body, counts whole. */
function measureHeadWithHat(figure: SceneFigure): Box {
  const own = { ...figure, shapes: figure.shapes.filter(shape => shape.subject === figure.id) };
  const whole = measureExtent(own);
  if (!hasPart(own, PART_GROUPS.eyes)) return whole;
  const head = measureExtent({ shapes: findPartShapes(own, PART_GROUPS.head) });
  if (findPartShapes(own, ['head', 'face']).length > 0) return head;
  const crown = figure.anchors.hat ?? [];
  return measureBounds([head, { x: head.x + head.width, y: getBottom(head) }, ...crown]);
}

/** The head and shoulders, or for one who waves, the head and the whole raised arm. */
function measureBust(figure: SceneFigure): Box {
  const head = measureHeadWithHat(figure);
  const findCorner = (share: number) => ({
    x: getRight(head),
    y: Math.min(getBottom(head) + head.height * share, getBottom(measureExtent(figure))),
  });
  const hand = figure.anchors.hand ?? [];
  const shoulder = findCorner(SHARE_UNDER_HEAD.usual);
  const isWaving = hasPart(figure, ['movementLines']) && hand.every(({ y }) => y < shoulder.y);
  return measureBounds(
    isWaving ? [head, findCorner(SHARE_UNDER_HEAD.waving), ...hand] : [head, shoulder],
  );
}
