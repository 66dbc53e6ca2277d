import { maxBy, uniq } from 'es-toolkit';
import type { PartFacts } from '../../../../common/guide';
import { PALETTE, type Paint } from '../format/palette';
import type { Shape } from '../format/sketch';
import { nameOtherPart } from '../strokes/cutPieces';
import { measureArea } from '../strokes/regions';

/** What the shapes' files say of each part, those that only an outline holds included. */
export function listPartFacts(shapes: Shape[]): PartFacts[] {
  const drawn = shapes.filter(shape => shape.role !== 'construction' && shape.width > 0);
  const held = drawn.flatMap(host =>
    (host.holds ?? []).map(facts => ({ key: nameOtherPart(host, facts.name), facts, host })),
  );
  const keys = uniq([...drawn.flatMap(shape => shape.part ?? []), ...held.map(({ key }) => key)]);

  return keys.map(key => {
    const own = drawn.find(shape => shape.part === key);
    const holding = held.find(part => part.key === key);
    const facts = own?.facts ?? holding?.facts;
    const isPiece = holding?.host.pieces?.some(piece => piece.partName === holding.facts.name);
    const paint =
      facts?.colour ??
      findMainPaint(shapes, key) ??
      (holding && findMainPaint(shapes, holding.host.part));
    return {
      key,
      subject: (own ?? holding?.host)?.subject,
      shape: facts?.shape,
      count: facts?.count,
      colour: paint && PALETTE[paint].name,
      within: own || isPiece ? undefined : holding?.host.part,
    };
  });
}

/** The paint of a part's biggest painted shape. */
function findMainPaint(shapes: Shape[], part?: string): Paint | undefined {
  const painted = shapes.filter(
    shape => shape.part === part && (shape.colour || shape.fill === 'black'),
  );
  const biggest = maxBy(painted, shape => measureArea(shape.points));
  return biggest && (biggest.colour ?? 'black');
}
