import type { Language } from '../../common/languages';
import type { Level } from '../../common/levels';
import type { Database } from './Database';
import { newId, timestamp } from './newRow';

export type Profile = {
  id: string;
  language: Language;
  level: Level;
  voiceRate: number;
  setupDone: boolean;
  hasSeenTraceHelp: boolean;
  createdAt: string;
};

export const hasProfile = (db: Database) => db.first('SELECT id FROM profile') !== undefined;

export function createProfile(db: Database, language: Language) {
  const profile: Profile = {
    id: newId(),
    language,
    level: 'kid',
    voiceRate: 1,
    setupDone: false,
    hasSeenTraceHelp: false,
    createdAt: timestamp(),
  };
  db.put('profile', profile);
}

export function readProfile(db: Database): Profile {
  const row = db.only<Profile>('SELECT * FROM profile');
  return {
    ...row,
    setupDone: Boolean(row.setupDone),
    hasSeenTraceHelp: Boolean(row.hasSeenTraceHelp),
  };
}

export function updateProfile(db: Database, changes: Partial<Profile>) {
  db.put('profile', { ...readProfile(db), ...changes });
}
