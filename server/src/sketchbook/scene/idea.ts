import actions from '../../../sketchbook/tables/actions.json' with { type: 'json' };
import moods from '../../../sketchbook/tables/moods.json' with { type: 'json' };
import type { ColourName } from '../format/palette';
import type { Relation } from './relations/relationTable';

export type Mood = keyof typeof moods;
export type Action = keyof typeof actions;
export type ItemUse = (typeof ITEM_USES)[number];
export type FigureSize = (typeof SIZES)[number];

export const MOODS = Object.keys(moods).filter((id): id is Mood => id in moods);
export const ACTIONS = Object.keys(actions).filter((id): id is Action => id in actions);
export const ITEM_USES = ['hold', 'eat', 'play'] as const;
export const SIZES = ['big', 'little', 'baby'] as const;

export const MAX_KINDS = 3;
export const MAX_FIGURES = 5;

/** `detail` is the part, accessory or item to be painted. With none, it is the figure itself. */
export type AskedColour = { name: ColourName; detail?: string };

/** What an action is done to, such as the egg that is juggled, has the use `hold`. */
export type Item = { subject: string; use: ItemUse; count?: number };

/** One kind of thing in a picture. The ids are file names in the sketchbook. */
export type Figure = {
  subject: string;
  count: number;
  /** What it wears, and what is mixed into it: `horn`, `wings`, `mermaidTail` or `face`. */
  accessories: string[];
  /** The learner. Each attempt draws a different child, whatever `subject` says. */
  isMe?: boolean;
  size?: FigureSize;
  mood?: Mood;
  action?: Action;
  /** Another subject that it holds, eats or plays with. This does not count as a figure. */
  item?: Item;
  eyeCount?: number;
  colours?: AskedColour[];
  /** What it does to its host, or where it is on it. `findHost` says which figure that is. */
  relation?: Relation;
  /** It is on its host's head, even if the host has a seat. */
  isOnHead?: boolean;
};

/** What a picture shows, in no language. It has at least one figure. */
export type Idea = { figures: Figure[]; setting?: string };

export const ME: Figure = { subject: 'girl', count: 1, accessories: [], isMe: true };
