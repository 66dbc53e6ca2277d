import { isInBox, measureBounds } from '../../../../../../common/geometry';
import { measureExtent, type Sketch } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { getBottomCentre, measureFit, ORIGIN } from '../../geometry/measure';
import { placeSketch } from '../../geometry/transform';
import { scaleToStandBeside } from '../item/itemSize';
import { loadPiece } from '../pieces';
import type { ActionRecipe, ItemPosition, Position } from '../recipes';
import { addAtPosition, addPieces, type PieceContext } from './positions';

/** A lifted bus sinks this far onto its lifter, whose head comes between its wheels. */
const LIFTED_SINKS_BY = 60;

type Addition = { piece: Sketch; position: Position };

/** Adds an action's pieces, and the item that it is done to. Nothing if one of them has no place. */
export function addActionPieces(
  figure: Subject,
  recipe: ActionRecipe,
  context: PieceContext,
  item?: Subject,
) {
  let shown: Subject | undefined = figure;
  for (const { piece, position } of listAdditions(recipe, context, item)) {
    shown = shown && addAtPosition(shown, piece, position, context);
  }
  return shown;
}

/** A juggler has three of its item, and a painter one. */
export function countItemCopies({ item, pieces }: ActionRecipe) {
  const position = item && 'inside' in item ? pieces?.[item.inside] : item;
  return position?.around?.length ?? 1;
}

function listAdditions(recipe: ActionRecipe, context: PieceContext, item?: Subject): Addition[] {
  const usual = Object.entries(recipe.pieces ?? {}).map(([file, position]) => ({
    file,
    position,
    piece: loadPiece(file, context.level),
  }));
  const place = recipe.item;
  if (!item || !place) return usual;
  if ('inside' in place) {
    return usual.map(one =>
      one.file === place.inside ? { ...one, piece: putInPerch(item, one.piece) } : one,
    );
  }
  const kept = usual.filter(({ file }) => !place.insteadOf.includes(file));
  return [...kept, { piece: standOnOrigin(item, place, context), position: place }];
}

/** Whatever was in the perch, such as the picture on an easel, gives way to the item. */
function putInPerch(item: Subject, piece: Sketch): Sketch {
  const room = piece.anchors.perch ? measureBounds(piece.anchors.perch) : measureExtent(piece);
  const extent = measureExtent(item);
  const scale = measureFit(extent, room);
  const placed = placeSketch(item, getBottomCentre(extent), getBottomCentre(room), scale);
  const shapes = piece.shapes.filter(shape => !shape.points.every(point => isInBox(point, room)));
  const steps = piece.steps.filter(step => shapes.some(shape => shape.step === step));
  return { shapes: [...shapes, ...placed.shapes], steps: [...steps, ...placed.steps], anchors: {} };
}

/** Makes the item a piece like any other, with any pieces of its own, such as soapy foam. */
function standOnOrigin(item: Subject, { at, pieces }: ItemPosition, { body, level }: PieceContext) {
  const sized = scaleToStandBeside(item, body);
  const base = at === 'lifted' ? { x: 0, y: LIFTED_SINKS_BY } : ORIGIN;
  const standing = placeSketch(sized, getBottomCentre(measureExtent(sized)), base);
  return addPieces(standing, pieces, { body: standing, level });
}
