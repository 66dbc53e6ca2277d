import { isEqual, omit } from 'es-toolkit';
import { isInBox, measureBounds } from '../../../../../common/geometry';
import type { Level } from '../../../../../common/levels';
import { parseFacts } from '../../format/facts';
import { measureExtent, type Anchor, type Sketch } from '../../format/sketch';
import type { Setting } from '../../library/props';
import { loadSubject, subjects, type Subject } from '../../library/subjects';
import { keepShapes } from '../geometry/crop';
import { getBottomCentre, measureFit, ORIGIN } from '../geometry/measure';
import { placeSketch } from '../geometry/transform';
import type { Figure } from '../idea';
import { hasPart } from '../parts';
import { readTraits } from '../traits';
import { BODY_CHANGES, lean } from './bodyChanges';
import { hasHands } from './hands';
import { scaleToHold, scaleToStandBeside } from './itemSize';
import { loadPiece, pieces } from './pieces';
import { addAtPosition, addPieces, type Stage } from './positions';
import { getRecipe, type Position, type Recipe } from './recipes';
import { putInAir, putInWater } from './travel';

/** What is left to do of an action's recipe. `isPosed` if the drawing has the right body already. */
export type ActionPlan = Recipe & { isPosed: boolean };

/** Fits the recipe to a drawing, and leaves out of it whatever the drawing shows by itself. */
export function planAction(drawing: Subject, { action }: Figure, variant?: string): ActionPlan {
  const usual = getRecipe(action);
  const recipe = hasHands(drawing) ? { ...usual, ...usual.withHands } : usual;
  const shown: string[] = variant ? [variant] : readTraits(drawing.id).doing;
  const shows = (poses: string[]) => poses.some(pose => shown.includes(pose));

  const posed = { ...recipe, body: undefined, lean: undefined, isPosed: true };
  if (action && shows([action])) {
    const lacking = Object.entries(recipe.pieces ?? {}).filter(
      ([file]) => !drawsPiece(drawing, file, variant),
    );
    return { ...posed, face: undefined, mouth: undefined, pieces: Object.fromEntries(lacking) };
  }
  if (shows(recipe.sameAs)) return posed;
  return { ...recipe, body: shows(recipe.startsFrom) ? undefined : recipe.body, isPosed: false };
}

/** A monkey that hangs has its own branch. Its usual parts do not count: its `stripes` are no mat's. */
function drawsPiece(drawing: Subject, file: string, variant?: string) {
  const [{ name: mainPart }] = parseFacts(pieces.open(file).attributes['data-facts']);
  const isUsualPart = variant !== undefined && hasPart(loadSubject(drawing.id), [mainPart]);
  return hasPart(drawing, [mainPart]) && !isUsualPart;
}

/** Bends the figure as its action needs. Nothing if its drawing cannot show the action. */
export function changeBody(figure: Subject, { only, needs, isPosed, body = 'still' }: ActionPlan) {
  const isAllowed =
    !only || only.includes(figure.id) || only.includes(subjects.getGroup(figure.id));
  const lacksPose = needs === 'pose' && !isPosed;
  return isAllowed && !lacksPose && figure.lives !== 'alone'
    ? BODY_CHANGES[body](figure)
    : undefined;
}

/** Leans the figure, or puts it in the air or the water. Nothing if it cannot be there. */
export function moveFigure(figure: Subject, plan: ActionPlan, level: Level, setting?: Setting) {
  if (plan.through === 'air') return putInAir(figure, plan.isPosed, level);
  if (plan.through === 'water') return putInWater(figure, level, setting);
  return plan.lean ? lean(figure, plan.lean) : figure;
}

/** Adds the action's pieces, and what it is done to. Nothing if one of them has no place. */
export function addActionPieces(figure: Subject, plan: ActionPlan, stage: Stage, item?: Subject) {
  let shown: Subject | undefined = figure;
  for (const { piece, position } of listAdditions(plan, stage, item)) {
    shown = shown && addAtPosition(shown, piece, position, stage);
  }
  return shown;
}

type Addition = { piece: Sketch; position: Position };

/** An item takes the place of the piece at its position, or goes in that piece's `perch`. */
function listAdditions(plan: ActionPlan, stage: Stage, item?: Subject): Addition[] {
  const additions = Object.entries(plan.pieces ?? {}).map(([file, position]) => ({
    piece: loadPiece(file, stage.level),
    position,
  }));
  if (!item || !plan.item) return additions;

  const position = omit(plan.item, ['pieces']);
  const usual = additions.find(addition => isEqual(addition.position, position));
  const piece = usual?.piece.anchors.perch
    ? fillPerch(usual.piece, usual.piece.anchors.perch, item)
    : prepareItem(item, plan.item, stage);
  return [...additions.filter(addition => addition !== usual), { piece, position }];
}

/** The picture on an easel gives way to the thing that is painted. */
function fillPerch(piece: Sketch, perch: Anchor, item: Subject): Sketch {
  const [room, extent] = [measureBounds(perch), measureExtent(item)];
  const scale = measureFit(extent, room);
  const placed = placeSketch(item, getBottomCentre(extent), getBottomCentre(room), scale);
  const { shapes, steps } = keepShapes(
    piece,
    piece.shapes.filter(shape => !shape.points.every(point => isInBox(point, room))),
  );
  return { shapes: [...shapes, ...placed.shapes], steps: [...steps, ...placed.steps], anchors: {} };
}

/** Sizes the item, stands it on the origin and gives it its own pieces, such as soapy foam. */
function prepareItem(item: Subject, wanted: NonNullable<Recipe['item']>, { body, level }: Stage) {
  const sized = wanted.at === 'held' ? scaleToHold(item, body) : scaleToStandBeside(item, body);
  const standing = placeSketch(sized, getBottomCentre(measureExtent(sized)), ORIGIN);
  return addPieces(standing, wanted.pieces, { body: standing, level });
}
