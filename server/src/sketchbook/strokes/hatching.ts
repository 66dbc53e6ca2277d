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

const SAMPLE_GAP = 5;
const SHORTEST_HATCH = 14;
/** Neighbouring lines start at slightly different tones, so that a shadow fades out. */
const FEATHERING = [0, 0.17, 0.06, 0.14];
/** Where to look for a shape in front that throws its shadow here. */
const TOWARDS_LIGHT = { x: -16, y: -26 };

/** A layer covers whatever is at least as dark as `fromTone`. `bend` curves it round the form. */
type Layer = { step: string; degrees: number; gap: number; bend: number; fromTone: number };

const FORM_LAYERS: Layer[] = [
  { step: 'shade', degrees: -28, gap: 10, bend: 0.38, fromTone: 0.62 },
  { step: 'deepenShade', degrees: 38, gap: 10, bend: 0.25, fromTone: 0.98 },
];
const CAST_LAYERS: Layer[] = [{ step: 'castShadow', degrees: 0, gap: 8, bend: 0, fromTone: 0 }];

const plane = (tone: number): Form => ({ getHeight: () => 0, getTone: () => tone });

function createForm({ shade, points }: Shape): Form {
  if (shade === 'round') return inflate(points);
  return plane(shade === 'dark' ? 2 : 0.8);
}

/**
 * The hatching of one shape, layer by layer. `toneAt` replaces the modelled light with tones
 * from elsewhere, such as a photo's own shadows.
 */
export function hatchShape(shape: Shape, isCovered: Region, getTone?: Form['getTone']) {
  if (!shape.shade) return [];
  const form = createForm(shape);
  const isInside = createRegion(shape.points);
  const getLitTone = (point: Point) =>
    form.getTone(point) +
    (isCovered({ x: point.x + TOWARDS_LIGHT.x, y: point.y + TOWARDS_LIGHT.y }) &&
    isCovered({ x: point.x + TOWARDS_LIGHT.x * 4, y: point.y + TOWARDS_LIGHT.y * 4 })
      ? 0.55
      : 0);
  const darkerThan =
    (tone: number): Region =>
    point =>
      isInside(point) && !isCovered(point) && (getTone ?? getLitTone)(point) >= tone;

  return (shape.shade === 'cast' ? CAST_LAYERS : FORM_LAYERS).map(layer => {
    const lines = contoursOver(measureBounds(shape.points), form, layer)
      .flatMap((contour, index) =>
        clipToRegion(contour, darkerThan(layer.fromTone + FEATHERING[index % FEATHERING.length])),
      )
      .filter(line => measureLength(line) >= SHORTEST_HATCH);
    return { step: layer.step, lines };
  });
}

/** Parallel lines, each pushed sideways by the form's height, as slices through it would be. */
function contoursOver(box: Box, form: Form, { degrees, gap, bend }: Layer): Point[][] {
  const centre = getCentre(box);
  const reach = Math.hypot(box.width, box.height) / 2;
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const at = (along: number, across: number): Point => ({
    x: centre.x + along * cos - across * sin,
    y: centre.y + along * sin + across * cos,
  });

  const contours: Point[][] = [];
  for (let across = -reach; across <= reach; across += gap) {
    const contour: Point[] = [];
    for (let along = -reach; along <= reach; along += SAMPLE_GAP * 2) {
      contour.push(at(along, across + bend * form.getHeight(at(along, across))));
    }
    contours.push(densify(contour, SAMPLE_GAP));
  }
  return contours;
}
