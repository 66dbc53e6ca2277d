import { omit } from 'es-toolkit';
import { pointsOnPath } from 'points-on-path';
import svgpath from 'svgpath';
import { parseSync, type INode } from 'svgson';
import * as z from 'zod';
import type { Point } from '../../../../common/geometry';
import { STROKE_ROLES } from '../../../../common/guide';
import { LEVELS } from '../../../../common/levels';
import { attachFacts } from './attachFacts';
import { parseFacts } from './facts';
import { isPaint, type Paint } from './palette';
import { readPieces } from './readPieces';
import { ANCHORS, LABELS, SHADES, type Shape, type Sketch } from './sketch';
import { toPathData, type Attributes } from './svgShapes';

/** How far a flattened curve may stray, in canvas units. */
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
  'data-colour': z.custom<Paint>(word => isPaint(String(word)), 'Not in the palette').optional(),
  'data-move': z.string().default(''),
  'data-label': z.enum(LABELS).optional(),
  'data-turn': z.coerce.number().optional(),
});

/** Reads a file in the sketchbook's format. `attributes` are those of its `<svg>` element. */
export function readSketch(svg: string): Sketch & { attributes: Attributes } {
  const root = parseSync(svg);
  const shapes: Shape[] = [];
  const anchors: Sketch['anchors'] = {};

  for (const { attributes, lines } of listShapeElements(root)) {
    const given = shapeAttributes.parse(attributes);
    if (given['data-anchor']) {
      anchors[given['data-anchor']] = [lines[0][0], lines[0][1]];
      continue;
    }
    const pieces = readPieces(given['data-move'], lines);
    for (const [index, points] of lines.entries()) {
      shapes.push({
        points,
        width: given.stroke === 'none' ? 0 : given['stroke-width'],
        fill: given.fill,
        role: given['data-role'],
        step: given['data-step'],
        part: given['data-part'],
        level: given['data-level'],
        shade: given['data-shade'],
        colour: given['data-colour'],
        pieces: pieces[index],
        label: given['data-label'],
        turn: given['data-turn'],
      });
    }
  }
  return {
    shapes: attachFacts(shapes, parseFacts(root.attributes['data-facts'])),
    anchors,
    steps: splitOnSpaces(root.attributes['data-steps']),
    attributes: root.attributes,
  };
}

const splitOnSpaces = (list = '') => list.split(/\s+/).filter(Boolean);

/** An attribute that lists words, and may be left out. */
export const wordList = z.string().optional().transform(splitOnSpaces);

/** SVG path data as polylines, one for each subpath. */
export function flattenPath(pathData: string, transform = ''): Point[][] {
  const plain = svgpath(pathData).abs().unarc().unshort().transform(transform).toString();
  return pointsOnPath(plain, CURVE_TOLERANCE).map(line => line.map(([x, y]) => ({ x, y })));
}

type ShapeElement = { node: INode; attributes: Attributes; lines: Point[][] };

/** The shape elements in the file's order, each with the attributes that it inherits from its groups. */
export function listShapeElements(node: INode, inherited: Attributes = {}): ShapeElement[] {
  const transform = `${inherited.transform ?? ''} ${node.attributes.transform ?? ''}`;
  const attributes: Attributes = { ...inherited, ...node.attributes, transform };
  if (node.name === 'svg' || node.name === 'g') {
    return node.children.flatMap(child => listShapeElements(child, attributes));
  }
  const lines = flattenPath(toPathData(node.name, attributes), transform);
  // A group's colour is for its white shapes, and not for the lines drawn on them.
  const takesColour = attributes.fill === 'white' || 'data-colour' in node.attributes;
  return [
    { node, lines, attributes: takesColour ? attributes : omit(attributes, ['data-colour']) },
  ];
}
