import { groupBy, minBy } from 'es-toolkit';
import { type Box, clamp, getCentre, getLongerSide } from '../../common/geometry';
import { CANVAS } from '../../common/guide';
import { measureLines } from '../../components/strokes/lines';
import type { TimelineStep } from '../session/timeline';

export const WHOLE_PAGE: Box = { x: 0, y: 0, width: CANVAS, height: CANVAS };

// In canvas units.
/** Any closer, and a line could no longer be told apart from its neighbours on the page. */
const SMALLEST_SIDE = 300;
const MARGIN = 45;
/** An earlier part must be about this big to judge sizes by. */
const SMALLEST_REFERENCE = 150;

/** The piece of the page to show for a cue: its part, and the nearest earlier part to judge size by. */
export function chooseViewport(step: TimelineStep, cueIndex: number): Box {
  const [{ part }] = step.cues[cueIndex].lines;
  const stepLines = step.cues.flatMap(cue => cue.lines);
  // All of a part's cues share one view, which keeps the page from moving at every line.
  const partLines = [...step.cues[cueIndex].lines, ...stepLines.filter(line => line.part === part)];
  const drawnBefore = [
    ...step.earlierLines,
    ...stepLines.slice(
      0,
      stepLines.findIndex(line => line.part === part),
    ),
  ];

  const views = Object.values(groupBy(drawnBefore, line => line.part ?? ''))
    .filter(reference => getLongerSide(measureLines(reference)) >= SMALLEST_REFERENCE)
    .map(reference => measureLines([...partLines, ...reference]));
  const closest = minBy(views, getLongerSide);
  // With nothing drawn yet, only the page's own edges give the size.
  return closest ? padWithinPage(closest) : WHOLE_PAGE;
}

function padWithinPage(box: Box): Box {
  const centre = getCentre(box);
  const width = clamp(box.width + 2 * MARGIN, SMALLEST_SIDE, CANVAS);
  const height = clamp(box.height + 2 * MARGIN, SMALLEST_SIDE, CANVAS);
  return {
    x: clamp(centre.x - width / 2, 0, CANVAS - width),
    y: clamp(centre.y - height / 2, 0, CANVAS - height),
    width,
    height,
  };
}
