import simplify from 'simplify-js';
import type { Point } from '../../../../common/geometry';
import type { TextFiles } from '../../language/text/TextKey';
import { flattenPath } from '../../sketchbook/format/readSketch';
import type { Shape } from '../../sketchbook/format/sketch';
import { densify } from '../../sketchbook/strokes/regions';
import { downsampleLine, type Polyline } from '../raster/lines';

/** In canvas units, as in the sketchbook's files. */
export const STROKE_WIDTH = { outline: 9, inner: 6, fine: 4 };
/** A stroke's size is limited, and the spiral that fills a dot repeats its points many times. */
const MAX_POINTS = { line: 1200, dot: 23 };

/** The key of the sentence that teaches a step. */
export type StepKey =
  keyof TextFiles['steps'] | keyof TextFiles['photo'] | keyof TextFiles['photo']['portraitChild'];

export type Traits = Partial<Omit<Shape, 'points'>> & { step: StepKey };

/** A line that we cannot name. Its cue calls it "one line" or "the next line". */
export const UNNAMED_LINE = { part: 'innerLines', label: 'one' } as const;

export const createLine = (line: Polyline, traits: Traits): Shape => ({
  points: downsampleLine(MAX_POINTS.line, line),
  width: STROKE_WIDTH.inner,
  fill: 'none',
  role: 'line',
  ...traits,
});

/** A ring that is coloured in. It hides the shapes that come before it. */
export const createDot = (ring: Polyline, traits: Traits) =>
  createLine(downsampleLine(MAX_POINTS.dot, ring), { fill: 'black', ...traits });

export const createConstructionLine = (line: Polyline, part?: string) =>
  createLine(line, { role: 'construction', step: 'construct', part });

/** An area with no line of its own, which Teen and Adult hatch where the photo is in shadow. */
export const createHatchedArea = (ring: Polyline, part?: string) =>
  createLine(simplify(ring), { width: 0, shade: 'round', step: 'shade', part });

/** `tilt` is in radians. A mirrored path is flipped from left to right before it is tilted. */
type Place = { origin: Point; scale: number; tilt: number; isMirrored?: boolean };

/** An SVG path that is drawn round the origin, as a line at its place in the view. */
export function placePath(path: string, { origin, scale, tilt, isMirrored }: Place): Polyline {
  const degrees = (tilt * 180) / Math.PI;
  const scaleX = isMirrored ? -scale : scale;
  const transform = `translate(${origin.x} ${origin.y}) rotate(${degrees}) scale(${scaleX} ${scale})`;
  return densify(flattenPath(path, transform)[0], 1);
}
