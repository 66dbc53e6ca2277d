import { compact, omit, partition } from 'es-toolkit';
import type { Level } from '../../../../../common/levels';
import { parsePartKey } from '../../../../../common/parts';
import type { Setting } from '../../library/props';
import { isAmong, isCreature } from '../../library/subjectGroups';
import { loadSubject, type Subject } from '../../library/subjects';
import { removeParts } from '../geometry/crop';
import { removeCastShadow } from '../geometry/transform';
import type { Figure, FigureSize, Item } from '../idea';
import { numberFigure } from '../parts';
import type { SceneFigure } from '../sceneFigure';
import { readTraits } from '../traits';
import { addActionPieces, countItemCopies } from './action/actionPieces';
import {
  changeBody,
  chooseRecipe,
  fillsHand,
  moveFigure,
  planAction,
  type ActionPlan,
  type Rest,
} from './action/actions';
import { addMoodPieces } from './action/positions';
import { applyColours, isColourShown } from './colours';
import { canShowMood, redrawFace } from './face/expression';
import { findFace, type Face } from './face/findFace';
import { addItem } from './item/items';
import { MOST_ITEMS } from './item/several';
import { dressFigure } from './outfit/accessories';
import { claimShapes, keepLevel } from './pieces';
import { prepareBody } from './prepareBody';
import { getActionRecipe, getMoodRecipe, showsAboveWaist } from './recipes';
import { hasVariant } from './variants';

const SIZE_FACTORS: Record<FigureSize, number> = { big: 1.4, little: 0.62, baby: 0.52 };

export type FigureOptions = {
  level: Level;
  variant?: string;
  setting?: Setting;
  /** The figure number of what it holds, which is taught as a drawing of its own. */
  itemNumber: number;
  /** It does without a table or pond of its own: another figure has one, or it is in a boat. */
  sharesPieces?: boolean;
  /** What it has under it instead of the ground. */
  restsOn?: Rest;
};

type BuiltFigure = { figure: SceneFigure; drawn: Figure };

/** Draws one figure with its twists. `drawn` has only those that the drawing really shows. */
export function buildFigure(asked: Figure, options: FigureOptions): BuiltFigure {
  const { level, variant } = options;
  const { action, mood, item, size, colours = [] } = asked;
  const buildWithout = (twist: 'action' | 'mood' | 'item') =>
    buildFigure(omit(asked, [twist]), options);
  const { onlyItems } = getActionRecipe(action);
  if (item && onlyItems && !isAmong(onlyItems, item.subject)) return buildWithout('item');

  const [detailColours, ownColours] = partition(colours, ({ detail }) => detail !== undefined);
  const drawing = keepLevel(loadSubject(asked.subject, level, variant), level);
  const plain = prepareBody(applyColours(drawing, ownColours), asked, level);
  const plan = planAction(plain, asked, options);
  const body = action ? changeBody(plain, plan) : plain;
  if (!body) return buildWithout('action');

  const outfit = compact([...asked.accessories, plan.accessory, getMoodRecipe(mood).accessory]);
  const { figure: dressed, worn } = dressFigure(body, outfit, level);
  if (plan.accessory && !worn.includes(plan.accessory)) return buildWithout('action');

  const face = findFace(dressed);
  if (mood && !canShowMood(face, mood)) return buildWithout('mood');
  if (plan.needs === 'mouth' && !face?.canRedrawMouth) return buildWithout('action');
  const redrawn = face && redrawFace(dressed, face, asked, plan, level);
  const acting = act(redrawn?.figure ?? dressed, asked, plan, { ...options, face });
  if (!acting) return buildWithout('action');

  const figure = applyColours(acting.figure, detailColours);
  return {
    figure: {
      ...claimShapes(figure),
      variant,
      sizeFactor: size ? SIZE_FACTORS[size] : 1,
      isIdle: !action && !item,
      keepsPose: variant === 'sleep' || !showsAboveWaist(chooseRecipe(plain, action)),
    },
    drawn: {
      ...asked,
      accessories: worn.filter(id => asked.accessories.includes(id)),
      eyeCount: redrawn?.eyeCount,
      colours: asked.colours?.filter(colour => isColourShown(figure, colour, level)),
      item: acting.item,
    },
  };
}

/** Gives the figure its item, and the pieces of its action and mood. Nothing if the action fails. */
function act(
  figure: Subject,
  asked: Figure,
  plan: ActionPlan,
  { level, setting, itemNumber, face }: FigureOptions & { face?: Face },
) {
  const isForAction = plan.item !== undefined && asked.item?.use !== 'eat';
  const mostItems = isForAction ? countItemCopies(plan) : MOST_ITEMS;
  const item = asked.item && limitCount(asked.item, level === 'toddler' ? 1 : mostItems);
  const thing = item && loadItem(item, level, itemNumber);
  const holding =
    thing && !isForAction
      ? addItem(figure, thing, item, { face, level, isHandFull: fillsHand(plan) })
      : undefined;

  const moved = moveFigure(holding ?? figure, plan, level, setting);
  if (!moved) return undefined;
  const context = { body: removeItem(moved), level, view: face?.view };
  const acting = addActionPieces(moved, plan, context, isForAction ? thing : undefined);
  if (!acting) return undefined;
  return {
    figure: face ? addMoodPieces(acting, face, asked.mood, context) : acting,
    item: isForAction || holding ? item : undefined,
  };
}

const limitCount = (item: Item, most: number): Item => ({
  ...item,
  count: item.count && Math.min(item.count, most),
});

/** A parrot that is picked up leaves its branch behind, and a banana is peeled to be eaten. */
function loadItem({ subject, use, count = 1 }: Item, level: Level, number: number) {
  const isServed = use === 'eat' && count === 1 && hasVariant(subject, 'served', level);
  const variant = isServed ? 'served' : undefined;
  const drawing = removeCastShadow(keepLevel(loadSubject(subject, level, variant), level));
  const leftBehind = isCreature(subject) ? readTraits(subject).surroundings : [];
  return numberFigure(removeParts(drawing, leftBehind), number);
}

/** An item has its own figure number already, and the figure has none yet. */
const removeItem = (figure: Subject): Subject => ({
  ...figure,
  shapes: figure.shapes.filter(shape => parsePartKey(shape.step).figure === 1),
});
