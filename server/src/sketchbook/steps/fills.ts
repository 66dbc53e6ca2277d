import type { Fill } from '../../../../common/guide';
import { PALETTE } from '../format/palette';
import type { Shape } from '../format/sketch';
import { toSimplePath } from '../strokes/drawMarks';

/** The areas of the coloured picture, from back to front. Shapes with no colour at all give none. */
export function listFills(shapes: Shape[]): Fill[] | undefined {
  if (!shapes.some(shape => shape.colour)) return undefined;
  return shapes.flatMap(({ points, colour, fill, width }) => {
    // An outlined shape hides the colour behind it, as it hides the lines.
    const paint = colour ?? (fill === 'white' && width > 0 ? 'white' : undefined);
    return paint ? [{ d: toSimplePath(points), colour: PALETTE[paint].hex }] : [];
  });
}
