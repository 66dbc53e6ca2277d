import { distance } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import type { Paint } from '../../../format/palette';
import type { Shape } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { getMidpoint } from '../../geometry/measure';
import type { Figure, Mood } from '../../idea';
import { findPartShapes, isPartOf, PART_GROUPS, renameSteps } from '../../parts';
import { getMoodRecipe, type ActionRecipe, type Expression } from '../recipes';
import { drawCountedEyes, drawEyes } from './eyes';
import type { Face } from './findFace';
import { drawMouth, droopJaws } from './mouth';

const USUAL_EYE_COUNT = 2;
const BLUSH_PAINTS: Paint[] = ['lightPink', 'pink', 'darkPink', 'lightRed'];
/** A blush lies wholly within this distance of a mood's cheek. */
const BLUSH_REACH = 170;
const EYE_PARTS = [...PART_GROUPS.eyes, ...PART_GROUPS.aroundEyes];

/** Nobody can be seen to wink from the side. */
export const canShowMood = (face: Face | undefined, mood: Mood) =>
  face !== undefined && (face.eyes.length === 2 || !getMoodRecipe(mood).needsTwoEyes);

/** Redraws the eyes and mouth for a figure's mood, its action and its count of eyes. */
export function redrawFace(
  figure: Subject,
  face: Face,
  asked: Figure,
  recipe: ActionRecipe,
  level: Level,
) {
  const { eyes: name, otherEye, mouth: mouthName } = chooseExpression(asked, recipe);
  const count = asked.eyeCount;
  const hasCountAlready = count === USUAL_EYE_COUNT;
  const counted =
    count && !hasCountAlready ? drawCountedEyes(figure, face, { count, name }, level) : [];
  const eyes =
    counted.length === 0 && name
      ? drawEyes(figure, face, [name, otherEye ?? name], level)
      : counted;
  const mouth =
    mouthName && face.mouth && face.canRedrawMouth
      ? drawMouth(figure, { ...face, mouth: face.mouth }, mouthName, level)
      : [];

  const { step = 'wholeFace', isUnhappy } = getMoodRecipe(asked.mood);
  const needsDroop = isUnhappy && !face.canRedrawMouth && hasJawsInProfile(face);
  const withMouth = replaceParts(
    needsDroop ? droopJaws(figure) : figure,
    PART_GROUPS.mouth,
    mouth,
    step,
  );
  return {
    figure: replaceParts(removeOldBlush(withMouth, eyes), EYE_PARTS, eyes, step),
    eyeCount: hasCountAlready || counted.length > 0 ? count : undefined,
  };
}

/** A mood wins over the face that goes with an action, but a sad singer's mouth is still open. */
function chooseExpression({ mood, item }: Figure, recipe: ActionRecipe): Expression {
  const usual = mood ? getMoodRecipe(mood).face : recipe.face;
  const eating = item?.use === 'eat' ? 'happy' : undefined;
  return { ...usual, mouth: recipe.mouth ?? usual?.mouth ?? eating };
}

/** A crocodile shows both its eyes, but its jaws lie wholly ahead of them. */
const hasJawsInProfile = ({ view, mouth, eyes }: Face) =>
  view === 'side' || (mouth !== undefined && getMidpoint(mouth).x < eyes[0].centre.x);

/** A drawing's rosy cheeks are only patches of colour, and would make four with a mood's own. */
function removeOldBlush(figure: Subject, eyes: Shape[]): Subject {
  const cheeks = eyes.filter(shape => shape.part === 'cheeks').map(shape => shape.points[0]);
  const isOldBlush = ({ width, colour, points }: Shape) =>
    width === 0 &&
    BLUSH_PAINTS.some(paint => paint === colour) &&
    cheeks.some(cheek => points.every(point => distance(point, cheek) < BLUSH_REACH));
  return { ...figure, shapes: figure.shapes.filter(shape => !isOldBlush(shape)) };
}

/** The old parts' sentence may speak of a smile, so every step that drew them becomes `step`. */
function replaceParts(figure: Subject, parts: string[], added: Shape[], step: string): Subject {
  if (added.length === 0) return figure;
  const oldSteps = findPartShapes(figure, [...parts, ...EYE_PARTS]).map(shape => shape.step);
  const depth = figure.shapes.findLastIndex(shape => isPartOf(shape, [...parts, ...EYE_PARTS]));
  const shapes = figure.shapes.flatMap((shape, index) => {
    const kept = isPartOf(shape, parts) ? [] : [shape];
    return index === depth ? [...kept, ...added.map(one => ({ ...one, step }))] : kept;
  });
  return renameSteps({ ...figure, shapes }, old => (oldSteps.includes(old) ? step : old));
}
