import { memoize, uniq } from 'es-toolkit';
import { getCentre, measureBounds, type Point } from '../../../../common/geometry';
import { formatPartKey, parsePartKey } from '../../../../common/parts';
import partGroups from '../../../sketchbook/partGroups.json' with { type: 'json' };
import type { Shape, Sketch } from '../format/sketch';
import type { Subject } from '../library/subjects';

/** Parts that a scene treats alike. docs/scenes.md says what each group is for. */
export const PART_GROUPS = partGroups;

// A layout asks this thousands of times, of a few hundred keys.
const getPlainName = memoize((key: string) => parsePartKey(key).name);

/** Compares plain names, so a shape of `tail.2` is part of `tail`. */
export const isPartOf = ({ part = '' }: Shape, parts: readonly string[]) =>
  parts.includes(getPlainName(part));

/** A part counts even if another's outline holds it, as a body's may hold the legs. */
export const hasPart = ({ shapes }: Sketch, parts: readonly string[]) =>
  shapes.some(
    shape => isPartOf(shape, parts) || shape.holds?.some(({ name }) => parts.includes(name)),
  );

export const findPartShapes = ({ shapes }: Sketch, parts: readonly string[]) =>
  shapes.filter(shape => isPartOf(shape, parts));

/** The number that `numberFigure` gave a figure. */
export function getFigureNumber({ id, shapes }: Subject) {
  const own = shapes.find(shape => shape.subject === id && shape.part);
  return parsePartKey(own?.part ?? '').figure;
}

/** Renames the sketch's own steps. Those that all figures share, such as `construct`, stay. */
export function renameSteps<S extends Sketch>(sketch: S, rename: (step: string) => string): S {
  const shapes = sketch.shapes.map(shape =>
    sketch.steps.includes(shape.step) ? { ...shape, step: rename(shape.step) } : shape,
  );
  return { ...sketch, shapes, steps: uniq(sketch.steps.map(rename)) };
}

/**
 * The second figure's tail is `tail.2`, and its steps are numbered likewise, so that the coach
 * teaches and measures one figure at a time. What it holds has its own number already.
 */
export function numberFigure<S extends Sketch>(sketch: S, figure: number): S {
  if (figure === 1) return { ...sketch, steps: uniq(sketch.steps) };
  const addNumber = (key: string) =>
    parsePartKey(key).figure === 1 ? formatPartKey(key, figure) : key;
  const shapes = sketch.shapes.map(shape => ({
    ...shape,
    part: shape.part && addNumber(shape.part),
  }));
  return renameSteps({ ...sketch, shapes }, addNumber);
}

export function findPartCentre(sketch: Sketch, parts: readonly string[]): Point | undefined {
  const points = findPartShapes(sketch, parts).flatMap(shape => shape.points);
  return points.length > 0 ? getCentre(measureBounds(points)) : undefined;
}
