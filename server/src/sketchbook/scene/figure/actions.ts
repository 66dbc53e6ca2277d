import { getCentre, interpolatePoint } from '../../../../../common/geometry';
import type { Level } from '../../../../../common/levels';
import { measureExtent } from '../../format/sketch';
import type { Setting } from '../../library/props';
import type { Subject } from '../../library/subjects';
import { createAreaAbove, cropSketch } from '../geometry/crop';
import { getBottom, measureFeet } from '../geometry/measure';
import { removeCastShadow, rotateSketch, toRadians } from '../geometry/transform';
import type { Action } from '../idea';
import { findPartShapes, hasPart, PART_GROUPS } from '../parts';
import { addAccessories, listWearable } from './accessories';
import { getFaceCentre, type Face } from './findFace';
import { holdAgainstChest, holdOrSetDown } from './holding';
import { addBeside, addInFront, loadPiece, placePiece, TOWARDS } from './pieces';
import { spreadLegs } from './stride';

/** Clockwise, so that a figure facing left lifts its front. */
const LEAN_IN_DEGREES = { run: -10, jump: 14, fly: 12, dance: -12 };
/** A swimmer is in the water from this share of its height down, unless its face is lower. */
const WATERLINE_SHARE = 0.68;
/** Room for the waves between a swimmer's face and where it is cut off. */
const FACE_ABOVE_WATER = 90;
/** The middle of the open mouth, from its line, and how flames lean to pass under the cheek. */
const FIRE = {
  side: { along: 0.4, down: 12, degrees: -4 },
  front: { along: 0.5, down: 26, degrees: -26 },
};

export type ActionContext = {
  face?: Face;
  level: Level;
  setting?: Setting;
  /** The drawing shows the action already, as a pose file does. */
  isPosed: boolean;
};

/** Each gives the figure doing the action, or nothing if that would not read from the picture. */
const ACTION_DRAWERS: Record<
  Action,
  (figure: Subject, context: ActionContext) => Subject | undefined
> = { run, jump, fly, swim, dance, sing, read, breatheFire };

export const drawAction = (figure: Subject, action: Action, context: ActionContext) =>
  figure.lives === 'alone' ? undefined : ACTION_DRAWERS[action](figure, context);

function run(figure: Subject, { face, isPosed, level }: ActionContext) {
  // Legs that stand still do not run, whatever lines are drawn behind them.
  const standsStill =
    face && figure.lives === 'land' && hasPart(figure, PART_GROUPS.legs) && !isPosed;
  const runner = standsStill ? lean(spreadLegs(figure), LEAN_IN_DEGREES.run) : figure;
  return addMark(runner, 'speedLines', TOWARDS.behind, level);
}

function jump(figure: Subject, { level }: ActionContext) {
  const leaping = lean(figure, LEAN_IN_DEGREES.jump);
  const feet = getCentre(measureFeet(figure));
  return addBeside(leaping, loadPiece('bounceLines', level), feet, [TOWARDS.below]);
}

function fly(figure: Subject, { isPosed, level }: ActionContext): Subject {
  const isAloft = figure.lives === 'air' || figure.lives === 'space';
  const wings = isAloft || hasPart(figure, ['cape']) ? [] : listWearable(figure, ['wings']);
  const winged = addAccessories(figure, wings, level);
  const flier = isAloft || isPosed ? removeCastShadow(winged) : lean(winged, LEAN_IN_DEGREES.fly);
  return { ...addMark(flier, 'speedLines', TOWARDS.behind, level), lives: 'air' };
}

function swim(figure: Subject, { face, level, setting }: ActionContext): Subject | undefined {
  if (figure.lives === 'water' || figure.lives === 'surface') return figure;
  if (!face || !setting || setting.floor === 'none') return undefined;
  const swimmer: Subject = { ...removeCastShadow(figure), lives: 'water', settings: [] };
  if (setting.floor === 'seabed') return addMark(swimmer, 'speedLines', TOWARDS.behind, level);

  const extent = measureExtent(swimmer);
  const features = findPartShapes(swimmer, PART_GROUPS.features).flatMap(shape => shape.points);
  const chin = Math.max(...features.map(point => point.y));
  const y = Math.max(extent.y + extent.height * WATERLINE_SHARE, chin + FACE_ABOVE_WATER);
  if (y >= getBottom(extent)) return swimmer;
  return cropSketch(swimmer, createAreaAbove({ x: 0, y }, { x: 1, y }));
}

function dance(figure: Subject, { face, isPosed, level }: ActionContext) {
  if (!face) return undefined;
  const dancer = isPosed ? figure : lean(figure, LEAN_IN_DEGREES.dance);
  const swaying = addMark(dancer, 'swayLines', TOWARDS.behind, level);
  return addNotes(swaying, face, level);
}

function sing(figure: Subject, { face, level }: ActionContext) {
  return face && addNotes(figure, face, level);
}

function read(figure: Subject, { face, level }: ActionContext) {
  const hold = hasPart(figure, ['arms']) ? holdOrSetDown : holdAgainstChest;
  return face && hold(figure, loadPiece('openBook', level));
}

function breatheFire(figure: Subject, { face, level }: ActionContext) {
  if (!face?.mouth) return undefined;
  const { along, down, degrees } = FIRE[face.view];
  const fire = loadPiece('fire', level);
  const { x, y } = interpolatePoint(...face.mouth, along);
  const at = { x, y: y + down };
  const shapes = placePiece(fire, { at, scaleX: 1, scaleY: 1, radians: toRadians(degrees) });
  return addInFront(figure, { ...fire, shapes });
}

export function addNotes(figure: Subject, face: Face, level: Level) {
  const directions = [TOWARDS.aheadAndUp, TOWARDS.behindAndUp];
  return addBeside(figure, loadPiece('notes', level), getFaceCentre(face), directions);
}

const addMark = (figure: Subject, piece: string, direction: number, level: Level) =>
  addBeside(figure, loadPiece(piece, level), getCentre(measureExtent(figure)), [direction]);

const lean = (figure: Subject, degrees: number) =>
  rotateSketch(removeCastShadow(figure), getCentre(measureExtent(figure)), toRadians(degrees));
