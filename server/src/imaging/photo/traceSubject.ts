import { distance, measureLength, type Point } from '../../../../common/geometry';
import { createRegion, clipToRegion, type Region } from '../../sketchbook/strokes/regions';
import { candidateLinesOf } from './candidateLines';
import { chooseLines, ELBOW_ROOM } from './chooseLines';
import type { Detail } from './detail';
import { featuresOf, type Features } from './features';
import { Footprint } from './Footprint';
import { joined, reachingTo } from './joining';
import { isRing, longestFirst, measureWobble, type Polyline } from '../raster/lines';
import { sampleBilinear } from '../raster/plane';
import { smoothed } from './smoothing';
import type { Subject } from './subject';
import type { Tracing } from './tracing';

const SHORTEST_OUTLINE = 80;
const MEETING = { widestGap: 16, sharpestBend: 1.5 };
const CURL = { shortest: 12, longest: 60, neck: 5 };
const LONGEST_REACH = 22;
/** A line this near the outline is more often a rim of light than a part. */
const RIM = { depth: 17, weight: 0.45 };

/** A real thing as its outline, its small dark features, and the clearest lines between them. */
export function traceSubject(subject: Subject, detail: Detail): Tracing {
  const outline = outlineOf(subject)
    .slice(0, detail.mostLines)
    .map(line => smoothed(line, detail.tolerance));
  const features = featuresOf(subject, detail);
  const weightAt = (point: Point) =>
    features.weightAt(point) * (sampleBilinear(subject.depth, point) < RIM.depth ? RIM.weight : 1);
  const isFree = roomLeftBy(features, subject);
  const chosen = chooseLines(candidateLinesOf(subject), { isFree, weightAt }, detail);

  const lines: Polyline[] = [];
  for (const line of longestFirst(joined(chosen, MEETING))) {
    const closedUp = reachingTo([...outline, ...lines], withoutCurls(line), LONGEST_REACH);
    // The shakier a line, the less its wiggles mean, and the more it is smoothed.
    const steady = smoothed(closedUp, detail.tolerance * (0.7 + measureWobble(line)));
    if (steady.length >= CURL.shortest) lines.push(steady);
  }
  return {
    source: 'thing',
    outline,
    innerLines: lines,
    spots: features.spots,
    details: features.lines,
    mask: subject.mask,
    lightness: subject.colours[0],
  };
}

/** Cuts out the small loops that a line makes where it has run round a glint. */
function withoutCurls(line: Polyline) {
  if (isRing(line)) return line;
  const kept: Polyline = [];
  for (let i = 0; i < line.length; i++) {
    kept.push(line[i]);
    const back = line
      .slice(i, i + CURL.longest)
      .findLastIndex(point => distance(point, line[i]) < CURL.neck);
    if (back >= CURL.shortest) i += back - 1;
  }
  return kept;
}

/** The outline stays open where it only follows the photo's frame. */
function outlineOf({ rings: [outer, ...gaps], isInPhoto }: Subject): Polyline[] {
  const alongFrame = new Set(
    clipToRegion(outer, point => !isInPhoto(point))
      .filter(isLong)
      .flat(),
  );
  const cutAt = Math.max(
    0,
    outer.findIndex(point => alongFrame.has(point)),
  );
  const fromCut = [...outer.slice(cutAt), ...outer.slice(1, cutAt + 1)];
  const pieces = clipToRegion(fromCut, point => !alongFrame.has(point)).filter(isLong);
  return [...(pieces.length > 0 ? pieces : [outer]), ...gaps];
}

const isLong = (line: Polyline) => measureLength(line) >= SHORTEST_OUTLINE;

function roomLeftBy({ spots, lines }: Features, { depth, isInPhoto }: Subject): Region {
  const taken = new Footprint();
  taken.add([...spots, ...lines].flat(), ELBOW_ROOM + 1);
  const insides = [...spots, ...lines].map(createRegion);
  return point =>
    isInPhoto(point) &&
    sampleBilinear(depth, point) > ELBOW_ROOM &&
    !taken.covers(point) &&
    !insides.some(isInside => isInside(point));
}
