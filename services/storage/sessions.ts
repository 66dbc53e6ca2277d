import type { Language } from '../../common/languages';
import type { Database } from './Database';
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

export const IS_UNFINISHED = "state IN ('active', 'paused_purchase')";

/** Newest first. */
export const listUnfinishedSessions = (db: Database) =>
  db.all<Session>(`SELECT * FROM sessions WHERE ${IS_UNFINISHED} ORDER BY startedAt DESC`);

/** The id of the guide under which a lesson is being drawn already, if it is. */
export const findUnfinishedLesson = (db: Database, lessonId: string | null, language: Language) =>
  db.first<Pick<Session, 'guideId'>>(
    `SELECT guideId FROM sessions JOIN guides ON guides.id = guideId
      WHERE ${IS_UNFINISHED} AND lessonId = ? AND language = ?`,
    lessonId,
    language,
  )?.guideId;

export const readSession = (db: Database, id: string) =>
  db.only<Session>('SELECT * FROM sessions WHERE id = ?', id);

export function updateSession(db: Database, id: string, changes: Partial<Session>) {
  db.put('sessions', { ...readSession(db, id), ...changes });
}

/** Carries on with the guide's unfinished session, or starts one. Other drawings stay as they are. */
export function openSession(db: Database, guideId: string, mode: Mode): Session {
  const unfinished = listUnfinishedSessions(db).find(session => session.guideId === guideId);
  const session: Session = unfinished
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
  db.put('sessions', session);
  return session;
}

export function addChatTurns(db: Database, sessionId: string, turns: ChatTurn[]) {
  db.transaction(() =>
    turns.forEach(turn =>
      db.put('chatTurns', { ...turn, id: newId(), sessionId, at: timestamp() }),
    ),
  );
}
