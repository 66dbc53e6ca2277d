import { partition } from 'es-toolkit';
import {
  clamp,
  getCentre,
  measureBounds,
  measureLength,
  type Box,
} from '../../../../common/geometry';
import { isChildLevel, MIN_STEPS, type Level } from '../../../../common/levels';
import type { Shape } from '../../sketchbook/format/sketch';
import { isRing, type Polyline } from '../raster/lines';
import { createDot, createLine, STROKE_WIDTH, UNNAMED_LINE, type StepKey } from './shapes';
import type { Tracing } from './tracing';

/** The lines of a thing or a line drawing. Only a face's have names, so the rest are taught by place. */
type TracedLines = {
  source: 'thing' | 'drawing';
  /** The lines to start with: the edge of a thing, or the longest lines of a drawing. */
  outline: Polyline[];
  innerLines: Polyline[];
  /** Rings to colour in. */
  spots: Polyline[];
  face: Shape[];
};

const OUTLINE_THIRDS: StepKey[] = ['beginOutline', 'continueOutline', 'finishOutline'];
const PLACES = ['Top', 'Middle', 'Bottom'] as const;
const MAX_SMALL_LINE_PX = 50;
/** One side must be this many times the other for an outline to be called tall or wide. */
const OBLONG_RATIO = 1.15;

/** The order is the outline, the face, inner lines from the top down, spots, and small lines. */
export function sortIntoSteps(lines: TracedLines, level: Level): Pick<Tracing, 'shapes' | 'steps'> {
  const whole = measureBounds([...lines.outline, ...lines.innerLines].flat());
  const outline = createOutlineShapes(lines, level);
  const faceStep: StepKey = isChildLevel(level) ? 'wholeFace' : 'animalFace';
  const face = lines.face.map(shape => ({ ...shape, step: faceStep }));
  const spotsStep: StepKey = `spots${findSharedPlace(lines.spots, whole)}`;
  const spots = lines.spots.map(ring => createDot(ring, { part: 'spots', step: spotsStep }));
  const laterSteps: StepKey[] = [
    faceStep,
    'linesTop',
    'linesMiddle',
    'linesBottom',
    'thenTheRest',
    spotsStep,
    'smallLines',
  ];
  return {
    // Dots lie at the back, since a filled shape hides the lines behind it.
    shapes: [...spots, ...face, ...createInnerShapes(lines.innerLines, whole, level), ...outline],
    steps: [...outline.map(shape => shape.step), ...laterSteps],
  };
}

function findPlace(line: Polyline, whole: Box) {
  const shareDown = (getCentre(measureBounds(line)).y - whole.y) / Math.max(1, whole.height);
  return PLACES[clamp(Math.floor(shareDown * PLACES.length), 0, PLACES.length - 1)];
}

function findSharedPlace(lines: Polyline[], whole: Box) {
  const centres = lines.map(line => getCentre(measureBounds(line)));
  const areTogether =
    lines.length > 0 && measureBounds(centres).height <= whole.height / PLACES.length;
  return areTogether ? findPlace(centres, whole) : 'AllOver';
}

const createOutline = (line: Polyline, step: StepKey) =>
  createLine(line, { part: 'outline', step, width: STROKE_WIDTH.outline });

function createOutlineShapes(
  { source, outline, innerLines, spots, face }: TracedLines,
  level: Level,
) {
  const strokeCount = outline.length + innerLines.length + spots.length + face.length;
  if (strokeCount < MIN_STEPS) return splitIntoThirds(outline);
  if (source === 'drawing') {
    return outline.map(line => ({
      ...createOutline(line, 'longestLines'),
      width: STROKE_WIDTH.inner,
    }));
  }
  return outline.map(line => createOutline(line, chooseOutlineStep(outline[0], level)));
}

/** A plain ball is one line, and a guide needs three steps. */
function splitIntoThirds([main, ...others]: Polyline[]) {
  const third = Math.ceil(main.length / OUTLINE_THIRDS.length);
  return [
    ...OUTLINE_THIRDS.map((step, i) =>
      createOutline(main.slice(i * third, (i + 1) * third + 1), step),
    ),
    ...others.map(line => createOutline(line, 'finishOutline')),
  ];
}

function chooseOutlineStep(outline: Polyline, level: Level): StepKey {
  if (!isChildLevel(level)) return 'contour';
  if (!isRing(outline)) return 'openOutline';
  if (level === 'toddler') return 'bigShape';
  const { width, height } = measureBounds(outline);
  if (height > width * OBLONG_RATIO) return 'tallOutline';
  return width > height * OBLONG_RATIO ? 'wideOutline' : 'evenOutline';
}

function createInnerShapes(lines: Polyline[], whole: Box, level: Level) {
  const [long, small] = partition(lines, line => measureLength(line) > MAX_SMALL_LINE_PX);
  function chooseStep(line: Polyline): StepKey {
    // A toddler's lines share one step, since merged steps would say too many words.
    const place = level === 'toddler' ? findSharedPlace(long, whole) : findPlace(line, whole);
    return place === 'AllOver' ? 'thenTheRest' : `lines${place}`;
  }
  return [
    ...long.map(line => createLine(line, { ...UNNAMED_LINE, step: chooseStep(line) })),
    ...small.map(line => createLine(line, { ...UNNAMED_LINE, step: 'smallLines' })),
  ];
}
