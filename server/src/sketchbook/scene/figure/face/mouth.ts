import {
  clamp,
  distance,
  getDirection,
  interpolatePoint,
  type Point,
} from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import type { Anchor, Shape, Sketch } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { createRegion, type Region } from '../../../strokes/regions';
import { findShapesAround, getMidpoint } from '../../geometry/measure';
import { bendShape } from '../../geometry/transform';
import { hasPart, isPartOf, PART_GROUPS } from '../../parts';
import { loadPiece, pieces, placePiece } from '../pieces';
import type { Face } from './findFace';

/** The width at which mouths are drawn in their files. */
const PIECE_WIDTH = 100;
const FRONT_WIDTH = { least: 56, most: 190 };
/** A crocodile's long mouth opens no further than this many times the file's. */
const SIDE_DEPTH = { least: 0.6, most: 1.5 };
/** A mouth shrinks by these shares in turn until it stays above the chin. */
const SHRINKING = [1, 0.85, 0.7, 0.55, 0.4];
/** How much face stays in view under the mouth. */
const CHIN_HEIGHT = 9;
/** These may hang over the chin. */
const HANGING_PARTS = ['tongue', 'drops'];
/** Lips in profile lie on the head's outline, so only the mouth beyond this share is checked. */
const LIPS_SHARE = 0.3;

/** As shares of the jaws' length: how far their corner drops, and how far round it that is felt. */
const DROOP = { drop: 0.3, reach: 0.36 };

/** Jaws cannot be redrawn, so their smile is taken off by pulling their corner down. */
export function droopJaws(figure: Subject): Subject {
  const { jaws } = figure.anchors;
  if (!jaws || !hasPart(figure, PART_GROUPS.mouth)) return figure;
  const [length, corner] = [distance(...jaws), jaws[1]];
  const pullDown = (point: Point) => {
    const nearness = Math.exp(-((distance(corner, point) / (length * DROOP.reach)) ** 2));
    return { ...point, y: point.y + length * DROOP.drop * nearness };
  };
  const shapes = figure.shapes.map(shape =>
    shape.role === 'line' ? bendShape(shape, pullDown) : shape,
  );
  return { ...figure, shapes };
}

/** One of the mouths in `pieces/faces`, as large as the face has room for. */
export function drawMouth(
  figure: Subject,
  face: Face & { mouth: Anchor },
  name: string,
  level: Level,
): Shape[] {
  const file = `${name}.mouth.${face.view}`;
  const showsTeeth =
    hasPart(figure, ['teeth']) || pieces.open(file).attributes['data-teeth'] === 'always';
  const whole = loadPiece(file, level);
  const piece = {
    ...whole,
    shapes: whole.shapes.filter(shape => showsTeeth || shape.part !== 'teeth'),
  };

  const lipsX = face.view === 'side' ? interpolatePoint(...face.mouth, LIPS_SHARE).x : -Infinity;
  const isOnFace = createMuzzleRegion(figure, face.mouth);
  const isAboveChin: Region = ({ x, y }) => x < lipsX || isOnFace({ x, y: y + CHIN_HEIGHT });
  const sizes = SHRINKING.map(share => placeMouth(piece, face, share));
  const fits = (shape: Shape) => isPartOf(shape, HANGING_PARTS) || shape.points.every(isAboveChin);
  const fitting = sizes.find(shapes => shapes.every(fits));
  return fitting ?? sizes[sizes.length - 1];
}

function placeMouth(piece: Sketch, { view, tilt, mouth }: Face & { mouth: Anchor }, share: number) {
  const [at, width] = [getMidpoint(mouth), distance(...mouth)];
  if (view === 'front') {
    const scale = clamp(width, FRONT_WIDTH.least, FRONT_WIDTH.most) / PIECE_WIDTH;
    const [scaleX, scaleY] = [scale * Math.sqrt(share), scale * share];
    return placePiece(piece, { at, scaleX, scaleY, radians: tilt });
  }
  const scaleX = width / PIECE_WIDTH;
  const scaleY = clamp(scaleX, SIDE_DEPTH.least, SIDE_DEPTH.most) * share;
  return placePiece(piece, { at, scaleX, scaleY, radians: getDirection(...mouth) });
}

/** The inside of the shape that the mouth is drawn on: a head, a snout or a beard. */
function createMuzzleRegion(figure: Subject, mouth: Anchor): Region {
  const features = [...PART_GROUPS.features, ...PART_GROUPS.mouth, 'moustache'];
  const others = figure.shapes.filter(shape => !isPartOf(shape, features));
  const muzzle = findShapesAround(getMidpoint(mouth), others).at(-1);
  return muzzle ? createRegion(muzzle.points) : () => true;
}
