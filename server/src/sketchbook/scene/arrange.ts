import { getCentre, type Box } from '../../../../common/geometry';
import { measureExtent } from '../format/sketch';
import type { Subject } from '../library/subjects';
import type { Setting } from '../library/props';
import type { SceneFigures } from './figures';
import { getAlignmentPoint, HIGHEST_FEET_Y, type FigureArea } from './figureArea';
import { getBottom, getBottomCentre, measureGroup } from './measure';
import { getSupport } from './support';
import { placeSketch } from './transform';

// In the units of a full-sized figure, before the group is scaled to its area.
const GAP = 60;
const FLYING_HEIGHT = 380;
const ROW_STAGGER = 380;

/** One row reads best, so two must make the figures this much bigger. */
const WORTH_TWO_ROWS = 1.12;

/** Lays the figures out on the area, apart from each other and as large as they can be. */
export function arrangeFigures(
  { main, others }: SceneFigures,
  area: FigureArea,
  setting?: Setting,
): Subject[] {
  const figures = [...main, ...others];
  const isAloft = (figure: Subject) => getSupport(figure, setting) === 'nothing';
  const oneRow = arrangeInRow(figures, isAloft);
  if (main.length === 1 && others.length <= 1) return fitToArea(area, oneRow);

  const groups = others.length > 0 ? [main, others] : [main.slice(0, -1), main.slice(-1)];
  const [front, back] = groups.toSorted(
    ([a], [b]) => Number(isAloft(a)) - Number(isAloft(b)) || a.size - b.size,
  );
  const twoRows = arrangeInTwoRows(front, back);
  const gain = scaleToFit(area, measureGroup(twoRows)) / scaleToFit(area, measureGroup(oneRow));
  if (gain < WORTH_TWO_ROWS) return fitToArea(area, oneRow);

  const fitted = fitToArea(area, twoRows);
  const isGrounded = (figure: Subject) => getBottom(measureExtent(figure)) >= HIGHEST_FEET_Y;
  const hasFooting = !setting || fitted.every(figure => isAloft(figure) || isGrounded(figure));
  return hasFooting ? fitted : fitToArea(area, oneRow);
}

/** Side by side. Fliers rise above the rest; where all fly, every other one does. */
function arrangeInRow(figures: Subject[], isAloft: (figure: Subject) => boolean = () => false) {
  const allFly = figures.every(isAloft);
  let left = 0;
  return figures.map((figure, index) => {
    const extent = measureExtent(figure);
    const rises = allFly ? index % 2 === 1 : isAloft(figure);
    const spot = { x: left + extent.width / 2, y: rises ? -FLYING_HEIGHT : 0 };
    left += extent.width + GAP;
    return placeSketch(figure, getBottomCentre(extent), spot);
  });
}

function arrangeInTwoRows(front: Subject[], back: Subject[]) {
  const [frontRow, backRow] = [arrangeInRow(front), arrangeInRow(back)];
  const below = measureGroup(frontRow);
  // Straight above its twin, a figure would seem to stand on its head.
  const stagger = front.length === back.length ? ROW_STAGGER : 0;
  const from = getBottomCentre(measureGroup(backRow));
  const to = { x: getCentre(below).x + stagger, y: below.y - GAP };
  return [...frontRow, ...backRow.map(figure => placeSketch(figure, from, to))];
}

const scaleToFit = (area: FigureArea, { width, height }: Box) =>
  Math.min(1, area.width / width, area.height / height);

function fitToArea(area: FigureArea, figures: Subject[]) {
  const group = measureGroup(figures);
  return figures.map(figure =>
    placeSketch(
      figure,
      getAlignmentPoint(group, area),
      getAlignmentPoint(area, area),
      scaleToFit(area, group),
    ),
  );
}
