import { partition } from 'es-toolkit';
import type { Level } from '../../../../../common/levels';
import type { AnchorName } from '../../format/sketch';
import { loadAccessory, type Setting } from '../../library/props';
import { loadSubject, type Subject } from '../../library/subjects';
import { keepShapes } from '../geometry/crop';
import type { Action, Figure, FigureSize } from '../idea';
import { isPartOf, numberFigure } from '../parts';
import type { SceneFigure } from '../sceneFigure';
import { readTraits } from '../traits';
import { addAccessories, listWearable } from './accessories';
import { drawAction } from './actions';
import { enlargeHead } from './baby';
import { applyColours, isColourShown } from './colours';
import { addMoodMark, redrawFace } from './expression';
import { findFace } from './findFace';
import { addItem } from './items';
import { keepLevel } from './pieces';
import { POSES } from './variants';

const SIZE_FACTORS: Record<FigureSize, number> = { big: 1.4, little: 0.62, baby: 0.52 };

const WORN_BY_A_FACE: AnchorName[] = ['eyes', 'neck'];
const MOVEMENTS: Action[] = ['run', 'jump', 'fly', 'swim'];

const isMovement = (action?: Action) => action !== undefined && MOVEMENTS.includes(action);

export type FigureOptions = {
  level: Level;
  variant?: string;
  setting?: Setting;
  /** The figure number of what it holds, which is taught as a drawing of its own. */
  itemNumber: number;
};

/** Draws one figure with its twists. `drawn` has only those that the drawing really shows. */
export function buildFigure(
  asked: Figure,
  { level, variant, setting, itemNumber }: FigureOptions,
): { figure: SceneFigure; drawn: Figure } {
  const { action, item, mood, size, colours = [] } = asked;
  const [detailColours, ownColours] = partition(colours, ({ detail }) => detail !== undefined);
  const drawing = keepLevel(loadSubject(asked.subject, level, variant), level);
  const plain = applyColours(removeSpareParts(drawing, asked), ownColours);
  const accessories = listWearable(plain, asked.accessories);
  const body = size === 'baby' ? enlargeHead(plain) : plain;
  const worn = needsFace(asked) ? listWearable(plain, ['face', ...accessories]) : accessories;
  let figure = addAccessories(body, worn, level);

  const face = findFace(figure);
  const redrawn = face && redrawFace(figure, face, asked, level);
  figure = redrawn?.figure ?? figure;

  const held = item && numberFigure(keepLevel(loadSubject(item.subject, level), level), itemNumber);
  const holding = face && held && addItem(figure, held, item.use, { face, level });
  figure = holding ?? figure;

  figure = applyColours(figure, detailColours);

  const isPosed = isActionPosed(asked, variant);
  const acting = action && drawAction(figure, action, { face, level, setting, isPosed });
  figure = acting ?? figure;

  if (face && mood) figure = addMoodMark(figure, face, mood, level);
  return {
    figure: {
      ...claimShapes(figure),
      sizeFactor: size ? SIZE_FACTORS[size] : 1,
      keepsPose: variant === 'sleep' || action === 'jump' || action === 'dance',
    },
    drawn: {
      ...asked,
      accessories,
      mood: face && mood,
      eyeCount: redrawn?.eyeCount,
      colours: asked.colours?.filter(colour => isColourShown(figure, colour, level)),
      item: holding && item,
      action: acting && action,
    },
  };
}

/** A parrot takes no branch aboard a ship, and Grandma puts down her cup to hold a cake. */
function removeSpareParts(
  figure: Subject,
  { relation, action, accessories, item }: Figure,
): Subject {
  const { surroundings, holding } = readTraits(figure.id);
  const isElsewhere = relation || isMovement(action) || accessories.includes('mermaidTail');
  const needsHand = item || action === 'read';
  const spare = [...(isElsewhere ? surroundings : []), ...(needsHand ? holding : [])];
  if (spare.length === 0) return figure;
  return keepShapes(
    figure,
    figure.shapes.filter(shape => !isPartOf(shape, spare)),
  );
}

/** A pizza can only be happy, sing, eat or wear glasses once it has a face. */
function needsFace({ mood, eyeCount, item, action, accessories }: Figure) {
  if (accessories.some(id => WORN_BY_A_FACE.includes(loadAccessory(id).wornOn))) return true;
  const isOnlyMoving = !action || isMovement(action);
  return mood !== undefined || eyeCount !== undefined || item?.use === 'eat' || !isOnlyMoving;
}

function isActionPosed({ subject, action }: Figure, variant?: string) {
  if (!action) return false;
  return variant ? POSES[action].includes(variant) : readTraits(subject).doing.includes(action);
}

/** Marks what was added from accessories and pieces as belonging to the figure's subject. */
const claimShapes = (figure: Subject): Subject => ({
  ...figure,
  shapes: figure.shapes.map(shape => ({ ...shape, subject: shape.subject ?? figure.id })),
});
