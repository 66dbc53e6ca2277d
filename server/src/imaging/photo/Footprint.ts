import type { Point } from '../../../../common/geometry';
import { pointToIndex } from '../raster/plane';
import { VIEW } from './view';

/** The part of the view that lines have taken up so far. */
export class Footprint {
  private readonly pixels = new Uint8Array(VIEW.width * VIEW.height);

  add(points: readonly Point[], radius: number) {
    for (const { x, y } of points) {
      for (let dy = -radius; dy <= radius; dy++) {
        const dx = Math.sqrt(radius ** 2 - dy ** 2);
        const from = pointToIndex(VIEW, { x: x - dx, y: y + dy });
        this.pixels.fill(1, from, pointToIndex(VIEW, { x: x + dx, y: y + dy }) + 1);
      }
    }
  }

  covers(point: Point) {
    return this.pixels[pointToIndex(VIEW, point)] === 1;
  }
}
