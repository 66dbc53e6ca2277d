import type { SubjectChoice } from '../../common/api';
import type { Guide, Step } from '../../common/guide';
import type { Language } from '../../common/languages';
import type { Level } from '../../common/levels';
import type { Photo } from '../photo';
import type { Files } from '../Services';
import { type Database, parseJsonColumn } from './Database';
import { writeWithImages } from './images';
import { newId, timestamp } from './newRow';
import { IS_UNFINISHED } from './sessions';

/** A photo that is traced as it is has a record too, with no steps. */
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
export type GuideDraft = {
  guide: GuideRecord;
  photo?: Photo;
  note?: string;
  alternative?: SubjectChoice;
};

type Origin = Pick<GuideRecord, 'source' | 'level' | 'language'> & {
  prompt?: string;
  lessonId?: string;
};

/** Only the fields that the backend knows. */
export const toGuide = ({ title, steps, fills, parts, photoCorners }: Guide): Guide => ({
  title,
  steps,
  fills,
  parts,
  photoCorners,
});

/** A guide that is ready to show. It is stored only once somebody starts to draw it. */
export const createGuideRecord = (guide: Guide, origin: Origin): GuideRecord => ({
  id: newId(),
  ...toGuide(guide),
  ...origin,
  prompt: origin.prompt ?? null,
  lessonId: origin.lessonId ?? null,
  sourcePhotoPath: null,
  createdAt: timestamp(),
});

export async function saveGuide(db: Database, files: Files, guide: GuideRecord, photo?: Photo) {
  if (db.first('SELECT id FROM guides WHERE id = ?', guide.id)) return;
  if (!photo) return insertGuide(db, guide);
  const sourcePhotoPath = `photos/${guide.id}.jpg`;
  await writeWithImages(files, { [sourcePhotoPath]: photo }, () =>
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
      }),
    );
  });
}

type JsonColumn = 'fills' | 'parts' | 'photoCorners';
type GuideRow = Omit<GuideRecord, 'steps' | JsonColumn> & Record<JsonColumn, string | null>;
type StepRow = Omit<Step, 'strokes' | 'cues'> & { strokes: string; cues: string | null };

export function readGuide(db: Database, id: string): GuideRecord {
  const row = db.only<GuideRow>('SELECT * FROM guides WHERE id = ?', id);
  const steps = db.all<StepRow>(
    'SELECT instruction, strokes, newStrokeFrom, cues FROM guideSteps WHERE guideId = ? ORDER BY "index"',
    id,
  );
  return {
    ...row,
    fills: parseJsonColumn(row.fills),
    parts: parseJsonColumn(row.parts),
    photoCorners: parseJsonColumn(row.photoCorners),
    steps: steps.map(step => ({
      ...step,
      strokes: JSON.parse(step.strokes),
      cues: parseJsonColumn(step.cues),
    })),
  };
}

/** Deletes the source photos that no artwork and no unfinished drawing leads to. */
export async function deleteUnreachablePhotos(db: Database, files: Files) {
  const unreachable = db.all<{
    id: string;
    sourcePhotoPath: string;
  }>(`SELECT id, sourcePhotoPath FROM guides WHERE sourcePhotoPath NOT NULL
      AND id NOT IN (SELECT guideId FROM artworks WHERE guideId NOT NULL)
      AND id NOT IN (SELECT guideId FROM sessions WHERE ${IS_UNFINISHED})`);
  for (const { id, sourcePhotoPath } of unreachable) {
    await files.remove(sourcePhotoPath);
    db.write('guides', 'UPDATE guides SET sourcePhotoPath = NULL WHERE id = ?', id);
  }
}
