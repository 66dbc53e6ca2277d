import { omit } from 'es-toolkit';
import type { StatedPart } from './facts';
import type { Shape } from './sketch';

/** Puts a file's facts on its shapes, so that they stay with them wherever a scene takes them. */
export function attachFacts(shapes: Shape[], parts: StatedPart[]): Shape[] {
  return shapes.map(shape => {
    const own = parts.find(part => part.name === shape.part);
    const held = parts.filter(part => part !== own && holdsPart(shape, part));
    return {
      ...shape,
      facts: own && omit(own, ['name', 'within']),
      holds: held.map(part => omit(part, ['within'])),
    };
  });
}

function holdsPart({ part, pieces = [] }: Shape, { name, within }: StatedPart) {
  return within ? within === part : pieces.some(piece => piece.partName === name);
}
