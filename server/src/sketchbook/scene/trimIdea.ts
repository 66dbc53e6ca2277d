import { sumBy, takeWhile } from 'es-toolkit';
import { clamp } from '../../../../common/geometry';
import type { Level } from '../../../../common/levels';
import { loadSetting } from '../library/props';
import { loadSubject } from '../library/subjects';
import { isHeldLow, isWornLow } from './figure/outfit/accessories';
import { getFloorChanges } from './figure/recipes';
import { MAX_FIGURES, MAX_KINDS, type Figure, type Idea } from './idea';
import { readTraits } from './traits';

/** A study of this `data-size` or more is a whole view, such as a sunset. */
const LANDSCAPE_SIZE = 4;
/** A toddler draws no more than this: figures and what they hold, counted together. */
const TODDLER_LIMITS = { drawings: 2, accessories: 1 };

/** The idea without what is too much for one page, or for the level. */
export function trimIdea({ figures, setting }: Idea, level: Level): Idea {
  const [first] = figures;
  const mostFigures = level === 'toddler' ? TODDLER_LIMITS.drawings : MAX_FIGURES;
  const kinds = canShareAPage(first)
    ? takeWhile(figures, (figure, index) => canShareAPage(figure, figures[index - 1]))
    : [{ ...first, count: 1 }];
  const counted = limitCounts(kinds.slice(0, Math.min(MAX_KINDS, mostFigures)), mostFigures);

  const hasRoomForItem = level !== 'toddler' || sumBy(counted, one => one.count) < mostFigures;
  const trimFigure = ({ item, accessories, action, ...figure }: Figure): Figure => ({
    ...figure,
    action: action && readTraits(figure.subject).never.includes(action) ? undefined : action,
    accessories: limitAccessories(accessories, level),
    item: item && hasRoomForItem && !isLandscape(item.subject) ? item : undefined,
  });
  const takesSetting = loadSubject(first.subject).lives !== 'alone';
  return {
    figures: counted
      .map(one => (isInWater(one, setting) ? removeSunkenTwists(one) : one))
      .map(trimFigure),
    setting: takesSetting ? setting : undefined,
  };
}

export const limitAccessories = (accessories: string[], level: Level) =>
  level === 'toddler' ? accessories.slice(0, TODDLER_LIMITS.accessories) : accessories;

function isInWater(figure: Figure, setting?: string) {
  const changes = setting ? getFloorChanges(figure, loadSetting(setting)) : undefined;
  return figure.action === 'swim' || changes?.through === 'water';
}

/** What a swimmer held, or wore on its legs, would be lost under the water. */
function removeSunkenTwists(figure: Figure): Figure {
  const accessories = figure.accessories.filter(
    id => id === 'mermaidTail' || !(isHeldLow(id) || isWornLow(id)),
  );
  return { ...figure, accessories, item: undefined };
}

/** A hand or a skull beside a cat looks cut off, though a butterfly may sit on one. */
function canShareAPage({ subject }: Figure, previous?: Figure) {
  const isSeat = previous?.relation === 'on';
  return !isLandscape(subject) && (readTraits(subject).takesCompany || isSeat);
}

function isLandscape(subject: string) {
  const { lives, size } = loadSubject(subject);
  return lives === 'alone' && size >= LANDSCAPE_SIZE;
}

/** Earlier kinds get their counts first, but always leave room for one of each later kind. */
function limitCounts(kinds: Figure[], mostFigures: number): Figure[] {
  const limited: Figure[] = [];
  for (const [index, figure] of kinds.entries()) {
    const laterKinds = kinds.length - index - 1;
    const room = mostFigures - sumBy(limited, one => one.count) - laterKinds;
    limited.push({ ...figure, count: clamp(figure.count, 1, room) });
  }
  return limited;
}
