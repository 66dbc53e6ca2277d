import { distance, getDirection, type Point } from '../../../../../common/geometry';
import type { Level } from '../../../../../common/levels';
import type { Sketch } from '../../format/sketch';
import { loadPiece, placePiece } from '../figure/pieces';

/** A line's file runs this far to the right from the origin. */
const LENGTH_IN_FILE = 400;

/** A piece such as a rope, stretched between two points. It keeps its thickness. */
export function stretchLine(file: string, from: Point, to: Point, level: Level): Sketch {
  const piece = loadPiece(file, level);
  const [scaleX, radians] = [distance(from, to) / LENGTH_IN_FILE, getDirection(from, to)];
  return { ...piece, shapes: placePiece(piece, { at: from, scaleX, scaleY: 1, radians }) };
}
