import type { Language } from '../../common/languages';
import type { Level } from '../../common/levels';
import type { Database } from './Database';
import { newId, timestamp } from './newRow';

export type Profile = {
  id: string;
  language: Language;
  level: Level;
  voiceRate: number;
  /** How fast the cues go, as a multiple of the usual speed. */
  pace: number;
  /** Whether a finished step leads to the next by itself. */
  keepsGoing: boolean;
  setupDone: boolean;
  hasSeenTraceHelp: boolean;
  hasSeenTraceGestures: boolean;
  createdAt: string;
};

export const hasProfile = (db: Database) => db.first('SELECT id FROM profile') !== undefined;

export function createProfile(db: Database, language: Language) {
  const profile: Profile = {
    id: newId(),
    language,
    level: 'kid',
    voiceRate: 1,
    pace: 1,
    keepsGoing: false,
    setupDone: false,
    hasSeenTraceHelp: false,
    hasSeenTraceGestures: false,
    createdAt: timestamp(),
  };
  db.put('profile', profile);
}

export function readProfile(db: Database): Profile {
  const row = db.only<Profile>('SELECT * FROM profile');
  return {
    ...row,
    keepsGoing: Boolean(row.keepsGoing),
    hasSeenTraceGestures: Boolean(row.hasSeenTraceGestures),
    setupDone: Boolean(row.setupDone),
    hasSeenTraceHelp: Boolean(row.hasSeenTraceHelp),
  };
}

export function updateProfile(db: Database, changes: Partial<Profile>) {
  db.put('profile', { ...readProfile(db), ...changes });
}
