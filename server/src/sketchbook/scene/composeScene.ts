import { clamp, type Point } from '../../../../common/geometry';
import { CANVAS } from '../../../../common/guide';
import type { Level } from '../../../../common/levels';
import { moveSketch, type Shape, type Sketch } from '../format/sketch';
import type { Subject } from '../library/subjects';
import { loadSetting, type Setting } from '../library/props';
import { arrangeFigures } from './arrange';
import { choosePresentation, varyIdea, type Presentation } from './attempts';
import { chooseFigureArea, getAlignmentPoint } from './figureArea';
import { buildFigures, trimIdea, type SceneFigures } from './figures';
import { createFrame } from './generatedShapes';
import type { Idea } from './idea';
import { listShapes } from './measure';
import { findPartShapes, PART_GROUPS } from './parts';
import { fitScenery, type Scenery } from './scenery';
import { mirrorSketch, placeSketch } from './transform';

const SHRINK_FOR_SCENERY = 0.87;
const MOST_SHRINKS = 3;
const EDGE = 5;

type Layout = { figures: Subject[]; scenery: Scenery };

/**
 * The picture of an idea, the same every time. `drawn` is what it really shows: the idea less
 * what could not be drawn well, plus what a later attempt added. docs/scenes.md has the rules.
 */
export function composeScene(
  idea: Idea,
  level: Level,
  attempt: number,
): { sketch: Sketch; drawn: Idea } {
  const built = buildFigures(varyIdea(trimIdea(idea, level), level, attempt), level);
  const { figures, scenery } = layOut(
    built,
    choosePresentation(built.drawn, attempt),
    chooseSetting(built, level),
  );

  const figureShapes = listShapes(figures);
  const named = createSceneryNumberer(figureShapes);
  const figureSteps = [...built.main, ...built.others].flatMap(figure => figure.steps);
  const sketch = {
    shapes: [...scenery.behind.map(named), ...figureShapes, ...scenery.inFront.map(named)],
    steps: [...new Set([...figureSteps, ...scenery.steps])],
    anchors: {},
  };
  return { sketch: clampToCanvas(sketch), drawn: built.drawn };
}

function chooseSetting({ main: [first], drawn }: SceneFigures, level: Level): Setting | undefined {
  if (!drawn.setting) return undefined;
  // In the sea, a dolphin leaps over the waves and an octopus stays under them.
  const staysUnder = first.lives === 'water' && first.settings[0] === 'underwater';
  const setting = loadSetting(
    drawn.setting === 'sea' && staysUnder ? 'underwater' : drawn.setting,
    level,
  );

  const doubled = PART_GROUPS.onePerSky.filter(
    id => id === drawn.main.subject || id === drawn.other?.subject,
  );
  const spareSteps = findPartShapes(setting, doubled).map(shape => shape.step);
  return { ...setting, shapes: setting.shapes.filter(shape => !spareSteps.includes(shape.step)) };
}

function layOut(built: SceneFigures, presentation: Presentation, setting?: Setting): Layout {
  const facing = <S extends Sketch>(sketch: S) =>
    presentation.isMirrored ? mirrorSketch(sketch) : sketch;
  const area = chooseFigureArea([...built.main, ...built.others], presentation, setting);
  const figures = arrangeFigures(built, area, setting).map(facing);

  if (!setting) {
    const behind = presentation.frame ? [createFrame(presentation.frame)] : [];
    const steps = behind.map(shape => shape.step);
    return { figures, scenery: { behind, inFront: [], steps, isWhole: true } };
  }
  return makeRoomFor(facing(setting), figures, {
    x: CANVAS / 2,
    y: getAlignmentPoint(area, area).y,
  });
}

/** Figures that crowd out a step of their setting shrink towards `pin` until it fits. */
function makeRoomFor(
  setting: Setting,
  figures: Subject[],
  pin: Point,
  triesLeft = MOST_SHRINKS,
): Layout {
  const scenery = fitScenery(figures, setting);
  if (scenery.isWhole || triesLeft === 0) return { figures, scenery };
  const smaller = figures.map(figure => placeSketch(figure, pin, pin, SHRINK_FOR_SCENERY));
  return makeRoomFor(setting, smaller, pin, triesLeft - 1);
}

/** Gives a part of the scenery the first number that no figure's part of that name has. */
function createSceneryNumberer(figureShapes: Shape[]) {
  const taken = new Set(figureShapes.map(shape => shape.part));
  return (shape: Shape): Shape => {
    let { part } = shape;
    for (let number = 2; part && taken.has(part); number++) part = `${shape.part}.${number}`;
    return { ...shape, part };
  };
}

/** The layout measures outlines only, so a construction line or a shadow may reach too far. */
const clampToCanvas = (sketch: Sketch) =>
  moveSketch(sketch, ({ x, y }) => ({
    x: clamp(x, EDGE, CANVAS - EDGE),
    y: clamp(y, EDGE, CANVAS - EDGE),
  }));
