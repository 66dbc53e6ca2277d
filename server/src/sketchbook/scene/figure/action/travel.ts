import { getCentre } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent } from '../../../format/sketch';
import type { Setting } from '../../../library/props';
import type { Subject } from '../../../library/subjects';
import { createAreaAbove, cropSketch } from '../../geometry/crop';
import { getBottom } from '../../geometry/measure';
import { removeCastShadow } from '../../geometry/transform';
import { findPartShapes, hasPart, PART_GROUPS } from '../../parts';
import { livesInAir } from '../../traits';
import { dressFigure } from '../outfit/accessories';
import { addBeside, loadPiece, TOWARDS } from '../pieces';
import { tiltFigure } from './bodyChanges';

const FLYING_LEAN_IN_DEGREES = 12;
/** A swimmer is in the water from this share of its height down, unless its face is lower. */
const WATERLINE_SHARE = 0.68;
/** Room for the waves between a swimmer's face and where it is cut off. */
const FACE_ABOVE_WATER = 90;

/** A flier with no wings or cape gets wings. */
export function putInAir(figure: Subject, isPosed: boolean, level: Level): Subject {
  const wings = livesInAir(figure) || hasPart(figure, ['cape']) ? [] : ['wings'];
  const winged = removeCastShadow(dressFigure(figure, wings, level).figure);
  const flier = livesInAir(figure) || isPosed ? winged : tiltFigure(winged, FLYING_LEAN_IN_DEGREES);
  return { ...flier, lives: 'air' };
}

/** A swimmer at the surface is cut off at the waterline. Nothing if there is no water to be in. */
export function putInWater(figure: Subject, level: Level, setting?: Setting): Subject | undefined {
  if (figure.lives === 'water' || figure.lives === 'surface') return figure;
  if (!hasPart(figure, PART_GROUPS.eyes) || !setting || setting.floor === 'none') return undefined;
  const swimmer: Subject = { ...removeCastShadow(figure), lives: 'water', settings: [] };
  const extent = measureExtent(swimmer);
  if (setting.floor === 'seabed')
    return addBeside(swimmer, loadPiece('speedLines', level), getCentre(extent), [TOWARDS.behind]);

  const features = findPartShapes(swimmer, PART_GROUPS.features).flatMap(shape => shape.points);
  const chin = Math.max(...features.map(point => point.y));
  const y = Math.max(extent.y + extent.height * WATERLINE_SHARE, chin + FACE_ABOVE_WATER);
  if (y >= getBottom(extent)) return swimmer;
  return cropSketch(swimmer, createAreaAbove({ x: 0, y }, { x: 1, y }));
}
