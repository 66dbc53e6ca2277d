import { partition } from 'es-toolkit';
import { getCentre, measureBounds, type Point } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent, moveSketch, type Sketch } from '../../../format/sketch';
import { isInGroup } from '../../../library/subjectGroups';
import type { Subject } from '../../../library/subjects';
import { getBottom, ORIGIN } from '../../geometry/measure';
import { placeSketch, rotateSketch, stretchSketch, toRadians } from '../../geometry/transform';
import type { Mood } from '../../idea';
import { applyColours } from '../colours';
import type { Face } from '../face/findFace';
import { loadOnto } from '../item/carrying';
import { holdAgainstChest, holdOrSetDown } from '../item/holding';
import { addBehind, addInFront, loadPiece, moveClear, TOWARDS } from '../pieces';
import { getMoodRecipe, type Position } from '../recipes';
import { findBothHands, hasHands } from './hands';
import { LANDMARKS } from './landmarks';

/** A piece that is stretched to a figure is drawn for one of this width and height. */
const USUAL_FIGURE_SIZE = 800;
/** A piece that is stretched between the hands is drawn for a head that ends this far above them. */
const USUAL_HEAD_ROOM = 500;
/** Hands that are held out are at least this share of the figure's width apart. */
const HANDS_APART_SHARE = 0.65;
/** In a piece that reaches down to the ground, all that lies lower than this stands on it. */
const STANDING_FROM_Y = 300;
/** What comes out of a mouth that faces us leans down, to pass under the cheek. */
const BREATH_IN_DEGREES = { side: -4, front: -26 };

const FALLBACKS = { held: 'hand', lifted: 'top' } as const;

/** `body` is the figure before it was given any piece or item. Landmarks are found on it. */
export type PieceContext = { body: Subject; level: Level; view?: Face['view'] };

/** Adds each piece that the figure has a place for. */
export function addPieces(
  figure: Subject,
  positions: Record<string, Position> = {},
  context: PieceContext,
) {
  return Object.entries(positions).reduce(
    (shown, [file, position]) =>
      addAtPosition(shown, loadPiece(file, context.level), position, context) ?? shown,
    figure,
  );
}

/** The figure with a piece, whose origin goes to the position. Nothing if it has no such place. */
export function addAtPosition(
  figure: Subject,
  piece: Sketch,
  position: Position,
  context: PieceContext,
): Subject | undefined {
  const { at, isBehind } = position;
  if (at === 'held' && figure.anchors.hand) return holdOrSetDown(figure, piece);
  if (at === 'chest') return holdAgainstChest(figure, piece);
  if (at === 'lifted' && isInGroup('vehicles', figure.id)) return loadOnto(figure, piece);

  const landmark = at === 'held' || at === 'lifted' ? FALLBACKS[at] : at;
  const points = LANDMARKS[landmark](context.body);
  if (points.length === 0) return undefined;
  const add = isBehind ? addBehind : addInFront;
  let shown = figure;
  for (const point of points) {
    for (const { directions, isMirrored } of listCopies(position)) {
      const fitted = fitPiece(
        isMirrored ? stretchSketch(piece, -1, 1) : piece,
        point,
        position,
        context,
      );
      shown = add(shown, directions ? moveClear(fitted, shown, directions) : fitted);
    }
  }
  return shown;
}

/** A piece is drawn for the front of a figure, so its copies behind the figure are mirrored. */
function listCopies({ towards, around }: Position) {
  if (!around) return [{ directions: towards?.map(name => TOWARDS[name]), isMirrored: false }];
  return around.map(name => ({
    directions: [TOWARDS[name]],
    isMirrored: name.startsWith('behind'),
  }));
}

function fitPiece(piece: Sketch, point: Point, position: Position, { body, view }: PieceContext) {
  const tinted = position.isTinted ? applyColours(piece, [{ name: body.colours[0] }]) : piece;
  const isBreathedOut = position.at === 'breath' || position.at === 'spout';
  const degrees = isBreathedOut && view ? BREATH_IN_DEGREES[view] : 0;
  const turned = rotateSketch(tinted, ORIGIN, toRadians(degrees));

  const extent = measureExtent(body);
  const [wider, taller] = [extent.width / USUAL_FIGURE_SIZE, extent.height / USUAL_FIGURE_SIZE];
  const centred = { x: getCentre(extent).x, y: point.y };
  switch (position.stretch) {
    case undefined:
      return placeSketch(turned, ORIGIN, point);
    case 'width':
      return placeSketch(stretchSketch(turned, wider, 1), ORIGIN, centred);
    case 'figure':
      return placeSketch(stretchSketch(turned, wider, taller), ORIGIN, centred);
    case 'hands':
      return stretchBetweenHands(turned, body);
    case 'ground':
      return placeSketch(stretchDown(turned, getBottom(extent) - point.y), ORIGIN, point);
  }
}

/** Unless a figure holds its hands out on both sides, the piece spans its whole body. */
function stretchBetweenHands(piece: Sketch, body: Subject) {
  const extent = measureExtent(body);
  const [left, right] = hasHands(body) ? findBothHands(body) : [];
  const areApart = right && right.x - left.x > extent.width * HANDS_APART_SHARE;
  const span = areApart ? measureBounds([left, right]) : extent;
  const slope = areApart ? (right.y - left.y) / span.width : 0;
  const middle = getCentre(span);
  const headRoom = middle.y - extent.y;
  const scaled = stretchSketch(piece, span.width / USUAL_FIGURE_SIZE, headRoom / USUAL_HEAD_ROOM);
  return moveSketch(scaled, ({ x, y }) => ({ x: middle.x + x, y: middle.y + y + x * slope }));
}

/**
 * Moves the foot of a piece to `groundY`, so that the straight lines up to its top grow or shrink.
 * If they have no more to give, the top rises too.
 */
function stretchDown(piece: Sketch, groundY: number) {
  const heights = piece.shapes.flatMap(shape => shape.points.map(point => point.y));
  const [foot, top] = partition(heights, y => y > STANDING_FROM_Y);
  const footShift = groundY - Math.max(...foot);
  const topShift = Math.min(0, footShift + Math.min(...foot) - Math.max(...top));
  return moveSketch(piece, ({ x, y }) => ({
    x,
    y: y + (y > STANDING_FROM_Y ? footShift : topShift),
  }));
}

/** Adds what a cartoon puts round the head. A beak says little, so it may get more. */
export function addMoodPieces(
  figure: Subject,
  face: Face,
  mood: Mood | undefined,
  context: PieceContext,
) {
  const { pieces, piecesWithoutMouth = pieces } = getMoodRecipe(mood);
  return addPieces(figure, face.canRedrawMouth ? pieces : piecesWithoutMouth, context);
}
