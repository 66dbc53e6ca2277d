import { distance, getCentre, getDirection, type Point } from '../../../../../../common/geometry';
import { measureExtent, type Shape } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { densify } from '../../../strokes/regions';
import { keepShapes } from '../../geometry/crop';
import { findEdge } from '../../geometry/measure';

/** A bite's radius, as a share of the food's shorter side. */
const BITE_SHARE = 0.21;
/** Where a bite on the right is taken, as a unit vector: a little above the middle. */
const BITTEN_SIDE = { x: 0.94, y: -0.34 };
/** Near enough together for the edge of the bite to look round. */
const SAMPLE_GAP = 4;

/** Takes a round bite out of food's left (-1) or right (1), by pushing its lines back. */
export function takeBite(food: Subject, side: number): Subject {
  const extent = measureExtent(food);
  const centre = findEdge(food, { ...BITTEN_SIDE, x: BITTEN_SIDE.x * side });
  const radius = Math.min(extent.width, extent.height) * BITE_SHARE;
  const inwards = getDirection(centre, getCentre(extent));
  const [cos, sin] = [Math.cos(inwards), Math.sin(inwards)];
  const isBitten = (point: Point) => distance(point, centre) < radius;

  function pushBack(point: Point): Point {
    if (!isBitten(point)) return point;
    const across = (point.y - centre.y) * cos - (point.x - centre.x) * sin;
    const depth = Math.sqrt(radius ** 2 - across ** 2);
    return { x: centre.x + depth * cos - across * sin, y: centre.y + depth * sin + across * cos };
  }

  const shapes = food.shapes.flatMap((shape): Shape[] => {
    const points = densify(shape.points, SAMPLE_GAP);
    const bitten = points.filter(isBitten).length;
    if (bitten === 0 || shape.role === 'construction') return [shape];
    const isMostlyEaten = bitten > points.length / 2;
    return isMostlyEaten ? [] : [{ ...shape, points: points.map(pushBack), pieces: [] }];
  });
  return keepShapes(food, shapes);
}
