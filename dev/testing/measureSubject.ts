import { measureExtent, type Sketch } from '../../server/src/sketchbook/format/sketch';

/** The box round all of a subject's figures. It throws if there are none. */
export function measureSubject(sketch: Sketch, subject: string) {
  const shapes = sketch.shapes.filter(shape => shape.subject === subject);
  if (shapes.length === 0) throw new Error(`The sketch has no ${subject}`);
  return measureExtent({ shapes });
}
