import type { Box } from '../../../../common/geometry';
import type { Shape } from '../../sketchbook/format/sketch';
import type { Region } from '../../sketchbook/strokes/regions';
import type { PhotoSubject } from './identifySubject';

/** What there is to draw, in pixels of the view. */
export type Tracing = {
  /** From back to front. */
  shapes: Shape[];
  /** The shapes' steps, in teaching order. */
  steps: string[];
  /** The square of the photo that the view shows. */
  frame: Box;
  /** Where to hatch. A child's guide and a line drawing have no shadows. */
  isInShadow?: Region;
  /** Set when the models are sure of what the photo shows. */
  subject?: PhotoSubject;
};
