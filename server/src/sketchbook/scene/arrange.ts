import { getCentre, type Box } from '../../../../common/geometry';
import { measureExtent } from '../format/sketch';
import type { Subject } from '../library/subjects';
import type { Cast } from './cast';
import { getBottomCentre, getBottom, extentOfAll, placed } from './moves';
import type { Setting } from '../library/props';
import { HIGHEST_FEET, supportOf, type Stage } from './stage';

// In the units of a full-sized figure, before the group is scaled to its stage.
const GAP = 60;
const FLYING_HEIGHT = 380;
const ROW_STAGGER = 380;

/** One row reads best, so two must make the figures this much bigger. */
const WORTH_TWO_ROWS = 1.12;

/** Lays the figures out on the stage, apart from each other and as large as they can be. */
export function arranged({ main, others }: Cast, stage: Stage, setting?: Setting): Subject[] {
  const figures = [...main, ...others];
  const isAloft = (figure: Subject) => supportOf(figure, setting) === 'nothing';
  const oneRow = inRow(figures, isAloft);
  if (main.length === 1 && others.length <= 1) return fittedTo(stage, oneRow);

  const groups = others.length > 0 ? [main, others] : [main.slice(0, -1), main.slice(-1)];
  const [front, back] = groups.toSorted(
    ([a], [b]) => Number(isAloft(a)) - Number(isAloft(b)) || a.size - b.size,
  );
  const twoRows = inTwoRows(front, back);
  const gain = scaleToFit(stage, extentOfAll(twoRows)) / scaleToFit(stage, extentOfAll(oneRow));
  if (gain < WORTH_TWO_ROWS) return fittedTo(stage, oneRow);

  const staged = fittedTo(stage, twoRows);
  const isGrounded = (figure: Subject) => getBottom(measureExtent(figure)) >= HIGHEST_FEET;
  const hasFooting = !setting || staged.every(figure => isAloft(figure) || isGrounded(figure));
  return hasFooting ? staged : fittedTo(stage, oneRow);
}

/** Side by side. Fliers rise above the rest; where all fly, every other one does. */
function inRow(figures: Subject[], isAloft: (figure: Subject) => boolean = () => false) {
  const allFly = figures.every(isAloft);
  let left = 0;
  return figures.map((figure, index) => {
    const extent = measureExtent(figure);
    const rises = allFly ? index % 2 === 1 : isAloft(figure);
    const spot = { x: left + extent.width / 2, y: rises ? -FLYING_HEIGHT : 0 };
    left += extent.width + GAP;
    return placed(figure, getBottomCentre(extent), spot);
  });
}

function inTwoRows(front: Subject[], back: Subject[]) {
  const [frontRow, backRow] = [inRow(front), inRow(back)];
  const below = extentOfAll(frontRow);
  // Straight above its twin, a figure would seem to stand on its head.
  const stagger = front.length === back.length ? ROW_STAGGER : 0;
  const from = getBottomCentre(extentOfAll(backRow));
  const to = { x: getCentre(below).x + stagger, y: below.y - GAP };
  return [...frontRow, ...backRow.map(figure => placed(figure, from, to))];
}

const scaleToFit = (stage: Stage, { width, height }: Box) =>
  Math.min(1, stage.width / width, stage.height / height);

function fittedTo(stage: Stage, figures: Subject[]) {
  const { pinOf } = stage;
  const group = extentOfAll(figures);
  return figures.map(figure =>
    placed(figure, pinOf(group), pinOf(stage), scaleToFit(stage, group)),
  );
}
