import { partition, sortBy, uniq } from 'es-toolkit';
import { clamp } from '../../../../common/geometry';
import { CANVAS } from '../../../../common/guide';
import type { Level } from '../../../../common/levels';
import { formatPartKey } from '../../../../common/parts';
import { measureExtent, moveSketch, type Shape, type Sketch } from '../format/sketch';
import { loadSetting, type Setting } from '../library/props';
import { loadSubject } from '../library/subjects';
import { choosePresentation, fillPage, varyIdea } from './attempts';
import { buildFigures } from './buildFigures';
import { getBottom, listShapes } from './geometry/measure';
import { isCastShadow } from './geometry/transform';
import type { Figure, Idea } from './idea';
import { layOutPage } from './page/layOutPage';
import { findPartShapes, hasPart, PART_GROUPS } from './parts';
import { standsByItself } from './relations/findHost';
import { trimIdea } from './trimIdea';

/** Nothing comes nearer than this to the edge of the canvas. */
const EDGE_MARGIN = 5;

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
    shapes: surround([...shadows, ...groupShapes], scenery.behind, scenery.inFront),
    steps: uniq(inTeachingOrder.flatMap(({ steps }) => steps)),
    anchors: {},
  };
  return { sketch: clampToCanvas(sketch), drawn };
}

function chooseSetting({ figures, setting: id }: Idea, level: Level): Setting | undefined {
  if (!id) return undefined;
  const [leader = figures[0], ...others] = figures.filter(standsByItself);
  const hasBoat = others.some(({ subject }) => loadSubject(subject).lives === 'surface');
  const isUnderWater = id === 'sea' && staysUnderWater(leader) && !hasBoat;
  const setting = loadSetting(isUnderWater ? 'underwater' : id, level);

  const doubled = PART_GROUPS.onePerScene.filter(part =>
    figures.some(({ subject }) => subject === part || hasPart(loadSubject(subject, level), [part])),
  );
  const spareSteps = findPartShapes(setting, doubled).map(shape => shape.step);
  return { ...setting, shapes: setting.shapes.filter(shape => !spareSteps.includes(shape.step)) };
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
const clampToCanvas = (sketch: Sketch) =>
  moveSketch(sketch, ({ x, y }) => ({
    x: clamp(x, EDGE_MARGIN, CANVAS - EDGE_MARGIN),
    y: clamp(y, EDGE_MARGIN, CANVAS - EDGE_MARGIN),
  }));
