import type { Database } from './Database';
import { OVERLAY_CHANGES } from './overlayMigration';
import { WALLET_CHANGES } from './walletMigration';

/** Migration N takes a database to `user_version` N. A released migration is never edited. */
const MIGRATIONS: Record<number, string[]> = {
  1: [
    `CREATE TABLE profile (
      id TEXT PRIMARY KEY,
      language TEXT NOT NULL,
      level TEXT NOT NULL,
      voiceRate REAL NOT NULL,
      setupDone INTEGER NOT NULL,
      hasSeenTraceHelp INTEGER NOT NULL,
      createdAt TEXT NOT NULL
    )`,
    `CREATE TABLE guides (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      source TEXT NOT NULL,
      prompt TEXT,
      sourcePhotoPath TEXT,
      lessonId TEXT,
      level TEXT NOT NULL,
      language TEXT NOT NULL,
      createdAt TEXT NOT NULL
    )`,
    `CREATE TABLE guideSteps (
      id TEXT PRIMARY KEY,
      guideId TEXT NOT NULL REFERENCES guides,
      "index" INTEGER NOT NULL,
      instruction TEXT NOT NULL,
      strokes TEXT NOT NULL,
      newStrokeFrom INTEGER NOT NULL,
      UNIQUE (guideId, "index")
    )`,
    `CREATE TABLE sessions (
      id TEXT PRIMARY KEY,
      guideId TEXT NOT NULL REFERENCES guides,
      mode TEXT NOT NULL,
      currentStep INTEGER NOT NULL,
      state TEXT NOT NULL,
      startedAt TEXT NOT NULL,
      secondsUsed INTEGER NOT NULL
    )`,
    'CREATE INDEX sessionsByState ON sessions (state)',
    `CREATE TABLE chatTurns (
      id TEXT PRIMARY KEY,
      sessionId TEXT NOT NULL REFERENCES sessions,
      role TEXT NOT NULL,
      text TEXT NOT NULL,
      at TEXT NOT NULL
    )`,
    `CREATE TABLE artworks (
      id TEXT PRIMARY KEY,
      guideId TEXT REFERENCES guides,
      imagePath TEXT NOT NULL,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      feedback TEXT NOT NULL,
      display TEXT NOT NULL,
      createdAt TEXT NOT NULL
    )`,
    'CREATE INDEX artworksByDate ON artworks (createdAt)',
    `CREATE TABLE minuteBalance (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      subscriptionSeconds INTEGER NOT NULL CHECK (subscriptionSeconds >= 0),
      subscriptionResetAt TEXT,
      subscriptionEndsAt TEXT,
      packSeconds INTEGER NOT NULL CHECK (packSeconds >= 0),
      plan TEXT NOT NULL,
      syncedAt TEXT NOT NULL
    )`,
    'CREATE TABLE creditedPurchases (id TEXT PRIMARY KEY)',
    `CREATE TABLE arOverlays (
      sessionId TEXT PRIMARY KEY REFERENCES sessions,
      x REAL NOT NULL,
      y REAL NOT NULL,
      scale REAL NOT NULL,
      rotation REAL NOT NULL,
      mirrored INTEGER NOT NULL,
      opacity REAL NOT NULL,
      locked INTEGER NOT NULL,
      lineColour TEXT NOT NULL,
      lens TEXT NOT NULL,
      sheet TEXT
    )`,
  ],
  2: [
    'ALTER TABLE profile ADD COLUMN pace REAL NOT NULL DEFAULT 1',
    'ALTER TABLE profile ADD COLUMN keepsGoing INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE profile ADD COLUMN hasSeenTraceGestures INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE guides ADD COLUMN fills TEXT',
    'ALTER TABLE guides ADD COLUMN parts TEXT',
    'ALTER TABLE guides ADD COLUMN photoCorners TEXT',
    'ALTER TABLE guideSteps ADD COLUMN cues TEXT',
    'ALTER TABLE artworks ADD COLUMN scan TEXT',
    'ALTER TABLE artworks ADD COLUMN showsScan INTEGER NOT NULL DEFAULT 1',
    'ALTER TABLE artworks ADD COLUMN feedbackLanguage TEXT',
    'UPDATE artworks SET feedbackLanguage = (SELECT language FROM guides WHERE id = guideId)',
    ...WALLET_CHANGES,
    ...OVERLAY_CHANGES,
  ],
};

export function migrate(db: Database) {
  const { user_version } = db.only<{ user_version: number }>('PRAGMA user_version');
  for (let version = user_version + 1; version in MIGRATIONS; version++) {
    db.transaction(() => {
      MIGRATIONS[version].forEach(statement => db.all(statement));
      db.all(`PRAGMA user_version = ${version}`);
    });
  }
}
