import * as z from 'zod';
import { boundsOf } from '../../../common/geometry';
import { CANVAS } from '../../../common/guide';
import type { Level } from '../../../common/levels';
import { linesOf, wordList } from '../drawing/readSketch';
import { extentOf, type Shape, type Sketch } from '../drawing/sketch';
import { ellipsePath } from '../drawing/svgShapes';
import { shelf } from './shelf';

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

export const subjects = shelf('subjects');

const built = new Map<string, Subject>();

/** One request asks for the same subject several times, so each is built once. */
export function subjectAt(level: Level, id: string): Subject {
  const key = `${level} ${id}`;
  const subject = built.get(key) ?? buildSubject(level, id);
  built.set(key, subject);
  return subject;
}

function buildSubject(level: Level, id: string): Subject {
  const facts = subjectAttributes.parse(subjects.open(id, 'kid').attributes);
  const { shapes, steps, anchors } = subjects.open(id, level);
  const shadow = facts.lives === 'land' ? [castShadowUnder(shapes)] : [];
  return { id, ...facts, steps, anchors, shapes: [...shadow, ...shapes] };
}

/** A flat pool that starts under the feet and falls away from the light. */
function castShadowUnder(shapes: Shape[]): Shape {
  const extent = extentOf({ shapes });
  const ground = extent.y + extent.height;
  const lines = shapes.filter(shape => shape.role === 'line').flatMap(shape => shape.points);
  const feet = boundsOf(lines.filter(point => point.y > ground - 45));
  const left = feet.x + feet.width * 0.05;
  const right = Math.min(CANVAS - 10, feet.x + feet.width + 60 + extent.height * 0.16);
  const [points] = linesOf(ellipsePath((left + right) / 2, ground - 6, (right - left) / 2, 36));
  return { points, width: 0, fill: 'none', role: 'shade', step: 'castShadow', shade: 'cast' };
}
