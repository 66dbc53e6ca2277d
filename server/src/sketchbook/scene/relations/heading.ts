import { getCentre, getDirection } from '../../../../../common/geometry';
import { measureExtent } from '../../format/sketch';
import { rotateSketch } from '../geometry/transform';
import { findPartCentre } from '../parts';
import type { SceneFigure } from '../sceneFigure';
import { removeFloatingMarks } from './spots';

/** Side views face left already, but a rocket is drawn going up, away from its flames. */
export function pointLeft(figure: SceneFigure) {
  const flames = findPartCentre(figure, ['flames']);
  if (figure.lives !== 'space' || !flames) return figure;
  const body = removeFloatingMarks(figure);
  const middle = getCentre(measureExtent(body));
  return rotateSketch(body, middle, -getDirection(middle, flames));
}
