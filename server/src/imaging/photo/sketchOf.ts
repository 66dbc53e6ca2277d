import simplify from 'simplify-js';
import {
  measureBounds,
  getCentre,
  clamp,
  measureLength,
  type Box,
} from '../../../../common/geometry';
import { isChildLevel, MIN_STEPS, type Level } from '../../../../common/levels';
import type photoTexts from '../../../text/en/photo.json';
import { moveSketch, type Shape, type Sketch } from '../../sketchbook/format/sketch';
import { constructionOf } from './construction';
import { contoursOf } from './contours';
import { isRing, downsampleLine, type Polyline } from '../raster/lines';
import type { Tracing } from './tracing';
import { onCanvas } from './view';

type StepKey = keyof typeof photoTexts | 'thenTheRest';

const OUTLINE_THIRDS = ['beginOutline', 'continueOutline', 'finishOutline'] as const;
const PLACES = ['Top', 'Middle', 'Bottom'] as const;
const WIDTH = { outline: 9, pattern: 6, spots: 6 };
const LONGEST_SMALL_LINE = 50;
/** A stroke's size is limited, and the spiral that fills a spot repeats its points many times. */
const MOST_POINTS = { outline: 1200, pattern: 1200, spots: 23 };
/** One side must be this many times the other for an outline to be called tall or wide. */
const OBLONG = 1.15;

/** Sorts a tracing into steps: outline, inner lines from the top down, spots, small details. */
export function sketchOf(tracing: Tracing, level: Level): Sketch {
  const box = measureBounds([...tracing.outline, ...tracing.innerLines].flat());
  const outline = outlineShapesOf(tracing, level);
  const spots = spotShapesOf(tracing, box);
  // Spots lie at the back, since a filled shape hides the lines behind it.
  const shapes = [
    ...(isChildLevel(level) ? [] : underdrawingOf(tracing)),
    ...spots,
    ...innerShapesOf(tracing, box, level),
    ...outline,
  ];
  const steps = [
    ...outline.map(shape => shape.step),
    ...PLACES.map(place => `lines${place}`),
    'thenTheRest',
    ...spots.map(shape => shape.step),
    'smallLines',
  ];
  return moveSketch({ shapes, steps, anchors: {} }, onCanvas);
}

function shapeOf(line: Polyline, part: keyof typeof WIDTH, step: StepKey): Shape {
  const points = downsampleLine(MOST_POINTS[part], line);
  return { points, part, step, width: WIDTH[part], fill: 'none', role: 'line' };
}

function placeOf(line: Polyline, whole: Box) {
  const share = (getCentre(measureBounds(line)).y - whole.y) / Math.max(1, whole.height);
  return PLACES[clamp(Math.floor(share * PLACES.length), 0, PLACES.length - 1)];
}

function placeOfAll(lines: Polyline[], whole: Box) {
  const centres = lines.map(line => getCentre(measureBounds(line)));
  const isScattered = measureBounds(centres).height > whole.height / PLACES.length;
  return isScattered ? 'AllOver' : placeOf(centres, whole);
}

function outlineShapesOf({ source, outline, innerLines, spots }: Tracing, level: Level): Shape[] {
  if (outline.length + innerLines.length + spots.length < MIN_STEPS) return inThirds(outline);
  if (source === 'drawing') {
    return outline.map(line => ({
      ...shapeOf(line, 'outline', 'longestLines'),
      width: WIDTH.pattern,
    }));
  }
  return outline.map(line => shapeOf(line, 'outline', outlineStepOf(outline[0], level)));
}

/** A plain ball is one line, and a guide needs three steps. */
function inThirds([main, ...others]: Polyline[]) {
  const third = Math.ceil(main.length / OUTLINE_THIRDS.length);
  return [
    ...OUTLINE_THIRDS.map((step, i) =>
      shapeOf(main.slice(i * third, (i + 1) * third + 1), 'outline', step),
    ),
    ...others.map(line => shapeOf(line, 'outline', 'finishOutline')),
  ];
}

function outlineStepOf(outline: Polyline, level: Level): StepKey {
  if (!isChildLevel(level)) return 'contour';
  if (!isRing(outline)) return 'openOutline';
  if (level === 'toddler') return 'bigShape';
  const { width, height } = measureBounds(outline);
  if (height > width * OBLONG) return 'tallOutline';
  return width > height * OBLONG ? 'wideOutline' : 'evenOutline';
}

function innerShapesOf({ innerLines, details }: Tracing, box: Box, level: Level) {
  const long = innerLines.filter(line => measureLength(line) > LONGEST_SMALL_LINE);
  const small = [...details, ...innerLines.filter(line => !long.includes(line))];
  // A toddler's lines share one step, since merged steps would say too many words.
  const stepOf = (line: Polyline): StepKey => {
    const place = level === 'toddler' ? placeOfAll(long, box) : placeOf(line, box);
    return place === 'AllOver' ? 'thenTheRest' : `lines${place}`;
  };
  return [
    ...long.map(line => shapeOf(line, 'pattern', stepOf(line))),
    ...small.map(line => shapeOf(line, 'pattern', 'smallLines')),
  ];
}

function spotShapesOf({ spots }: Tracing, box: Box): Shape[] {
  return spots.map(ring => ({
    ...shapeOf(ring, 'spots', `spots${placeOfAll(spots, box)}`),
    fill: 'black',
  }));
}

/** Construction shapes, and an undrawn copy of a real thing for the hatching to fill. */
function underdrawingOf({ source, mask }: Tracing): Shape[] {
  const construction = constructionOf(mask).map((points): Shape => ({
    points,
    width: 1,
    fill: 'none',
    role: 'construction',
    step: 'construct',
  }));
  if (source === 'drawing') return construction;
  const body = simplify(contoursOf(mask)[0].points);
  return [...construction, { ...shapeOf(body, 'outline', 'shade'), width: 0, shade: 'round' }];
}
