import type { Polyline } from '../raster/lines';
import type { Plane } from '../raster/plane';

/** A real thing is shaded from the photo's lightness. A line drawing has no shadows. */
type Source = { source: 'thing'; lightness: Plane } | { source: 'drawing' };

/** What there is to draw, in pixels of the view. */
export type Tracing = Source & {
  /** The lines to start with: the edge of a thing, or the longest lines of a drawing. */
  outline: Polyline[];
  innerLines: Polyline[];
  /** Rings to colour in. */
  spots: Polyline[];
  /** Lines that are placed by the spots, and so come after them. */
  details: Polyline[];
  /** The area that the subject covers. */
  mask: Plane;
};
