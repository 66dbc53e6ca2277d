import * as z from 'zod';
import { measureBounds } from '../../../../common/geometry';
import { CANVAS } from '../../../../common/guide';
import type { Level } from '../../../../common/levels';
import { flattenPath, wordList } from '../format/readSketch';
import { measureExtent, type Shape, type Sketch } from '../format/sketch';
import { ellipsePath } from '../format/svgShapes';
import { openSketchFolder } from './sketchFolder';

export const COLOURS = [
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
  'brown',
  'grey',
  'black',
  'white',
] as const;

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

const built = new Map<string, Subject>();

/** One request asks for the same subject several times, so each is built once. */
export function loadSubject(id: string, level?: Level): Subject {
  const key = `${level} ${id}`;
  const subject = built.get(key) ?? buildSubject(id, level);
  built.set(key, subject);
  return subject;
}

function buildSubject(id: string, level?: Level): Subject {
  const facts = subjectAttributes.parse(subjects.open(id).attributes);
  const { shapes, steps, anchors } = subjects.open(id, level);
  const shadow = facts.lives === 'land' ? [castShadowUnder(shapes)] : [];
  return { id, ...facts, steps, anchors, shapes: [...shadow, ...shapes] };
}

/** A flat pool that starts under the feet and falls away from the light. */
function castShadowUnder(shapes: Shape[]): Shape {
  const extent = measureExtent({ shapes });
  const ground = extent.y + extent.height;
  const lines = shapes.filter(shape => shape.role === 'line').flatMap(shape => shape.points);
  const feet = measureBounds(lines.filter(point => point.y > ground - 45));
  const left = feet.x + feet.width * 0.05;
  const right = Math.min(CANVAS - 10, feet.x + feet.width + 60 + extent.height * 0.16);
  const [points] = flattenPath(ellipsePath((left + right) / 2, ground - 6, (right - left) / 2, 36));
  return { points, width: 0, fill: 'none', role: 'shade', step: 'castShadow', shade: 'cast' };
}
