import { getCentre, type Box, type Point } from '../../../../common/geometry';
import type { Subject } from '../library/subjects';
import { getBottomCentre, getBottom } from './moves';
import type { Setting } from '../library/props';

/** Every setting is drawn for figures whose feet are here, with its ground from the horizon down. */
export const FEET = 885;
export const HORIZON = 790;
/** Scenery rises to stay behind a back row. It has room to follow feet up to here. */
export const HIGHEST_FEET = 540;

const WHOLE_PAGE: Box = { x: 60, y: 60, width: 880, height: 880 };
const WIDTH = { forOne: 700, forSeveral: 860 };
const STANDING = { y: 175, height: FEET - 175 };
const ABOVE_GROUND = { y: 135, height: 580 };
const IN_OPEN_AIR = { y: 150, height: 700 };

/** The box that the figures fill. `pinOf` says where they meet it: its base, or its middle. */
export type Stage = Box & { pinOf: (box: Box) => Point };

/** `size` shrinks the stage, and `aside` moves it towards an edge of the page, from -1 to 1. */
export type Framing = { size: number; aside: number };

/** What holds a figure up in a setting. */
export type Support = 'ground' | 'water' | 'nothing';

export function supportOf({ lives }: Subject, setting?: Setting): Support {
  const floor = setting?.floor;
  if (lives === 'air' || lives === 'space') return 'nothing';
  if (lives === 'water') return floor === 'seabed' || floor === 'none' ? 'nothing' : 'water';
  if (lives === 'surface') return floor === 'seabed' || floor === 'none' ? 'ground' : 'water';
  return 'ground';
}

export function stageFor(figures: Subject[], { size, aside }: Framing, setting?: Setting): Stage {
  const full = setting ? fullStageIn(setting, figures) : { ...WHOLE_PAGE, isStoodOn: false };
  const [width, height] = [full.width * size, full.height * size];
  return {
    x: WHOLE_PAGE.x + ((WHOLE_PAGE.width - width) * (1 + aside)) / 2,
    y: full.isStoodOn ? getBottom(full) - height : full.y + (full.height - height) / 2,
    width,
    height,
    pinOf: full.isStoodOn ? getBottomCentre : getCentre,
  };
}

function fullStageIn(setting: Setting, figures: Subject[]) {
  const isStoodOn = figures.some(figure => supportOf(figure, setting) !== 'nothing');
  const aloft = setting.floor === 'none' ? IN_OPEN_AIR : ABOVE_GROUND;
  const width = figures.length === 1 ? WIDTH.forOne : WIDTH.forSeveral;
  return { ...WHOLE_PAGE, ...(isStoodOn ? STANDING : aloft), width, isStoodOn };
}
