import { maxBy } from 'es-toolkit';
import type { Level } from '../../../../../common/levels';
import { measureExtent } from '../../format/sketch';
import type { Subject } from '../../library/subjects';
import { measureArea } from '../../strokes/regions';
import { getMidpoint, type Side } from '../geometry/measure';
import { getFigureNumber, isPartOf, numberFigure } from '../parts';
import type { Arm } from './arms';
import { loadPiece, placePiece } from './pieces';

/** Where the hand is in the piece's file, and the piece's scale for each unit of a figure's height. */
const PIECE = { handX: 360, lengthPerHeight: 1 / 1150, widthPerHeight: 1 / 800 };
/** A shoulder is this share of the figure's height under its neck. */
const SHOULDER_DROP = 0.1;

/** Gives an animal an arm on one side, in the colour of its body. */
export function addArm<S extends Subject>(
  figure: S,
  side: Side,
  level: Level,
): { figure: S; arm?: Arm } {
  const solids = figure.shapes.filter(one => one.subject === figure.id && one.fill === 'white');
  const body =
    solids.find(shape => isPartOf(shape, ['body'])) ??
    maxBy(solids, shape => measureArea(shape.points));
  const { neck } = figure.anchors;
  if (!body || !neck) return { figure };

  const { height } = measureExtent(figure);
  const { x, y } = getMidpoint(neck);
  const shoulder = { x, y: y + height * SHOULDER_DROP };
  const piece = numberFigure(loadPiece('reachingArm', level), getFigureNumber(figure));
  const [scaleX, scaleY] = [side * height * PIECE.lengthPerHeight, height * PIECE.widthPerHeight];
  const shapes = placePiece(piece, { at: shoulder, scaleX, scaleY, radians: 0 }).map(shape => ({
    ...shape,
    subject: figure.id,
    colour: body.colour,
  }));
  return {
    figure: {
      ...figure,
      shapes: [...shapes, ...figure.shapes],
      steps: [...figure.steps, ...piece.steps],
    },
    arm: { shapes, shoulder, hand: { ...shoulder, x: shoulder.x + PIECE.handX * scaleX } },
  };
}
