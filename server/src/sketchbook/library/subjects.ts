import * as z from 'zod';
import { measureBounds } from '../../../../common/geometry';
import { CANVAS } from '../../../../common/guide';
import type { Level } from '../../../../common/levels';
import { COLOURS } from '../format/palette';
import { flattenPath, wordList } from '../format/readSketch';
import { measureExtent, type Shape, type Sketch } from '../format/sketch';
import { ellipsePath } from '../format/svgShapes';
import { memoizeRecentFiles, openSketchFolder } from './sketchFolder';

// Lengths are in canvas units.
const FOOT_HEIGHT = 45;
const SHADOW = {
  insetShare: 0.05,
  leastReach: 60,
  reachPerHeight: 0.16,
  margin: 10,
  lift: 6,
  halfDepth: 36,
};

const subjectAttributes = z
  .object({
    'data-lives': z.enum(['land', 'air', 'water', 'surface', 'space', 'alone']),
    'data-size': z.coerce.number().min(1).max(5),
    'data-settings': wordList,
    'data-colours': wordList.pipe(z.array(z.enum(COLOURS)).min(1).max(3)),
  })
  .transform(given => ({
    lives: given['data-lives'],
    size: given['data-size'],
    settings: given['data-settings'],
    colours: given['data-colours'],
  }));

export type Subject = Sketch & { id: string } & z.infer<typeof subjectAttributes>;

export const subjects = openSketchFolder('subjects');

// One request asks for the same subject several times.
const buildRecentSubject = memoizeRecentFiles(buildSubject);

/** A variant, such as `run`, is another drawing of the subject in `<id>.<variant>.svg`. */
export function loadSubject(id: string, level?: Level, variant?: string): Subject {
  return buildRecentSubject(subjects.pickFile(variant ? `${id}.${variant}` : id, level));
}

function buildSubject(file: string): Subject {
  const [id] = file.split('.');
  const facts = subjectAttributes.parse(subjects.open(id).attributes);
  const { shapes, steps, anchors } = subjects.open(file);
  const shadow = facts.lives === 'land' ? [createCastShadow(shapes)] : [];
  const ownShapes = [...shadow, ...shapes].map(shape => ({ ...shape, subject: id }));
  return { id, ...facts, steps, anchors, shapes: ownShapes };
}

/** A flat pool that starts under the feet and falls away from the light. */
function createCastShadow(shapes: Shape[]): Shape {
  const extent = measureExtent({ shapes });
  const ground = extent.y + extent.height;
  const lines = shapes.filter(shape => shape.role === 'line');
  const feet = measureBounds(
    lines.flatMap(({ points }) => points.filter(({ y }) => y > ground - FOOT_HEIGHT)),
  );
  const left = feet.x + feet.width * SHADOW.insetShare;
  const reach = SHADOW.leastReach + extent.height * SHADOW.reachPerHeight;
  const right = Math.min(CANVAS - SHADOW.margin, feet.x + feet.width + reach);
  const [points] = flattenPath(
    ellipsePath((left + right) / 2, ground - SHADOW.lift, (right - left) / 2, SHADOW.halfDepth),
  );
  return { points, width: 0, fill: 'none', role: 'shade', step: 'castShadow', shade: 'cast' };
}
