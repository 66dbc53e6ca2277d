import { readFileSync, writeFileSync } from 'node:fs';
import { sortBy } from 'es-toolkit';
import { parseSync, type INode } from 'svgson';
import { listShapeElements, readSketch } from '../../../server/src/sketchbook/format/readSketch';
import type { Shape } from '../../../server/src/sketchbook/format/sketch';

/** A sketch together with its file's elements, whose attributes can be changed and saved. */
export function openForEditing(path: string) {
  const svg = readFileSync(path, 'utf8');
  const root = parseSync(svg);
  const sketch = readSketch(svg);
  const nodeOfEachShape = listShapeElements(root)
    .filter(({ attributes }) => !attributes['data-anchor'])
    .flatMap(({ node, lines }) => lines.map(() => node));
  return {
    root,
    sketch,
    getNode: ({ points }: Shape) =>
      nodeOfEachShape[sketch.shapes.findIndex(shape => shape.points === points)],
    save: () => writeFileSync(path, formatElement(root, '')),
  };
}

/** One element to a line, like the rest of the sketchbook. */
function formatElement({ name, attributes, children }: INode, indent: string): string {
  const geometryLast = sortBy(Object.entries(attributes), [
    ([key]) => Number(key === 'd' || key === 'points'),
  ]);
  const tag = [name, ...geometryLast.map(([key, value]) => `${key}="${value}"`)].join(' ');
  if (children.length === 0) return `${indent}<${tag}/>\n`;
  const inner = children.map(child => formatElement(child, `${indent}  `)).join('');
  return `${indent}<${tag}>\n${inner}${indent}</${name}>\n`;
}
