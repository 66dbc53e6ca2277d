import { pointsOnPath } from 'points-on-path';
import svgpath from 'svgpath';
import { parseSync, type INode } from 'svgson';
import * as z from 'zod';
import type { Point } from '../../../../common/geometry';
import { STROKE_ROLES } from '../../../../common/guide';
import { LEVELS } from '../../../../common/levels';
import { ANCHORS, SHADES, type Sketch } from './sketch';
import { toPathData, type Attributes } from './svgShapes';

const CURVE_TOLERANCE = 0.5;

const shapeAttributes = z.object({
  fill: z.enum(['none', 'white', 'black']),
  stroke: z.string(),
  'stroke-width': z.coerce.number(),
  'data-step': z.string().default('construct'),
  'data-role': z.enum(STROKE_ROLES).default('line'),
  'data-part': z.string().optional(),
  'data-level': z.enum(LEVELS).optional(),
  'data-shade': z.enum(SHADES).optional(),
  'data-anchor': z.enum(ANCHORS).optional(),
});

/** Reads a file in the sketchbook's format. `attributes` are those of its `<svg>` element. */
export function readSketch(svg: string): Sketch & { attributes: Attributes } {
  const root = parseSync(svg);
  const sketch: Sketch = {
    shapes: [],
    anchors: {},
    steps: splitOnSpaces(root.attributes['data-steps']),
  };

  for (const leaf of listShapeElements(root, {})) {
    const given = shapeAttributes.parse(leaf.attributes);
    const lines = flattenPath(toPathData(leaf.name, leaf.attributes), leaf.attributes.transform);
    if (given['data-anchor']) {
      sketch.anchors[given['data-anchor']] = [lines[0][0], lines[0][1]];
      continue;
    }
    for (const points of lines) {
      sketch.shapes.push({
        points,
        width: given.stroke === 'none' ? 0 : given['stroke-width'],
        fill: given.fill,
        role: given['data-role'],
        step: given['data-step'],
        part: given['data-part'],
        level: given['data-level'],
        shade: given['data-shade'],
      });
    }
  }
  return { ...sketch, attributes: root.attributes };
}

const splitOnSpaces = (list = '') => list.split(/\s+/).filter(Boolean);

/** An attribute that lists words, and may be left out. */
export const wordList = z.string().optional().transform(splitOnSpaces);

/** SVG path data as polylines, one for each subpath. */
export function flattenPath(pathData: string, transform = ''): Point[][] {
  const plain = svgpath(pathData).abs().unarc().unshort().transform(transform).toString();
  return pointsOnPath(plain, CURVE_TOLERANCE).map(line => line.map(([x, y]) => ({ x, y })));
}

/** The shape elements, each with the attributes that it inherits from its groups. */
function listShapeElements(
  node: INode,
  inherited: Attributes,
): { name: string; attributes: Attributes }[] {
  const transform = `${inherited.transform ?? ''} ${node.attributes.transform ?? ''}`;
  const attributes = { ...inherited, ...node.attributes, transform };
  return node.name === 'svg' || node.name === 'g'
    ? node.children.flatMap(child => listShapeElements(child, attributes))
    : [{ name: node.name, attributes }];
}
