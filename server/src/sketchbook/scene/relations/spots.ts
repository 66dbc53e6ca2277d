import { getCentre, measureBounds, type Point } from '../../../../../common/geometry';
import { measureExtent, type Shape } from '../../format/sketch';
import { findEdge } from '../figure/holding';
import { removeParts } from '../geometry/crop';
import { getMidpoint, type Side } from '../geometry/measure';
import { findPartShapes, PART_GROUPS } from '../parts';
import type { SceneFigure } from '../sceneFigure';
import { findArm } from './arms';
import type { Spot } from './relationTable';

const SPOT_FINDERS: Record<Spot, (figure: SceneFigure, side: Side) => Point | undefined> = {
  hand: (figure, side) => findArm(figure, side)?.hand,
  neck: ({ anchors }, side) => anchors.neck?.[side === 1 ? 1 : 0],
  mouth: figure => findMouth(figure),
  eye: figure => findMiddle(findPartShapes(figure, PART_GROUPS.eyes)),
  edge: (figure, side) => findEdge(figure, { x: side, y: 0 }),
  middle: figure => getCentre(measureExtent(removeFloatingMarks(figure))),
};

/** The first of the spots that the figure has. `side` is where its partner is. */
export const findSpot = (figure: SceneFigure, spots: Spot[], side: Side) =>
  spots.map(spot => SPOT_FINDERS[spot](figure, side)).find(point => point !== undefined);

/** Speed lines and sparkles take no room between two figures. */
export const removeFloatingMarks = (figure: SceneFigure) =>
  removeParts(figure, PART_GROUPS.floating);

function findMouth(figure: SceneFigure) {
  const anchor = figure.anchors.mouth ?? figure.anchors.jaws;
  return anchor ? getMidpoint(anchor) : findMiddle(findPartShapes(figure, ['mouth', 'beak']));
}

export const findMiddle = (shapes: Shape[]) =>
  shapes.length > 0 ? getCentre(measureBounds(shapes.flatMap(shape => shape.points))) : undefined;
