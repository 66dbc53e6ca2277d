import { clamp } from '../../../common/geometry';
import { CANVAS } from '../../../common/guide';
import type { Level } from '../../../common/levels';
import { moveSketch, type Shape, type Sketch } from '../drawing/sketch';
import type { Subject } from '../sketchbook/subjects';
import { arranged } from './arrange';
import { castOf, drawableOf, type Cast } from './cast';
import { frameOf } from './extras';
import type { Idea } from './idea';
import { mirrored } from './moves';
import { settingAt, type Setting } from './props';
import { sceneryAround, type Scenery } from './scenery';
import { stageFor } from './stage';
import { lookOf, varied, type Look } from './vary';

/** Figures that crowd their setting out step back by this much, again and again. */
const STEP_BACK = 0.9;
const SMALLEST_SIZE = 0.6;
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
  const cast = castOf(varied(drawableOf(idea, level), level, attempt), level);
  const { figures, scenery } = layOut(cast, lookOf(cast.drawn, attempt), settingOf(cast, level));

  const figureShapes = figures.flatMap(figure => figure.shapes);
  const named = namedApartFrom(figureShapes);
  const figureSteps = [...cast.main, ...cast.others].flatMap(figure => figure.steps);
  const sketch = {
    shapes: [...scenery.behind.map(named), ...figureShapes, ...scenery.inFront.map(named)],
    steps: [...new Set([...figureSteps, ...scenery.steps])],
    anchors: {},
  };
  return { sketch: keptOnCanvas(sketch), drawn: cast.drawn };
}

function settingOf({ main: [first], drawn: { setting } }: Cast, level: Level) {
  if (!setting) return undefined;
  // In the sea, a dolphin leaps over the waves and an octopus stays under them.
  const staysUnder = first.lives === 'water' && first.settings[0] === 'underwater';
  return settingAt(level, setting === 'sea' && staysUnder ? 'underwater' : setting);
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
  const scenery = sceneryAround(figures, facing(setting));
  const size = look.size * STEP_BACK;
  if (scenery.isWhole || size < SMALLEST_SIZE) return { figures, scenery };
  return layOut(cast, { ...look, size }, setting);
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
