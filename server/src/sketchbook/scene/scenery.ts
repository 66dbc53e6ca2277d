import { measureBounds, measureLength } from '../../../../common/geometry';
import { findOccluders, findVisibleLines } from '../strokes/hiddenLines';
import { measureExtent, type Shape } from '../format/sketch';
import type { Subject } from '../library/subjects';
import { maskBetweenLegsOf, wavesUnder } from './extras';
import { getBottom, extentOfAll, isOutline, isPartOf, listShapes, shifted } from './moves';
import type { Setting } from '../library/props';
import { piecesOf, scattered } from './scatter';
import { silhouetteOf } from './silhouette';
import { FEET, HORIZON, supportOf, type Support } from './stage';

/** How far below the horizon the furthest feet stand. */
const FOOTHOLD = 35;
const HIGH_SKY = 300;
const SHORE = 25;
/** With less of its line in view, a part of the backdrop can no longer be recognised. */
const LEAST_SHARE_IN_VIEW = 0.25;

/** `isWhole` is false when the figures left no room for one of the setting's steps. */
export type Scenery = { behind: Shape[]; inFront: Shape[]; steps: string[]; isWhole: boolean };

/** The setting, fitted around figures that are already in place. */
export function sceneryAround(figures: Subject[], setting: Setting): Scenery {
  const heldBy = (support: Support) => figures.filter(one => supportOf(one, setting) === support);
  const [standing, floating] = [heldBy('ground'), heldBy('water')];
  const feet = [...standing, ...floating].map(figure => getBottom(measureExtent(figure)));
  const horizon = Math.min(HORIZON, ...feet.map(y => y - FOOTHOLD));

  const wanted = setting.shapes.flatMap(shape => {
    if (shape.step !== setting.footingStep) return shape;
    if (standing.length === 0) return [];
    return floating.length === 0 ? shape : narrowedTo(standing, shape);
  });
  const isLoose = isPartOf(setting.looseParts);
  const backdrop = wanted
    .filter(shape => !isLoose(shape))
    .flatMap(shape => raised([shape], horizon));
  const pieces = piecesOf(wanted.filter(isLoose)).map(piece => raised(piece, horizon));
  const waves = floating.map(wavesUnder);
  const settled = scattered(pieces, {
    figures: [...figures.map(figure => figure.shapes), ...waves].map(silhouetteOf),
    backdrop: backdrop.map(shape => silhouetteOf([shape])),
    horizon,
  });

  const masks = standing.map(maskBetweenLegsOf);
  const cover = [...masks, ...listShapes(figures)];
  const lost = [...hiddenIn(backdrop, cover), ...crowdedOut(pieces, settled)];
  // A sentence names all of its step's parts, so the step goes when one of them does.
  const isTrue = (step: string) => !lost.some(shape => shape.step === step);
  const shown = [...backdrop, ...settled.flat()].filter(shape => isTrue(shape.step));
  const steps = setting.steps.filter(step => shown.some(shape => shape.step === step));
  return {
    behind: [...shown, ...masks],
    inFront: waves.flat(),
    steps: [...waves.map(([wave]) => wave.step), ...steps],
    isWhole: lost.length === 0,
  };
}

/** An island only as wide as those who stand on it leaves open water for a boat. */
function narrowedTo(standing: Subject[], island: Shape): Shape {
  const from = measureBounds(island.points);
  const to = extentOfAll(standing);
  const scale = (to.width + 2 * SHORE) / from.width;
  const points = island.points.map(({ x, y }) => ({ x: to.x - SHORE + (x - from.x) * scale, y }));
  return { ...island, points };
}

/** Moves the middle distance up with the horizon. The sky and the foreground stay. */
function raised(shapes: Shape[], horizon: number) {
  const box = measureExtent({ shapes });
  const isMiddleDistance = getBottom(box) > HIGH_SKY && box.y < FEET;
  return isMiddleDistance ? shifted(shapes, { x: 0, y: horizon - HORIZON }) : shapes;
}

/** The shapes of each part that is all but hidden. */
function hiddenIn(backdrop: Shape[], cover: Shape[]): Shape[] {
  const covers = findOccluders([...backdrop, ...cover]);
  const inView = backdrop.filter((shape, depth) => {
    const seen = findVisibleLines(shape, covers[depth]).reduce(
      (sum, line) => sum + measureLength(line),
      0,
    );
    return seen >= measureLength(shape.points) * LEAST_SHARE_IN_VIEW;
  });
  return backdrop
    .filter(isOutline)
    .filter(({ part }) => !inView.some(shape => shape.part === part));
}

/** The shapes of each loose part that is gone, or that was several and is now only one. */
function crowdedOut(pieces: Shape[][], settled: Shape[][]): Shape[] {
  const countIn = (all: Shape[][], part?: string) =>
    all.filter(([shape]) => shape.part === part).length;
  return pieces
    .flat()
    .filter(({ part }) => countIn(settled, part) < Math.min(2, countIn(pieces, part)));
}
