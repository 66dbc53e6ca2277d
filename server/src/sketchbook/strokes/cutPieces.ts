import { minBy, range, sortBy, uniq } from 'es-toolkit';
import { measureLength } from '../../../../common/geometry';
import { formatPartKey, parsePartKey } from '../../../../common/parts';
import type { Movement } from '../format/movements';
import type { Piece, Shape } from '../format/sketch';
import { SHORTEST_SCRAP, type OutlinePoint } from './hiddenLines';
import { getMiddle, isClosed, rotateRing } from './lineTraits';

/** A visible stretch of a shape, with what its file says of it. */
export type Stretch = { points: OutlinePoint[]; part?: string; stated?: Movement };

/** Cuts one visible line of a shape where the file starts its pieces. */
export function cutPieces(shape: Shape, visible: OutlinePoint[]): Stretch[] {
  const { pieces = [], part } = shape;
  if (shape.fill === 'black') return [{ points: visible, part, stated: 'dot' }];
  if (pieces.length === 0) return [{ points: visible, part }];

  const alongOutline = sortBy(pieces, ['from']);
  return cutAtStarts(visible, pieces).map(points => {
    const { share } = getMiddle(points);
    // On a closed outline, the last piece runs on past the outline's start.
    const piece =
      alongOutline.findLast(({ from }) => from <= share) ?? alongOutline[pieces.length - 1];
    return {
      points,
      stated: piece.movement,
      part: piece.partName ? nameOtherPart(shape, piece.partName) : part,
    };
  });
}

function cutAtStarts(visible: OutlinePoint[], pieces: Piece[]) {
  if (pieces.length === 1) return [visible];
  const line = isClosed(visible)
    ? rotateRing(visible, findNearestIndex(visible, pieces[0]))
    : visible;
  const leavesNoScrap = (index: number) =>
    [line.slice(0, index + 1), line.slice(index)].every(
      side => measureLength(side) > SHORTEST_SCRAP,
    );
  const cuts = pieces.map(piece => findNearestIndex(line, piece)).filter(leavesNoScrap);
  const stops = uniq([0, ...cuts, line.length - 1]).sort((a, b) => a - b);
  return stops.slice(1).map((stop, previous) => line.slice(stops[previous], stop + 1));
}

/** The key of another part of the same figure. */
export const nameOtherPart = ({ part = '' }: Shape, name: string) =>
  formatPartKey(name, parsePartKey(part).figure);

/** A piece that starts out of sight is nearest to an end of the line, and so cuts nothing. */
const findNearestIndex = (line: OutlinePoint[], { from }: Piece) =>
  minBy(range(line.length), index => Math.abs(line[index].share - from)) ?? 0;
