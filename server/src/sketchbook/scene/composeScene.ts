import { clamp, type Point } from '../../../../common/geometry';
import { CANVAS } from '../../../../common/guide';
import type { Level } from '../../../../common/levels';
import { moveSketch, type Shape, type Sketch } from '../format/sketch';
import type { Subject } from '../library/subjects';
import { arranged } from './arrange';
import { castOf, drawableOf, type Cast } from './cast';
import { frameOf } from './extras';
import type { Idea } from './idea';
import { isPartOf, mirrored, placed, listShapes } from './moves';
import { loadSetting, type Setting } from '../library/props';
import { sceneryAround, type Scenery } from './scenery';
import { stageFor } from './stage';
import { lookOf, varied, type Look } from './vary';

const STEP_BACK = 0.87;
const MOST_STEPS_BACK = 3;
const EDGE = 5;
/** Both a subject and a part of some settings. */
const ONE_TO_A_SKY = ['sun', 'moon'];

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
  const cast = castOf(varied(drawableOf(idea, level), level, attempt), level);
  const { figures, scenery } = layOut(cast, lookOf(cast.drawn, attempt), settingOf(cast, level));

  const figureShapes = listShapes(figures);
  const named = namedApartFrom(figureShapes);
  const figureSteps = [...cast.main, ...cast.others].flatMap(figure => figure.steps);
  const sketch = {
    shapes: [...scenery.behind.map(named), ...figureShapes, ...scenery.inFront.map(named)],
    steps: [...new Set([...figureSteps, ...scenery.steps])],
    anchors: {},
  };
  return { sketch: keptOnCanvas(sketch), drawn: cast.drawn };
}

function settingOf({ main: [first], drawn }: Cast, level: Level): Setting | undefined {
  if (!drawn.setting) return undefined;
  // In the sea, a dolphin leaps over the waves and an octopus stays under them.
  const staysUnder = first.lives === 'water' && first.settings[0] === 'underwater';
  const setting = loadSetting(
    drawn.setting === 'sea' && staysUnder ? 'underwater' : drawn.setting,
    level,
  );

  const doubled = ONE_TO_A_SKY.filter(
    id => id === drawn.main.subject || id === drawn.other?.subject,
  );
  const spareSteps = setting.shapes.filter(isPartOf(doubled)).map(shape => shape.step);
  return { ...setting, shapes: setting.shapes.filter(shape => !spareSteps.includes(shape.step)) };
}

function layOut(cast: Cast, look: Look, setting?: Setting): Layout {
  const facing = <S extends Sketch>(sketch: S) => (look.isMirrored ? mirrored(sketch) : sketch);
  const stage = stageFor([...cast.main, ...cast.others], look, setting);
  const figures = arranged(cast, stage, setting).map(facing);

  if (!setting) {
    const behind = look.frame ? [frameOf(look.frame)] : [];
    const steps = behind.map(shape => shape.step);
    return { figures, scenery: { behind, inFront: [], steps, isWhole: true } };
  }
  return makeRoomFor(facing(setting), figures, { x: CANVAS / 2, y: stage.pinOf(stage).y });
}

/** Figures that crowd out a step of their setting shrink towards `pin` until it fits. */
function makeRoomFor(
  setting: Setting,
  figures: Subject[],
  pin: Point,
  triesLeft = MOST_STEPS_BACK,
): Layout {
  const scenery = sceneryAround(figures, setting);
  if (scenery.isWhole || triesLeft === 0) return { figures, scenery };
  const smaller = figures.map(figure => placed(figure, pin, pin, STEP_BACK));
  return makeRoomFor(setting, smaller, pin, triesLeft - 1);
}

/** Gives a part of the scenery the first number that no figure's part of that name has. */
function namedApartFrom(figureShapes: Shape[]) {
  const taken = new Set(figureShapes.map(shape => shape.part));
  return (shape: Shape): Shape => {
    let { part } = shape;
    for (let number = 2; part && taken.has(part); number++) part = `${shape.part}.${number}`;
    return { ...shape, part };
  };
}

/** The layout measures outlines only, so a construction line or a shadow may reach too far. */
const keptOnCanvas = (sketch: Sketch) =>
  moveSketch(sketch, ({ x, y }) => ({
    x: clamp(x, EDGE, CANVAS - EDGE),
    y: clamp(y, EDGE, CANVAS - EDGE),
  }));
