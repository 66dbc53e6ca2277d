import type { Level } from '../../../../common/levels';
import type { AnchorName } from '../format/sketch';
import { loadSubject, type Subject } from '../library/subjects';
import { loadAccessory, loadSetting } from '../library/props';
import type { Framing } from './figureArea';
import type { Frame } from './generatedShapes';
import type { Idea } from './idea';
import { hasPart, PART_GROUPS } from './parts';

/** How an attempt shows its figures. */
export type Presentation = Framing & { isMirrored: boolean; frame?: Frame };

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

/** A subject's own parts that leave no room for a surprise on an anchor. */
const PARTS_COVERING_ANCHOR: Partial<Record<AnchorName, string[]>> = PART_GROUPS.coveringAnchor;

const SUITS_ANY_SETTING = 'hat';

const pickInTurn = <T>(choices: T[], turn: number): T => choices[turn % choices.length];

export function choosePresentation({ setting }: Idea, attempt: number): Presentation {
  const framing = pickInTurn(setting ? IN_A_SETTING : ON_A_BARE_PAGE, attempt);
  return { ...framing, isMirrored: attempt % 2 === 1 };
}

/** What "Try again" adds where the idea left it open: a setting, and something to wear there. */
export function varyIdea(idea: Idea, level: Level, attempt: number): Idea {
  if (attempt === 0) return idea;
  const setting =
    idea.setting ?? pickInTurn<string | undefined>(listSuitableSettings(idea, level), attempt - 1);
  if (!setting) return idea;

  // Something more to wear could cost a rider its place on the seat.
  const isDressed = idea.main.accessories.length > 0 || idea.other?.carries;
  const isChangeEnough = !idea.setting && attempt % 2 === 1;
  if (isDressed || isChangeEnough) return { ...idea, setting };
  const wearer = loadSubject(idea.main.subject, level);
  const wardrobe = new Set([...loadSetting(setting, level).accessories, SUITS_ANY_SETTING]);
  const suitable = [...wardrobe].filter(id => isSuitable(wearer, id));
  const outfits = [...suitable.map(id => [id]), []];
  return {
    ...idea,
    setting,
    main: { ...idea.main, accessories: pickInTurn(outfits, attempt - 1) },
  };
}

/** Those that suit both figures, or failing that the carrier or the main one. */
function listSuitableSettings({ main, other }: Idea, level: Level) {
  const [ofMain, ofOther] = [main, other ?? main].map(one => loadSubject(one.subject, level));
  if (ofMain.lives === 'alone') return [];
  const shared = ofMain.settings.filter(setting => ofOther.settings.includes(setting));
  if (shared.length > 0) return shared;
  return (other?.carries ? ofOther : ofMain).settings;
}

function isSuitable(wearer: Subject, accessory: string) {
  const { wornOn } = loadAccessory(accessory);
  const hasFace = hasPart(wearer, ['eye', 'eyes', 'face']);
  return (
    hasFace && wornOn in wearer.anchors && !hasPart(wearer, PARTS_COVERING_ANCHOR[wornOn] ?? [])
  );
}
