export type Attributes = Partial<Record<string, string>>;

/** Any basic SVG shape as path data. */
export function toPathData(element: string, attributes: Attributes): string {
  const number = (name: string) => Number(attributes[name] ?? 0);
  switch (element) {
    case 'path':
      return attributes.d ?? '';
    case 'circle':
      return ellipsePath(number('cx'), number('cy'), number('r'), number('r'));
    case 'ellipse':
      return ellipsePath(number('cx'), number('cy'), number('rx'), number('ry'));
    case 'rect':
      return toRectPath(number('x'), number('y'), number('width'), number('height'), number('rx'));
    case 'line':
      return `M${number('x1')} ${number('y1')} L${number('x2')} ${number('y2')}`;
    case 'polyline':
      return `M${attributes.points}`;
    case 'polygon':
      return `M${attributes.points} Z`;
    default:
      throw new Error(`A sketch cannot hold <${element}>`);
  }
}

/** Starts at the top and runs anticlockwise, as children are taught to write an O. */
export const ellipsePath = (x: number, y: number, rx: number, ry: number) =>
  `M${x} ${y - ry} A${rx} ${ry} 0 0 0 ${x} ${y + ry} A${rx} ${ry} 0 0 0 ${x} ${y - ry} Z`;

function toRectPath(x: number, y: number, width: number, height: number, radius: number) {
  const r = Math.min(radius, width / 2, height / 2);
  const corner = (dx: number, dy: number) => (r > 0 ? `a${r} ${r} 0 0 1 ${dx} ${dy}` : '');
  return `M${x + r} ${y} H${x + width - r} ${corner(r, r)} V${y + height - r} ${corner(-r, r)}
    H${x + r} ${corner(-r, -r)} V${y + r} ${corner(r, -r)} Z`;
}
