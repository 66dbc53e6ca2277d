import { range } from 'es-toolkit';
import { getCentre, type Point } from '../../../../../common/geometry';
import { reachesLevel, type Level } from '../../../../../common/levels';
import { measureExtent, type Shape, type Sketch } from '../../format/sketch';
import { openSketchFolder } from '../../library/sketchFolder';
import type { Subject } from '../../library/subjects';
import { ORIGIN } from '../geometry/measure';
import { isTouching, traceSilhouette } from '../geometry/silhouette';
import {
  placeSketch,
  rotateSketch,
  shiftShapes,
  stretchSketch,
  toRadians,
} from '../geometry/transform';

/** Directions on the page, in degrees clockwise from the right. Figures face left. */
export const TOWARDS = {
  behind: 0,
  behindAndDown: 25,
  below: 90,
  aheadAndDown: 155,
  ahead: 180,
  aheadAndUp: -145,
  above: -90,
  behindAndUp: -40,
};

/** A mark is tried this much further out each time, until it is clear of any figure. */
const SEARCH = { spacing: 20, reach: 1600 };

export const pieces = openSketchFolder('pieces');

/** The shapes that a level draws, so that nothing unseen is measured. */
export const keepLevel = <S extends Sketch>(sketch: S, level: Level): S => ({
  ...sketch,
  shapes: sketch.shapes.filter(shape => reachesLevel(level, shape.level ?? 'toddler')),
});

export const loadPiece = (file: string, level: Level): Sketch =>
  keepLevel(pieces.open(file, level), level);

type Placement = { at: Point; scaleX: number; scaleY: number; radians: number };

/** A piece is drawn about the origin, which goes to `at`. Its lines keep their width. */
export function placePiece(piece: Sketch, { at, scaleX, scaleY, radians }: Placement): Shape[] {
  const moved = placeSketch(stretchSketch(piece, scaleX, scaleY), ORIGIN, at);
  return rotateSketch(moved, at, radians).shapes;
}

/** Marks what was added from accessories and pieces as belonging to the figure's subject. */
export const claimShapes = (figure: Subject): Subject => ({
  ...figure,
  shapes: figure.shapes.map(shape => (shape.subject ? shape : { ...shape, subject: figure.id })),
});

/** Puts shapes over a figure, and teaches them after it. */
export function addInFront(figure: Subject, { shapes, steps }: Omit<Sketch, 'anchors'>): Subject {
  return { ...figure, shapes: [...figure.shapes, ...shapes], steps: [...figure.steps, ...steps] };
}

/** Puts shapes behind a figure. They are still taught after it, so that they stop at its outline. */
export function addBehind(figure: Subject, { shapes, steps }: Omit<Sketch, 'anchors'>): Subject {
  return { ...figure, shapes: [...shapes, ...figure.shapes], steps: [...figure.steps, ...steps] };
}

/** Adds a mark in the nearest free spot that lies in one of the directions from a point. */
export function addBeside(figure: Subject, mark: Sketch, from: Point, directions: number[]) {
  const centred = placeSketch(mark, getCentre(measureExtent(mark)), from);
  return addInFront(figure, moveClear(centred, figure, directions));
}

/** Slides a piece off a figure, in whichever of the directions gets it clear soonest. */
export function moveClear(piece: Sketch, figure: Sketch, directions: number[]): Sketch {
  const [moving, still] = [piece, figure].map(({ shapes }) => traceSilhouette(shapes));
  const shifts = range(0, SEARCH.reach, SEARCH.spacing).flatMap(reach =>
    directions
      .map(toRadians)
      .map(radians => ({ x: Math.cos(radians) * reach, y: Math.sin(radians) * reach })),
  );
  const free = shifts.find(shift => !isTouching(moving, still, shift));
  return { ...piece, shapes: shiftShapes(piece.shapes, free ?? shifts[shifts.length - 1]) };
}
