import { getCentre, type Point } from '../../../../../common/geometry';
import { measureExtent } from '../../format/sketch';
import { findArm } from '../figure/arms';
import { findMouthCentre } from '../figure/face/findFace';
import { removeParts } from '../geometry/crop';
import { findEdge, type Side } from '../geometry/measure';
import { findPartCentre, PART_GROUPS } from '../parts';
import type { SceneFigure } from '../sceneFigure';
import type { Spot } from './relationTable';

const SPOT_FINDERS: Record<Spot, (figure: SceneFigure, side: Side) => Point | undefined> = {
  hand: (figure, side) => findArm(figure, side)?.hand,
  neck: ({ anchors }, side) => anchors.neck?.[side === 1 ? 1 : 0],
  mouth: findMouthCentre,
  eye: figure => findPartCentre(figure, PART_GROUPS.eyes),
  edge: (figure, side) => findEdge(figure, { x: side, y: 0 }),
  middle: figure => getCentre(measureExtent(removeFloatingMarks(figure))),
};

/** The first of the spots that the figure has. `side` is where its partner is. */
export const findSpot = (figure: SceneFigure, spots: Spot[], side: Side) =>
  spots.map(spot => SPOT_FINDERS[spot](figure, side)).find(point => point !== undefined);

/** Speed lines and sparkles take no room between two figures. */
export const removeFloatingMarks = (figure: SceneFigure) =>
  removeParts(figure, PART_GROUPS.floating);
