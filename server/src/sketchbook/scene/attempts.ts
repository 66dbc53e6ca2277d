import { difference, intersection, uniq } from 'es-toolkit';
import type { Level } from '../../../../common/levels';
import type { AnchorName } from '../format/sketch';
import { loadAccessory, loadSetting } from '../library/props';
import { loadSubject, type Subject } from '../library/subjects';
import { getActionRecipe } from './figure/recipes';
import { measureGroup } from './geometry/measure';
import { listSketches, type Group } from './group';
import type { Figure, Idea } from './idea';
import type { Framing } from './page/figureArea';
import type { Frame } from './page/generatedShapes';
import { getSupport, listUnsupported } from './page/support';
import { hasPart, PART_GROUPS } from './parts';
import { standsByItself } from './relations/findHost';

/** How an attempt shows its figures. */
export type Presentation = Framing & { isMirrored: boolean; frame?: Frame };

/** The subjects that take turns at being "me". */
export const SUBJECTS_FOR_ME = ['girl', 'boy'];

const IN_A_SETTING: Framing[] = [
  { size: 1, aside: 0 },
  { size: 0.8, aside: 0.6 },
  { size: 0.9, aside: 0.7 },
];
/** A study takes no setting, so it is framed instead. */
const ON_A_BARE_PAGE: (Framing & { frame?: Frame })[] = [
  { size: 1, aside: 0 },
  { size: 0.86, aside: 0, frame: 'square' },
  { size: 0.73, aside: 0, frame: 'round' },
];
/** With no one to be smaller than, a little figure takes this share of the usual room. */
const LITTLE_ALONE_SHARE = 0.75;

/** A subject's own parts that leave no room for a surprise on an anchor. */
const PARTS_COVERING_ANCHOR: Partial<Record<AnchorName, string[]>> = PART_GROUPS.coveringAnchor;

/** Figures that are less than this share as high as they are wide make a strip. */
const STRIP_SHARE = 0.46;

const SUITS_ANY_SETTING = 'hat';

export const pickInTurn = <T>(choices: T[], turn: number): T => choices[turn % choices.length];

export function choosePresentation({ figures, setting }: Idea, attempt: number): Presentation {
  const framing = pickInTurn(setting ? IN_A_SETTING : ON_A_BARE_PAGE, attempt);
  const share = figures.every(figure => figure.size === 'little') ? LITTLE_ALONE_SHARE : 1;
  return { ...framing, size: framing.size * share, isMirrored: attempt % 2 === 1 };
}

/** Decides what the idea left open: who "me" is, a setting, and something to wear there. */
export function varyIdea(idea: Idea, level: Level, attempt: number): Idea {
  const figures = idea.figures.map(figure =>
    figure.isMe ? { ...figure, subject: pickInTurn(SUBJECTS_FOR_ME, attempt) } : figure,
  );
  const neededSetting = idea.setting ?? findNeededSetting(figures);
  if (attempt === 0) return { figures, setting: neededSetting };

  const suitable = listSuitableSettings(figures);
  const setting = neededSetting ?? pickInTurn<string | undefined>(suitable, attempt - 1);
  const [first, ...others] = figures;
  // Every other attempt changes only the setting. The rest add an accessory too.
  const isNewSettingEnough = !neededSetting && attempt % 2 === 1;
  if (!setting || isNewSettingEnough || !isPlain(first)) return { figures, setting };

  const wearer = loadSubject(first.subject, level);
  const offered = uniq([...loadSetting(setting, level).accessories, SUITS_ANY_SETTING]);
  const outfits = offered.filter(id => hasRoomFor(wearer, id)).map(id => [id]);
  const accessories = pickInTurn([...outfits, []], attempt - 1);
  return { figures: [{ ...first, accessories }, ...others], setting };
}

/** Swimming cannot be seen without water, nor flying without a sky. */
function findNeededSetting(figures: Figure[]) {
  if (loadSubject(figures[0].subject).lives === 'alone') return undefined;
  if (figures.some(figure => figure.action === 'swim' && standsByItself(figure))) return 'sea';
  if (figures.every(figure => figure.action === 'fly')) return 'sky';
  return figures.map(findActionSetting).find(Boolean);
}

/** An otter floats in its river, and a cat in the air. */
function findActionSetting({ subject, action, relation }: Figure) {
  if (action !== 'float' || relation) return getActionRecipe(action).setting;
  const home = loadSubject(subject).settings.at(0);
  return home && loadSetting(home).floor !== 'ground' ? home : undefined;
}

/**
 * Gives a setting to several figures that need one. A thin strip would leave most of a bare page
 * empty, and a boat or a fish beside a cat would seem to hang in the air.
 */
export function fillPage(idea: Idea, group: Group): Idea {
  if (idea.setting || group.figures.length === 1) return idea;
  const { width, height } = measureGroup(listSketches(group));
  const supported = difference(group.figures, listUnsupported(group.figures));
  const needsWater = supported.some(figure => getSupport(figure) === 'water');
  if (height >= width * STRIP_SHARE && !needsWater) return idea;
  // An island or a cloud is too small for figures that were spaced for a bare page.
  const needsGround = supported.some(figure => getSupport(figure) === 'ground');
  const hasRoom = (id: string) => !needsGround || !loadSetting(id).footingStep;
  return { ...idea, setting: listSuitableSettings(idea.figures).find(hasRoom) };
}

/** A surprise could hide a twist, or cost a rider its place on the seat. */
const isPlain = ({ accessories, mood, action, item, eyeCount, relation }: Figure) =>
  accessories.length === 0 && !mood && !action && !item && !eyeCount && !relation;

/** Those that suit every figure, or failing that the first one that stands by itself. */
function listSuitableSettings(figures: Figure[]) {
  if (loadSubject(figures[0].subject).lives === 'alone') return [];
  if (figures.some(figure => figure.accessories.includes('mermaidTail'))) return ['underwater'];
  const getSettings = (figure: Figure) => loadSubject(figure.subject).settings;
  const shared = figures.map(getSettings).reduce((a, b) => intersection(a, b));
  const leader = figures.find(standsByItself) ?? figures[0];
  return shared.length > 0 ? shared : getSettings(leader);
}

function hasRoomFor(wearer: Subject, accessory: string) {
  const { anchorName } = loadAccessory(accessory);
  const isCovered = hasPart(wearer, PARTS_COVERING_ANCHOR[anchorName] ?? []);
  return hasPart(wearer, PART_GROUPS.eyes) && anchorName in wearer.anchors && !isCovered;
}
