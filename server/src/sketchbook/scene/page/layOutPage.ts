import type { Point } from '../../../../../common/geometry';
import { CANVAS } from '../../../../../common/guide';
import type { Level } from '../../../../../common/levels';
import type { Sketch } from '../../format/sketch';
import type { Setting } from '../../library/props';
import type { Presentation } from '../attempts';
import { mirrorSketch, placeSketch } from '../geometry/transform';
import type { SceneFigure } from '../sceneFigure';
import { canMirror } from '../traits';
import { arrangeFigures } from './arrange';
import { chooseFigureArea, getAlignmentPoint } from './figureArea';
import { createFrame } from './generatedShapes';
import { fitScenery, type Scenery } from './scenery';

/** Figures that crowd out a step of their setting try these sizes. A group is small already. */
const SHRINKING = { forOne: [0.87, 0.76], forSeveral: [0.87] };

type Page = { figures: SceneFigure[]; scenery: Scenery };

/** Puts the figures on the page, from back to front, and fits the setting or a frame round them. */
export function layOutPage(
  unplaced: SceneFigure[],
  presentation: Presentation,
  level: Level,
  setting?: Setting,
): Page {
  const isMirrored = presentation.isMirrored && unplaced.every(canMirror);
  const turn = <S extends Sketch>(sketch: S) => (isMirrored ? mirrorSketch(sketch) : sketch);
  const area = chooseFigureArea(unplaced, presentation, setting);
  const figures = arrangeFigures(unplaced, { area, level, setting }).map(turn);

  if (!setting) {
    const behind = presentation.frame ? [createFrame(presentation.frame)] : [];
    const steps = behind.map(shape => shape.step);
    return { figures, scenery: { behind, inFront: [], steps, isWhole: true } };
  }

  const pivot = { x: CANVAS / 2, y: getAlignmentPoint(area, area).y };
  return makeRoomForScenery(figures, turn(setting), pivot);
}

/** Shrinks the figures towards `pivot`, but only if that wins back a step of the setting. */
function makeRoomForScenery(figures: SceneFigure[], setting: Setting, pivot: Point): Page {
  let best = { figures, scenery: fitScenery(figures, setting) };
  for (const share of figures.length === 1 ? SHRINKING.forOne : SHRINKING.forSeveral) {
    if (best.scenery.isWhole) break;
    const smaller = figures.map(figure => placeSketch(figure, pivot, pivot, share));
    const scenery = fitScenery(smaller, setting);
    if (scenery.steps.length > best.scenery.steps.length) best = { figures: smaller, scenery };
  }
  return best;
}
