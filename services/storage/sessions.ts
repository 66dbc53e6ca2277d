import type { Database } from './Database';
import type { GuideRecord } from './guides';
import { newId, timestamp } from './newRow';

export type Mode = 'paper' | 'ar';

export type Session = {
  id: string;
  guideId: string;
  mode: Mode;
  currentStep: number;
  state: 'active' | 'paused_purchase' | 'finished' | 'abandoned';
  startedAt: string;
  secondsUsed: number;
};

export type ChatTurn = { role: 'user' | 'coach'; text: string };

/** At most one drawing is unfinished at a time. */
export const findUnfinishedSession = (db: Database) =>
  db.first<Session>("SELECT * FROM sessions WHERE state IN ('active', 'paused_purchase')");

/** The id under which the same lesson is being drawn already, if it is. */
export const findUnfinishedCopy = (db: Database, { lessonId, language }: GuideRecord) =>
  db.first<{ id: string }>(
    'SELECT id FROM guides WHERE id = ? AND lessonId = ? AND language = ?',
    findUnfinishedSession(db)?.guideId ?? null,
    lessonId,
    language,
  )?.id;

export const readSession = (db: Database, id: string) =>
  db.only<Session>('SELECT * FROM sessions WHERE id = ?', id);

export function updateSession(db: Database, id: string, changes: Partial<Session>) {
  db.put('sessions', { ...readSession(db, id), ...changes });
}

/** Carries on with the guide's unfinished session, or starts one in place of any other. */
export function openSession(db: Database, guideId: string, mode: Mode): Session {
  return db.transaction(() => {
    const unfinished = findUnfinishedSession(db);
    const session: Session =
      unfinished?.guideId === guideId
        ? { ...unfinished, mode }
        : {
            id: newId(),
            guideId,
            mode,
            currentStep: 0,
            state: 'active',
            startedAt: timestamp(),
            secondsUsed: 0,
          };
    if (unfinished && unfinished.id !== session.id)
      updateSession(db, unfinished.id, { state: 'abandoned' });
    db.put('sessions', session);
    return session;
  });
}

export function addChatTurns(db: Database, sessionId: string, turns: ChatTurn[]) {
  db.transaction(() =>
    turns.forEach(turn =>
      db.put('chatTurns', { ...turn, id: newId(), sessionId, at: timestamp() }),
    ),
  );
}

export const listDrawnLessonIds = (db: Database) =>
  db
    .all<{ lessonId: string }>(
      `SELECT DISTINCT lessonId FROM sessions JOIN guides ON guides.id = guideId
       WHERE state = 'finished' AND lessonId NOT NULL`,
    )
    .map(row => row.lessonId);
