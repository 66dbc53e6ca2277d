import type { ColourName } from '../format/palette';
import type { Relation } from './relations/relationTable';

export const MOODS = ['happy', 'sad', 'angry', 'surprised', 'scared', 'asleep'] as const;
export const ACTIONS = [
  'run',
  'jump',
  'fly',
  'swim',
  'dance',
  'sing',
  'read',
  'breatheFire',
] as const;
export const ITEM_USES = ['hold', 'eat', 'play'] as const;
export const SIZES = ['big', 'little', 'baby'] as const;

export type Mood = (typeof MOODS)[number];
export type Action = (typeof ACTIONS)[number];
export type ItemUse = (typeof ITEM_USES)[number];
export type FigureSize = (typeof SIZES)[number];

export const MAX_KINDS = 3;
export const MAX_FIGURES = 5;

/** `detail` is the part, accessory or item to be painted. With none, it is the figure itself. */
export type AskedColour = { name: ColourName; detail?: string };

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
  item?: { subject: string; use: ItemUse };
  eyeCount?: number;
  colours?: AskedColour[];
  /**
   * Where it is, measured from its host: the next figure in the list that has no relation.
   * "A cat and a dog in a car" is cat (in), dog (in), car. With none, it stands beside the rest.
   */
  relation?: Relation;
  /** It is on its host's head, even if the host has a seat. */
  isOnHead?: boolean;
};

/** What a picture shows, in no language. It has at least one figure. */
export type Idea = { figures: Figure[]; setting?: string };

export const ME: Figure = { subject: 'girl', count: 1, accessories: [], isMe: true };
