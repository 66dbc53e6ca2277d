import { mean } from 'es-toolkit';
import {
  interpolatePoint,
  measureBounds,
  clamp,
  distance,
  type Point,
} from '../../../../common/geometry';
import { densify } from '../../sketchbook/strokes/regions';
import { rimOf } from './ellipses';
import type { Face } from './face';
import { stepFrom, type Polyline } from '../raster/lines';
import { sampleBilinear, type Plane } from '../raster/plane';
import { quantiles } from '../../../../common/statistics';

// Tracing a face's few pixels gives a grimace. So tidy shapes are fitted to them instead, and
// drawn only where the photo bears them out. Sizes are shares of the span between the eyes.

const PUPIL = { least: 0.1, most: 0.17, narrowest: 0.5, widest: 0.88 };
const NOSE = { least: 0.12, most: 0.3 };
const IRIS = {
  radii: [0.17, 0.19, 0.21, 0.24, 0.27, 0.31],
  widths: [0.75, 0.9, 1.05],
  shifts: [-0.04, -0.02, 0, 0.02, 0.04],
  leastContrast: 24,
};
const LIP = {
  drops: [0.02, 0.05, 0.08, 0.12, 0.16, 0.2, 0.25, 0.3],
  widths: [0.3, 0.4, 0.5],
  sags: [0, 0.05, 0.1, 0.15],
  leastContrast: 7,
};
const LIP_POINTS = 12;

export function pupilsOf({ eyes, span, tilt }: Face): Polyline[] {
  const radius = clamp(mean(eyes.map(eye => eye.radius)), PUPIL.least * span, PUPIL.most * span);
  const shapes = eyes.map(eye => measureBounds(eye.edge)).map(box => box.width / box.height);
  const width = clamp(mean(shapes), PUPIL.narrowest, PUPIL.widest);
  return eyes.map(({ centre }) => rimOf({ centre, radii: [radius * width, radius], angle: tilt }));
}

export function noseOf({ nose, span, tilt }: Face): Polyline {
  const radius = clamp(nose.radius, NOSE.least * span, NOSE.most * span);
  // Of a pale nose only the dark underside is found, so it grows upwards.
  const centre = stepFrom(nose.centre, tilt - Math.PI / 2, Math.max(0, radius - nose.radius));
  return rimOf({ centre, radii: [radius * 1.25, radius * 0.9], angle: tilt });
}

/** A ring round each pupil, where the eyes are pale inside a dark rim. */
export function irisesOf({ eyes, span, tilt }: Face, lightness: Plane): Polyline[] {
  const irises = eyes.map(({ centre: pupil, radius: pupilRadius }) => {
    const centres = IRIS.shifts.flatMap(x =>
      IRIS.shifts.map(y => ({ x: pupil.x + x * span, y: pupil.y + y * span })),
    );
    const fits = centres.flatMap(centre =>
      IRIS.radii.flatMap(share =>
        IRIS.widths.map(width => {
          const radius = Math.max(share * span, 1.8 * pupilRadius);
          const rim = rimOf({ centre, radii: [radius * width, radius], angle: tilt });
          const inside = (point: Point) => interpolatePoint(point, centre, 0.25);
          return { lines: [rim], contrast: contrastOf(rim, inside, lightness) };
        }),
      ),
    );
    return clearestOf(fits);
  });
  const bothShow = mean(irises.map(iris => iris.contrast)) >= IRIS.leastContrast;
  return bothShow ? irises.flatMap(iris => iris.lines) : [];
}

/** An animal's upper lip: down from the nose, then a curve to each side. */
export function lipsOf(face: Face, lightness: Plane): Polyline[] {
  const { span, tilt } = face;
  const below = (point: Point, share: number) => stepFrom(point, tilt + Math.PI / 2, share * span);
  const chin = below(face.nose.centre, 1);
  const root = noseOf(face).reduce((a, b) => (distance(b, chin) < distance(a, chin) ? b : a));
  const curveOf = (from: Point, width: number, sag: number) =>
    Array.from({ length: LIP_POINTS + 1 }, (_, i) => {
      const along = i / LIP_POINTS;
      const bow = 0.3 * Math.abs(width) * Math.sin(Math.PI * along ** 0.8);
      return below(stepFrom(from, tilt, width * span * along), sag * along + bow);
    });

  const fits = LIP.drops.flatMap(drop =>
    LIP.widths.flatMap(width =>
      LIP.sags.map(sag => {
        const [left, right] = [-width, width].map(way => curveOf(below(root, drop), way, sag));
        const clearOfNose = [...left.slice(3), ...right.slice(3)];
        const contrast = contrastOf(clearOfNose, point => below(point, -0.1), lightness);
        return { lines: [[root, ...left], right], contrast };
      }),
    ),
  );
  const { lines, contrast } = clearestOf(fits);
  return contrast >= LIP.leastContrast ? lines.map(line => densify(line, 1)) : [];
}

const clearestOf = (fits: { lines: Polyline[]; contrast: number }[]) =>
  fits.reduce((best, fit) => (fit.contrast > best.contrast ? fit : best));

/** How much darker most of a line is than the points beside it. */
function contrastOf(line: Polyline, beside: (point: Point) => Point, lightness: Plane) {
  const drops = line.map(
    point => sampleBilinear(lightness, beside(point)) - sampleBilinear(lightness, point),
  );
  return quantiles(drops, 0.3)[0];
}
