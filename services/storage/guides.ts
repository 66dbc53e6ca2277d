import type { Guide, Step } from '../../common/guide';
import type { Language } from '../../common/languages';
import type { Level } from '../../common/levels';
import type { Photo } from '../photo';
import type { Files } from '../Services';
import type { Database } from './Database';
import { withImageFile } from './images';
import { newId, timestamp } from './newRow';

export type GuideRecord = Guide & {
  id: string;
  source: 'voice' | 'photo' | 'lesson';
  prompt: string | null;
  sourcePhotoPath: string | null;
  lessonId: string | null;
  level: Level;
  language: Language;
  createdAt: string;
};

/** A guide as Guide Preview shows it, before it is stored. */
export type GuideDraft = { guide: GuideRecord; photo?: Photo; note?: string };

type Origin = Pick<GuideRecord, 'source' | 'level' | 'language'> & {
  prompt?: string;
  lessonId?: string;
};

/** A guide that is ready to show. It is stored only once somebody starts to draw it. */
export const createGuideRecord = ({ title, steps }: Guide, origin: Origin): GuideRecord => ({
  id: newId(),
  title,
  steps,
  ...origin,
  prompt: origin.prompt ?? null,
  lessonId: origin.lessonId ?? null,
  sourcePhotoPath: null,
  createdAt: timestamp(),
});

export async function saveGuide(db: Database, files: Files, guide: GuideRecord, photo?: Photo) {
  if (db.first('SELECT id FROM guides WHERE id = ?', guide.id)) return;
  if (!photo) return insertGuide(db, guide);
  await withImageFile(files, 'photos', photo, sourcePhotoPath =>
    insertGuide(db, { ...guide, sourcePhotoPath }),
  );
}

function insertGuide(db: Database, { steps, ...guide }: GuideRecord) {
  db.transaction(() => {
    db.put('guides', guide);
    steps.forEach((step, index) =>
      db.put('guideSteps', {
        ...step,
        id: newId(),
        guideId: guide.id,
        index,
        strokes: JSON.stringify(step.strokes),
      }),
    );
  });
}

export function readGuide(db: Database, id: string): GuideRecord {
  const steps = db.all<Omit<Step, 'strokes'> & { strokes: string }>(
    'SELECT instruction, strokes, newStrokeFrom FROM guideSteps WHERE guideId = ? ORDER BY "index"',
    id,
  );
  return {
    ...db.only<Omit<GuideRecord, 'steps'>>('SELECT * FROM guides WHERE id = ?', id),
    steps: steps.map(step => ({ ...step, strokes: JSON.parse(step.strokes) })),
  };
}
