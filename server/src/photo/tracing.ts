import type { Line } from '../pictures/lines';
import type { Plane } from '../pictures/plane';

/** A real thing is shaded from the photo's lightness. A line drawing has no shadows. */
type Source = { source: 'thing'; lightness: Plane } | { source: 'drawing' };

/** What there is to draw, in pixels of the view. */
export type Tracing = Source & {
  /** The lines to start with: the edge of a thing, or the longest lines of a drawing. */
  outline: Line[];
  innerLines: Line[];
  /** Rings to colour in. */
  spots: Line[];
  /** Lines that are placed by the spots, and so come after them. */
  details: Line[];
  /** The area that the subject covers. */
  mask: Plane;
};
