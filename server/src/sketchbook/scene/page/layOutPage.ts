import { difference, intersection } from 'es-toolkit';
import type { Point } from '../../../../../common/geometry';
import { CANVAS } from '../../../../../common/guide';
import type { Level } from '../../../../../common/levels';
import type { Sketch } from '../../format/sketch';
import type { Setting } from '../../library/props';
import type { Presentation } from '../attempts';
import { isOutline } from '../geometry/measure';
import { mirrorSketch, placeSketch } from '../geometry/transform';
import { moveGroup, type Group } from '../group';
import { findPartShapes, PART_GROUPS } from '../parts';
import { canMirror } from '../traits';
import { arrangeGroups } from './arrange';
import { chooseFigureArea, getAlignmentPoint } from './figureArea';
import { createFrame, createGround } from './generatedShapes';
import { fitScenery, floodGround, removeDoubles, type Scenery } from './scenery';

/** Figures that crowd out a step of their setting try these shares of their size. */
const SHRINKING = [0.87, 0.76, 0.65];
const LEAST_SHARE_FOR_WHOLE_SETTING = 0.76;

type Page = { group: Group; scenery: Scenery };

/** Puts the groups on the page as one, and fits the setting or a frame round them. */
export function layOutPage(
  unplaced: Group[],
  presentation: Presentation,
  level: Level,
  setting?: Setting,
): Page {
  const figures = unplaced.flatMap(group => group.figures);
  const isMirrored = presentation.isMirrored && figures.every(canMirror);
  const turn = <S extends Sketch>(sketch: S) => (isMirrored ? mirrorSketch(sketch) : sketch);
  const area = chooseFigureArea(figures, presentation, setting);
  const group = moveGroup(arrangeGroups(unplaced, { area, level, setting }), turn);

  if (!setting) {
    const behind = presentation.frame
      ? [createFrame(presentation.frame)]
      : createGround(group.figures);
    const steps = behind.filter(isOutline).map(shape => shape.step);
    return { group, scenery: { behind, inFront: [], steps, isWhole: true } };
  }

  const pivot = { x: CANVAS / 2, y: getAlignmentPoint(area, area).y };
  const suited = floodGround(removeDoubles(setting, figures), figures);
  return makeRoomForScenery(group, turn(suited), pivot);
}

/** Shrinks the figures towards `pivot`, but only if that wins back a step of the setting. */
function makeRoomForScenery(group: Group, setting: Setting, pivot: Point): Page {
  let best = { group, scenery: fitScenery(group, setting) };
  const countSteps = ({ steps }: Scenery) => intersection(steps, setting.steps).length;
  for (const share of SHRINKING) {
    // Figures that are small already make do with one step that tells the place.
    const areSmall = group.figures.length > 1 || share < LEAST_SHARE_FOR_WHOLE_SETTING;
    if (best.scenery.isWhole || (areSmall && tellsThePlace(best.scenery, setting))) break;
    const smaller = moveGroup(group, sketch => placeSketch(sketch, pivot, pivot, share));
    const scenery = fitScenery(smaller, setting);
    if (countSteps(scenery) > countSteps(best.scenery)) best = { group: smaller, scenery };
  }
  return best;
}

/** A sun alone does not make a garden, nor an island a pond. */
function tellsThePlace({ steps }: Scenery, setting: Setting) {
  const skySteps = findPartShapes(setting, PART_GROUPS.inAnySky).map(shape => shape.step);
  const ownSteps = difference(setting.steps, [...skySteps, setting.footingStep, 'ground']);
  return ownSteps.length === 0 || intersection(steps, ownSteps).length > 0;
}
