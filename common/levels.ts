import type { Language } from './languages';

export const LEVELS = ['toddler', 'kid', 'teen', 'adult'] as const;
export type Level = (typeof LEVELS)[number];

/** Whom the coach is speaking to. */
export type Learner = { level: Level; language: Language };

export const MIN_STEPS = 3;
export const MAX_STEPS: Record<Level, number> = { toddler: 4, kid: 6, teen: 8, adult: 8 };

export const isChildLevel = (level: Level) => level === 'toddler' || level === 'kid';

export const reachesLevel = (level: Level, lowest: Level) =>
  LEVELS.indexOf(level) >= LEVELS.indexOf(lowest);

export const pickYoungerLevel = (a: Level, b: Level) => (reachesLevel(a, b) ? b : a);
