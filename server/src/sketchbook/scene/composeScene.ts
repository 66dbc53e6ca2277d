import { partition, sortBy, uniq } from 'es-toolkit';
import { clamp, isInBox, type Box } from '../../../../common/geometry';
import { CANVAS } from '../../../../common/guide';
import type { Level } from '../../../../common/levels';
import { formatPartKey } from '../../../../common/parts';
import { measureExtent, type Shape, type Sketch } from '../format/sketch';
import { loadSetting, type Setting } from '../library/props';
import { loadSubject } from '../library/subjects';
import { choosePresentation, fillPage, varyIdea } from './attempts';
import { buildFigures } from './buildFigures';
import { getBottom, getRight, listShapes } from './geometry/measure';
import { isCastShadow } from './geometry/transform';
import type { Figure, Idea } from './idea';
import { layOutPage } from './page/layOutPage';
import { standsByItself } from './relations/findHost';
import { trimIdea } from './trimIdea';

/** The canvas, less a margin that nothing enters. */
const PAGE: Box = { x: 5, y: 5, width: CANVAS - 10, height: CANVAS - 10 };

/**
 * The picture of an idea, the same every time. `drawn` is what it really shows: the idea less
 * what could not be drawn well, plus what the attempt added. Its figures answer the idea's one
 * for one, and only the last ones are ever left out. docs/scenes.md has the rules.
 */
export function composeScene(
  idea: Idea,
  level: Level,
  attempt: number,
): { sketch: Sketch; drawn: Idea } {
  const wanted = varyIdea(trimIdea(idea, level), level, attempt);
  const built = buildFigures(wanted, { level, attempt, setting: chooseSetting(wanted, level) });
  const layOut = (shown: Idea) =>
    layOutPage(
      built.groups,
      choosePresentation(shown, attempt),
      level,
      chooseSetting(shown, level),
    );
  const page = layOut(built.drawn);
  const drawn = fillPage(built.drawn, page.group);
  const { group, scenery } = drawn.setting === wanted.setting ? page : layOut(drawn);

  // Shadows lie on the ground, so one figure's must not fall across the figure behind it.
  const [shadows, figureShapes] = partition(listShapes(group.figures), isCastShadow);
  const groupShapes = surround(figureShapes, group.behind.shapes, group.inFront.shapes);
  // A nearer figure leaves gaps in those behind it, so it is taught before them.
  const nearestFirst = sortBy(group.figures, [
    figure => -Math.round(getBottom(measureExtent(figure))),
  ]);
  const inTeachingOrder = [...nearestFirst, group.inFront, group.behind, scenery];
  const sketch = {
    shapes: surround([...shadows, ...groupShapes], scenery.behind, scenery.inFront).map(
      clampToCanvas,
    ),
    steps: uniq(inTeachingOrder.flatMap(({ steps }) => steps)),
    anchors: {},
  };
  return { sketch, drawn };
}

function chooseSetting({ figures, setting: id }: Idea, level: Level): Setting | undefined {
  if (!id) return undefined;
  const [leader = figures[0], ...others] = figures.filter(standsByItself);
  const hasBoat = others.some(({ subject }) => loadSubject(subject).lives === 'surface');
  const swimsUnderBoat = figures.some(
    ({ subject, relation }) => relation === 'under' && loadSubject(subject).lives === 'water',
  );
  const isUnderWater = id === 'sea' && (swimsUnderBoat || (staysUnderWater(leader) && !hasBoat));
  return loadSetting(isUnderWater ? 'underwater' : id, level);
}

/** In the sea, a dolphin leaps over the waves and an octopus stays under them. */
function staysUnderWater({ subject, accessories, action }: Figure) {
  const { lives, settings } = loadSubject(subject);
  const livesUnder = lives === 'water' && settings[0] === 'underwater';
  return action !== 'jump' && (livesUnder || accessories.includes('mermaidTail'));
}

/** Adds shapes on both sides. Each part that is no figure's gets the first number not yet taken. */
function surround(shapes: Shape[], behind: Shape[], inFront: Shape[]): Shape[] {
  const taken = new Set(shapes.map(shape => shape.part));
  const addNumber = (shape: Shape) => {
    if (!shape.part || shape.subject) return shape;
    let number = 1;
    while (taken.has(formatPartKey(shape.part, number))) number++;
    return { ...shape, part: formatPartKey(shape.part, number) };
  };
  return [...behind.map(addNumber), ...shapes, ...inFront.map(addNumber)];
}

/** The layout measures outlines only, so a construction line or a shadow may reach too far. */
function clampToCanvas(shape: Shape): Shape {
  if (shape.points.every(point => isInBox(point, PAGE))) return shape;
  const points = shape.points.map(({ x, y }) => ({
    x: clamp(x, PAGE.x, getRight(PAGE)),
    y: clamp(y, PAGE.y, getBottom(PAGE)),
  }));
  return { ...shape, points };
}
