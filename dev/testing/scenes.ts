import { distance } from '../../common/geometry';
import type { Level } from '../../common/levels';
import { measureExtent, type Sketch } from '../../server/src/sketchbook/format/sketch';
import { composeScene } from '../../server/src/sketchbook/scene/composeScene';
import { isOutline, sampleOutlines } from '../../server/src/sketchbook/scene/geometry/measure';
import { parseScene } from '../tools/scenes/notation';

/** The sketch of a scene written the short way, such as `cat+sad@garden`. */
export const sketchScene = (scene: string, level: Level = 'kid', attempt = 0) =>
  composeScene(parseScene(scene), level, attempt).sketch;

/** What the composer says that it drew. */
export const reportScene = (scene: string, level: Level = 'kid', attempt = 0) =>
  composeScene(parseScene(scene), level, attempt).drawn;

export const findLines = ({ shapes }: Sketch, part: string) =>
  shapes.filter(shape => shape.part === part && isOutline(shape));

export const listParts = ({ shapes }: Sketch) => shapes.filter(isOutline).map(shape => shape.part);

/** The edges of a part. It throws if the part is not drawn, so that no comparison passes by luck. */
export function measurePart(sketch: Sketch, part: string) {
  const shapes = findLines(sketch, part);
  if (shapes.length === 0) throw new Error(`The sketch has no ${part}`);
  const { x, y, width, height } = measureExtent({ shapes });
  return { left: x, right: x + width, top: y, bottom: y + height, width, height };
}

/** How near two parts' lines come to each other. */
export function measureGap(sketch: Sketch, part: string, otherPart: string) {
  const [points, others] = [part, otherPart].map(name => sampleOutlines(findLines(sketch, name)));
  return Math.min(...points.map(point => Math.min(...others.map(other => distance(point, other)))));
}
