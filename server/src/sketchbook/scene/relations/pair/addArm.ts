import { maxBy } from 'es-toolkit';
import { getCentre, interpolatePoint } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent, type Shape } from '../../../format/sketch';
import { measureArea } from '../../../strokes/regions';
import { findEdge } from '../../figure/holding';
import { loadPiece, placePiece } from '../../figure/pieces';
import { getMidpoint, type Side } from '../../geometry/measure';
import { getFigureNumber, numberFigure } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import type { Arm } from '../arms';

/** Where the hand is in the piece's file, and the piece's scale for each unit of a figure's height. */
const PIECE = { handX: 360, lengthPerHeight: 1 / 1150, widthPerHeight: 1 / 800 };
/** A shoulder is this share of the figure's height under its neck. */
const SHOULDER_DROP = 0.1;
/** With no neck, the arm starts behind the body: a little below its middle, and in from its edge. */
const ROOT = { downShare: 0.3, depthShare: 0.15 };

/** Gives a figure an arm on one side, in the colour of its body. */
export function addArm(figure: SceneFigure, side: Side, level: Level): { figure: SceneFigure; arm?: Arm } {
  const solids = figure.shapes.filter(one => one.subject === figure.id && one.fill === 'white');
  const body = maxBy(solids, shape => measureArea(shape.points));
  if (!body) return { figure };

  const { height } = measureExtent(figure);
  const shoulder = findShoulder(figure, body, side);
  const piece = numberFigure(loadPiece('reachingArm', level), getFigureNumber(figure));
  const [scaleX, scaleY] = [side * height * PIECE.lengthPerHeight, height * PIECE.widthPerHeight];
  const shapes = placePiece(piece, { at: shoulder, scaleX, scaleY, radians: 0 }).map(shape => ({
    ...shape,
    subject: figure.id,
    colour: body.colour,
  }));
  return {
    figure: { ...figure, shapes: [...shapes, ...figure.shapes], steps: [...figure.steps, ...piece.steps] },
    arm: { shapes, shoulder, hand: { ...shoulder, x: shoulder.x + PIECE.handX * scaleX } },
  };
}

function findShoulder(figure: SceneFigure, body: Shape, side: Side) {
  const extent = measureExtent(figure);
  if (figure.anchors.neck) {
    const { x, y } = getMidpoint(figure.anchors.neck);
    return { x, y: y + extent.height * SHOULDER_DROP };
  }
  const edge = findEdge({ ...figure, shapes: [body] }, { x: side, y: ROOT.downShare });
  return interpolatePoint(edge, getCentre(extent), ROOT.depthShare);
}
