import {
  measureBounds,
  getCentre,
  measureLength,
  type Box,
  type Point,
} from '../../../../common/geometry';
import { inflate, type Form } from './inflate';
import { densify, createRegion, clipToRegion, type Region } from './regions';
import type { Shape } from '../format/sketch';

// Lengths are in canvas units. A tone of 0 faces the light, and 1 is turned away from it.
const FLAT_TONE = 0.8;
const DARK_TONE = 2;
const TONE_ADDED_BY_SHADOW = 0.55;
const SAMPLE_GAP = 5;
const SHORTEST_HATCH = 14;
/** Neighbouring lines start at slightly different tones, so that a shadow fades out. */
const FEATHERING = [0, 0.17, 0.06, 0.14];
/** A point is in shadow when shapes in front cover both of these offsets from it. */
const TOWARDS_LIGHT = [
  { x: -16, y: -26 },
  { x: -64, y: -104 },
];

export const SHADOW_REACH = Math.max(...TOWARDS_LIGHT.flatMap(({ x, y }) => [-x, -y]));

/** A layer covers whatever is at least as dark as `fromTone`. `bend` curves it round the form. */
type Layer = { step: string; degrees: number; gap: number; bend: number; fromTone: number };

const FORM_LAYERS: Layer[] = [
  { step: 'shade', degrees: -28, gap: 10, bend: 0.38, fromTone: 0.62 },
  { step: 'deepenShade', degrees: 38, gap: 10, bend: 0.25, fromTone: 0.98 },
];
const CAST_LAYERS: Layer[] = [{ step: 'castShadow', degrees: 0, gap: 8, bend: 0, fromTone: 0 }];

const createPlane = (tone: number): Form => ({ getHeight: () => 0, getTone: () => tone });

function createForm({ shade, points }: Shape): Form {
  if (shade === 'round') return inflate(points);
  return createPlane(shade === 'dark' ? DARK_TONE : FLAT_TONE);
}

/**
 * The hatching of one shape, layer by layer. `getTone` replaces the modelled light with tones
 * from elsewhere, such as a photo's own shadows.
 */
export function hatchShape(shape: Shape, isCovered: Region, getTone?: Form['getTone']) {
  if (!shape.shade) return [];
  const form = createForm(shape);
  const isInside = createRegion(shape.points);
  const isInShadow = ({ x, y }: Point) =>
    TOWARDS_LIGHT.every(offset => isCovered({ x: x + offset.x, y: y + offset.y }));
  const getLitTone = (point: Point) =>
    form.getTone(point) + (isInShadow(point) ? TONE_ADDED_BY_SHADOW : 0);
  const selectDarkerThan =
    (tone: number): Region =>
    point =>
      isInside(point) && !isCovered(point) && (getTone ?? getLitTone)(point) >= tone;

  return (shape.shade === 'cast' ? CAST_LAYERS : FORM_LAYERS).map(layer => {
    const lines = traceContours(measureBounds(shape.points), form, layer)
      .flatMap((contour, index) =>
        clipToRegion(
          contour,
          selectDarkerThan(layer.fromTone + FEATHERING[index % FEATHERING.length]),
        ),
      )
      .filter(line => measureLength(line) >= SHORTEST_HATCH);
    return { step: layer.step, lines };
  });
}

/** Parallel lines, each pushed sideways by the form's height, as slices through it would be. */
function traceContours(box: Box, form: Form, { degrees, gap, bend }: Layer): Point[][] {
  const centre = getCentre(box);
  const reach = Math.hypot(box.width, box.height) / 2;
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const toCanvas = (along: number, across: number): Point => ({
    x: centre.x + along * cos - across * sin,
    y: centre.y + along * sin + across * cos,
  });

  const contours: Point[][] = [];
  for (let across = -reach; across <= reach; across += gap) {
    const contour: Point[] = [];
    for (let along = -reach; along <= reach; along += SAMPLE_GAP * 2) {
      contour.push(toCanvas(along, across + bend * form.getHeight(toCanvas(along, across))));
    }
    contours.push(densify(contour, SAMPLE_GAP));
  }
  return contours;
}
