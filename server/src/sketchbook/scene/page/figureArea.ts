import { getCentre, type Box } from '../../../../../common/geometry';
import type { Setting } from '../../library/props';
import type { Subject } from '../../library/subjects';
import { getBottom, getBottomCentre } from '../geometry/measure';
import { getSupport } from './support';

/** Every setting is drawn for figures whose feet are here, with its ground from the horizon down. */
export const FEET_Y = 885;
export const HORIZON_Y = 790;
/** Scenery rises to stay behind a back row. It has room to follow feet up to here. */
export const HIGHEST_FEET_Y = 540;
const HEADS_Y = 175;

const WHOLE_PAGE: Box = { x: 60, y: 60, width: 880, height: 880 };
const WIDTH_IN_A_SETTING = { forOne: 700, forSeveral: 860 };
const STANDING = { y: HEADS_Y, height: FEET_Y - HEADS_Y };
const ABOVE_GROUND = { y: 135, height: 580 };
const IN_OPEN_AIR = { y: 150, height: 700 };

/** The part of the page that the figures fill. They stand on its base, or hover in its middle. */
export type FigureArea = Box & { isStoodOn: boolean };

/** `size` shrinks the area, and `aside` moves it towards an edge of the page, from -1 to 1. */
export type Framing = { size: number; aside: number };

export function chooseFigureArea(
  figures: Subject[],
  { size, aside }: Framing,
  setting?: Setting,
): FigureArea {
  const full = setting ? chooseFullArea(figures, setting) : { ...WHOLE_PAGE, isStoodOn: false };
  const [width, height] = [full.width * size, full.height * size];
  return {
    x: WHOLE_PAGE.x + ((WHOLE_PAGE.width - width) * (1 + aside)) / 2,
    y: full.isStoodOn ? getBottom(full) - height : full.y + (full.height - height) / 2,
    width,
    height,
    isStoodOn: full.isStoodOn,
  };
}

/** The point of a box by which it is lined up with the area. */
export const getAlignmentPoint = (box: Box, { isStoodOn }: FigureArea) =>
  isStoodOn ? getBottomCentre(box) : getCentre(box);

function chooseFullArea(figures: Subject[], setting: Setting): FigureArea {
  const isStoodOn = figures.some(figure => getSupport(figure, setting) !== 'nothing');
  const aloft = setting.floor === 'none' ? IN_OPEN_AIR : ABOVE_GROUND;
  const width = figures.length === 1 ? WIDTH_IN_A_SETTING.forOne : WIDTH_IN_A_SETTING.forSeveral;
  return { ...WHOLE_PAGE, ...(isStoodOn ? STANDING : aloft), width, isStoodOn };
}
