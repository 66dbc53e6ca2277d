import { partition, sortBy, uniq } from 'es-toolkit';
import { clamp } from '../../../../common/geometry';
import { CANVAS } from '../../../../common/guide';
import type { Level } from '../../../../common/levels';
import { formatPartKey } from '../../../../common/parts';
import { measureExtent, moveSketch, type Shape, type Sketch } from '../format/sketch';
import { loadSetting, type Setting } from '../library/props';
import { loadSubject } from '../library/subjects';
import { choosePresentation, varyIdea } from './attempts';
import { buildFigures } from './buildFigures';
import { getBottom, listShapes } from './geometry/measure';
import { isCastShadow } from './geometry/transform';
import type { Figure, Idea } from './idea';
import { layOutPage } from './page/layOutPage';
import { findPartShapes, hasPart, PART_GROUPS } from './parts';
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
  const setting = chooseSetting(wanted, level);
  const { figures: unplaced, drawn } = buildFigures(wanted, { level, attempt, setting });
  const presentation = choosePresentation(drawn, attempt);
  const { figures, scenery } = layOutPage(unplaced, presentation, level, setting);

  // Shadows lie on the ground, so one figure's must not fall across the figure behind it.
  const [shadows, figureShapes] = partition(listShapes(figures), isCastShadow);
  const [behind, inFront] = [scenery.behind, scenery.inFront].map(shapes =>
    numberScenery(shapes, figureShapes),
  );
  // A nearer figure leaves gaps in those behind it, so it is taught before them.
  const nearestFirst = sortBy(figures, [figure => -Math.round(getBottom(measureExtent(figure)))]);
  const sketch = {
    shapes: [...behind, ...shadows, ...figureShapes, ...inFront],
    steps: uniq([...nearestFirst.flatMap(figure => figure.steps), ...scenery.steps]),
    anchors: {},
  };
  return { sketch: clampToCanvas(sketch), drawn };
}

function chooseSetting({ figures, setting: id }: Idea, level: Level): Setting | undefined {
  if (!id) return undefined;
  const leader = figures.find(figure => !figure.relation) ?? figures[0];
  const setting = loadSetting(id === 'sea' && staysUnderWater(leader) ? 'underwater' : id, level);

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

/** Gives each part of the scenery the first number that no figure's part of that name has. */
function numberScenery(scenery: Shape[], figureShapes: Shape[]): Shape[] {
  const taken = new Set(figureShapes.map(shape => shape.part));
  return scenery.map(shape => {
    if (!shape.part) return shape;
    let number = 1;
    while (taken.has(formatPartKey(shape.part, number))) number++;
    return { ...shape, part: formatPartKey(shape.part, number) };
  });
}

/** The layout measures outlines only, so a construction line or a shadow may reach too far. */
const clampToCanvas = (sketch: Sketch) =>
  moveSketch(sketch, ({ x, y }) => ({
    x: clamp(x, EDGE_MARGIN, CANVAS - EDGE_MARGIN),
    y: clamp(y, EDGE_MARGIN, CANVAS - EDGE_MARGIN),
  }));
