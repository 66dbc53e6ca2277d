import type { Point } from '../../../../../common/geometry';
import { pointToIndex } from '../../raster/plane';
import { VIEW } from '../view';

/** The pixels of the view that lines have taken up so far. */
export class OccupancyGrid {
  private readonly pixels = new Uint8Array(VIEW.width * VIEW.height);

  /** Marks a disc round each point. */
  add(points: readonly Point[], radius: number) {
    for (const { x, y } of points) {
      for (let dy = -radius; dy <= radius; dy++) {
        const halfWidth = Math.sqrt(radius ** 2 - dy ** 2);
        const first = pointToIndex(VIEW, { x: x - halfWidth, y: y + dy });
        const last = pointToIndex(VIEW, { x: x + halfWidth, y: y + dy });
        this.pixels.fill(1, first, last + 1);
      }
    }
  }

  covers(point: Point) {
    return this.pixels[pointToIndex(VIEW, point)] === 1;
  }
}
