import type { Stroke } from '../../../../common/guide';
import { formatPartKey, parsePartKey } from '../../../../common/parts';
import type { Movement } from '../format/movements';

/** How a cue names its part: "One ear", "The ears, inside" and so on. */
export type Label = 'all' | 'one' | 'other' | 'next' | 'both' | 'inside' | 'onward' | 'more';

export type Hatch =
  | 'round'
  | 'flat'
  | 'dark'
  | 'cast'
  | 'second'
  | 'level'
  | 'upright'
  | 'slanting'
  | 'flowing'
  | 'solid';

type CueBase = {
  step: string;
  strokes: Stroke[];
  part?: string;
  subject?: string;
  /** Something true to measure it by, as a key of `checks` in `cues.json`. */
  check?: string;
};

export type LineCue = CueBase & { kind: 'line'; label: Label; movement: Movement; repeats: number };

/** A cue before it is worded. */
export type CuePlan =
  | LineCue
  | (CueBase & { kind: 'construction'; movement: Movement; repeats: number })
  | (CueBase & { kind: 'corners'; edge: 'top' | 'bottom' })
  | (CueBase & { kind: 'shade'; hatch: Hatch });

/** The same for every cue of one figure, such as `horse.2`. Scenery has none. */
export const getFigureKey = ({ subject, part }: Pick<CueBase, 'subject' | 'part'>) =>
  subject && part ? formatPartKey(subject, parsePartKey(part).figure) : undefined;
