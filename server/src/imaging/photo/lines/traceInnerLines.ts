import { distance } from '../../../../../common/geometry';
import { isRing, measureWobble, sortLongestFirst, type Polyline } from '../../raster/lines';
import { sampleBilinear } from '../../raster/plane';
import type { Region } from '../../../sketchbook/strokes/regions';
import type { CloseUp } from '../closeUp';
import type { Detail } from '../detail';
import type { Candidate } from './candidateLines';
import { chooseLines, MIN_LINE_SPACING_PX, type Placement } from './chooseLines';
import { extendToMeet, joinLines, type JoinLimits } from './joining';
import { smoothLine } from './smoothing';

const MEETING_ENDS: JoinLimits = { maxGapPx: 16, maxBendRadians: 1.5 };
const MAX_EXTENSION_PX = 22;
const MIN_LENGTH_PX = 12;
/** A loop of this length, whose two ends come this near, is cut out. */
const LOOP_PX = { minLength: 12, maxLength: 60, maxGap: 5 };
/** A steady line is smoothed by this share of the level's tolerance. Its wobble is added to that. */
const STEADY_TOLERANCE_SHARE = 0.7;

type Choice = { candidates: Candidate[]; outline: Polyline[]; placement: Placement };

/** The clearest of the candidates, smoothed, and carried on to meet the outline and each other. */
export function traceInnerLines(
  closeUp: CloseUp,
  { candidates, outline, placement }: Choice,
  detail: Detail,
): Polyline[] {
  const isFree: Region = point =>
    closeUp.isInPhoto(point) &&
    sampleBilinear(closeUp.depth, point) > MIN_LINE_SPACING_PX &&
    placement.isFree(point);
  const chosen = chooseLines(candidates, { ...placement, isFree }, detail);

  const lines: Polyline[] = [];
  for (const line of sortLongestFirst(joinLines(chosen, MEETING_ENDS))) {
    const extended = extendToMeet(removeLoops(line), [...outline, ...lines], MAX_EXTENSION_PX);
    const tolerance = detail.tolerancePx * (STEADY_TOLERANCE_SHARE + measureWobble(line));
    const smooth = smoothLine(extended, tolerance);
    if (smooth.length >= MIN_LENGTH_PX) lines.push(smooth);
  }
  return lines;
}

/** Cuts out the small loops that a line makes where it has run round a glint. */
function removeLoops(line: Polyline) {
  if (isRing(line)) return line;
  const kept: Polyline = [];
  let index = 0;
  while (index < line.length) {
    const here = line[index];
    const loopLength = line
      .slice(index, index + LOOP_PX.maxLength)
      .findLastIndex(point => distance(point, here) < LOOP_PX.maxGap);
    kept.push(here);
    index += loopLength >= LOOP_PX.minLength ? loopLength : 1;
  }
  return kept;
}
