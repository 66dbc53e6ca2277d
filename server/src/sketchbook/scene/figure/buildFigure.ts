import type { Level } from '../../../../../common/levels';
import type { Setting } from '../../library/props';
import { loadSubject, type Subject } from '../../library/subjects';
import type { Figure, FigureSize } from '../idea';
import { numberFigure } from '../parts';
import type { SceneFigure } from '../sceneFigure';
import { readTraits } from '../traits';
import { addAccessories, listWearable } from './accessories';
import { drawAction } from './actions';
import { enlargeHead } from './baby';
import { addMoodMark, redrawFace } from './expression';
import { findFace } from './findFace';
import { addItem } from './items';
import { keepLevel } from './pieces';
import { POSES } from './variants';

const SIZE_FACTORS: Record<FigureSize, number> = { big: 1.4, little: 0.62, baby: 0.52 };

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
  const { action, item, mood, size } = asked;
  const plain = keepLevel(loadSubject(asked.subject, level, variant), level);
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
      item: holding && item,
      action: acting && action,
    },
  };
}

/** A pizza can only be happy, sing or eat once it has a face. */
function needsFace({ mood, eyeCount, item, action }: Figure) {
  const isOnlyMoving = !action || ['run', 'jump', 'fly', 'swim'].includes(action);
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
