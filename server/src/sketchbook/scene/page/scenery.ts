import { partition, sumBy, uniq } from 'es-toolkit';
import { measureBounds, measureLength, type Point } from '../../../../../common/geometry';
import { CANVAS } from '../../../../../common/guide';
import { measureExtent, type Shape } from '../../format/sketch';
import type { Setting } from '../../library/props';
import type { Subject } from '../../library/subjects';
import { findOccluders, findVisibleLines } from '../../strokes/hiddenLines';
import { getBottom, isOutline, listShapes, measureGroup } from '../geometry/measure';
import { traceSilhouette } from '../geometry/silhouette';
import { listSketches, type Group } from '../group';
import { findPartShapes, isPartOf, PART_GROUPS } from '../parts';
import { FEET_Y, HORIZON_Y } from './figureArea';
import { createMaskBetweenLegs, createWavesUnder } from './generatedShapes';
import { groupIntoClusters, moveToFreeSpots } from './scatter';
import { getSupport } from './support';

/** How far below the horizon the furthest feet stand. */
const FEET_BELOW_HORIZON = 35;
/** Scenery that ends above this is in the sky. */
const SKY_Y = 300;
/** How far an island reaches past those who stand on it. */
const SHORE_WIDTH = 25;
/** With less of its line in view, a part of the backdrop can no longer be recognised. */
const LEAST_SHARE_IN_VIEW = 0.25;
/** A sentence that says "snowflakes" is true of no fewer than this. */
const LEAST_FOR_A_PLURAL = 2;

/** `isWhole` is false when the figures left no room for one of the setting's steps. */
export type Scenery = { behind: Shape[]; inFront: Shape[]; steps: string[]; isWhole: boolean };

/** A picture of the sun gets no second sun, and a cook's kitchen no second stove. */
export function removeDoubles(setting: Setting, figures: Subject[]): Setting {
  const shapes = listShapes(figures);
  const doubled = PART_GROUPS.onePerScene.filter(part =>
    shapes.some(shape => shape.subject === part || isPartOf(shape, [part])),
  );
  const spareSteps = findPartShapes(setting, doubled).map(shape => shape.step);
  return { ...setting, shapes: setting.shapes.filter(shape => !spareSteps.includes(shape.step)) };
}

/** A storm or a night may just as well be at sea, so its grass becomes water under boats. */
export function floodGround(setting: Setting, figures: Subject[]): Setting {
  const supports = figures.map(figure => getSupport(figure, setting));
  if (!setting.floodedPaint || !supports.includes('water') || supports.includes('ground'))
    return setting;
  const shapes = setting.shapes.map((shape): Shape =>
    shape.colour === setting.floodedPaint ? { ...shape, colour: 'water' } : shape,
  );
  return { ...setting, shapes, floor: 'water' };
}

/** Fits the setting around figures that are already in place. */
export function fitScenery(group: Group, setting: Setting): Scenery {
  const { figures } = group;
  const standing = figures.filter(figure => getSupport(figure, setting) === 'ground');
  const floating = figures.filter(figure => getSupport(figure, setting) === 'water');
  const feet = [...standing, ...floating].map(figure => getBottom(measureExtent(figure)));
  const horizon = Math.min(HORIZON_Y, ...feet.map(y => y - FEET_BELOW_HORIZON));

  const [loose, fixed] = partition(fitFooting(setting, standing, floating), shape =>
    isPartOf(shape, setting.looseParts),
  );
  const backdrop = fixed.flatMap(shape => raiseWithHorizon([shape], horizon));
  const clusters = groupIntoClusters(loose).map(cluster => raiseWithHorizon(cluster, horizon));
  const waves = floating.map(figure => createWavesUnder(figure, setting.floor === 'ground'));
  const placed = moveToFreeSpots(clusters, {
    figures: [...listSketches(group).map(sketch => sketch.shapes), ...waves].map(traceSilhouette),
    backdrop: backdrop.map(shape => traceSilhouette([shape])),
    horizon,
  });

  const masks = standing.map(createMaskBetweenLegs);
  const lost = [
    ...findHiddenParts(backdrop, [...masks, ...listShapes(listSketches(group))]),
    ...findCrowdedOutParts(clusters, placed),
  ];
  // A sentence names all of its step's parts, so the step goes when one of them does.
  const lostSteps = new Set(lost.map(shape => shape.step));
  const shown = [...backdrop, ...placed.flat()].filter(shape => !lostSteps.has(shape.step));
  const steps = setting.steps.filter(step => shown.some(shape => shape.step === step));
  // The ground has a sentence of its own to fall back on, so that nobody stands on colour alone.
  const ground = backdrop
    .filter(shape => shape.part === 'ground' && lostSteps.has(shape.step))
    .map(shape => ({ ...shape, step: 'ground' }));
  const extraSteps = [...waves.flat(), ...ground].map(shape => shape.step);
  return {
    behind: [...shown, ...ground, ...masks],
    inFront: waves.flat(),
    steps: [...uniq(extraSteps), ...steps],
    isWhole: lost.length === 0,
  };
}

/** The setting's shapes, with its island or cloud only where someone has to stand on it. */
function fitFooting(setting: Setting, standing: Subject[], floating: Subject[]): Shape[] {
  return setting.shapes.flatMap(shape => {
    if (shape.step !== setting.footingStep) return shape;
    if (standing.length === 0) return [];
    return floating.length === 0 ? shape : narrowIsland(shape, standing);
  });
}

/** An island only as wide as those who stand on it leaves open water for a boat. */
function narrowIsland(island: Shape, standing: Subject[]): Shape {
  const from = measureBounds(island.points);
  const to = measureGroup(standing);
  const scale = (to.width + 2 * SHORE_WIDTH) / from.width;
  const left = to.x - SHORE_WIDTH;
  const points = island.points.map(({ x, y }) => ({ x: left + (x - from.x) * scale, y }));
  return { ...island, points };
}

/** Moves the middle distance up with the horizon. The sky and the foreground stay. */
function raiseWithHorizon(shapes: Shape[], horizon: number) {
  const box = measureBounds(shapes.flatMap(shape => shape.points));
  const isMiddleDistance = getBottom(box) > SKY_Y && box.y < FEET_Y;
  if (!isMiddleDistance) return shapes;
  // A wash stretches, so that it still reaches the top and bottom of the page.
  const raise = ({ x, y }: Point) => ({ x, y: y > 0 && y < CANVAS ? y + horizon - HORIZON_Y : y });
  return shapes.map(shape => ({ ...shape, points: shape.points.map(raise) }));
}

/** The shapes of each part of the backdrop that is all but hidden. */
function findHiddenParts(backdrop: Shape[], inFront: Shape[]): Shape[] {
  const occluders = findOccluders([...backdrop, ...inFront], 0);
  const inView = backdrop.filter((shape, depth) => {
    const visibleLength = sumBy(findVisibleLines(shape, occluders[depth]), measureLength);
    return visibleLength >= measureLength(shape.points) * LEAST_SHARE_IN_VIEW;
  });
  const partsInView = new Set(inView.map(shape => shape.part));
  return backdrop.filter(shape => isOutline(shape) && !partsInView.has(shape.part));
}

/** The shapes of each loose part that is gone, or that was several and is now only one. */
function findCrowdedOutParts(wanted: Shape[][], placed: Shape[][]): Shape[] {
  const countPart = (clusters: Shape[][], part?: string) =>
    clusters.filter(([shape]) => shape.part === part).length;
  return wanted.flat().filter(({ part }) => {
    const needed = Math.min(LEAST_FOR_A_PLURAL, countPart(wanted, part));
    return countPart(placed, part) < needed;
  });
}
