import type { Sketch } from '../format/sketch';
import { listShapes } from './geometry/measure';
import type { SceneFigure } from './sceneFigure';

/**
 * Figures that keep their places beside each other, from back to front, and the pieces that
 * belong to none of them alone, such as a rope or hearts.
 */
export type Group = { behind: Sketch; figures: SceneFigure[]; inFront: Sketch };

export const joinSketches = (sketches: Sketch[]): Sketch => ({
  shapes: listShapes(sketches),
  steps: sketches.flatMap(sketch => sketch.steps),
  anchors: {},
});

export const createGroup = (figures: SceneFigure[]): Group => ({
  behind: joinSketches([]),
  figures,
  inFront: joinSketches([]),
});

export const joinGroups = (groups: Group[]): Group => ({
  behind: joinSketches(groups.map(group => group.behind)),
  figures: groups.flatMap(group => group.figures),
  inFront: joinSketches(groups.map(group => group.inFront)),
});

export const listSketches = ({ behind, figures, inFront }: Group) => [behind, ...figures, inFront];

export const moveGroup = (group: Group, move: <S extends Sketch>(sketch: S) => S): Group => ({
  behind: move(group.behind),
  figures: group.figures.map(figure => move(figure)),
  inFront: move(group.inFront),
});
