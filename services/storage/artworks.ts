import type { Size } from '../../common/geometry';
import type { Language } from '../../common/languages';
import type { Photo } from '../photo';
import { type Files, type SqlValue } from '../Services';
import { Database, parseJsonColumn } from './Database';
import { deleteUnreachablePhotos } from './guides';
import { writeWithImages } from './images';
import { newId, timestamp } from './newRow';
import { type Session, updateSession } from './sessions';

export const DISPLAYS = ['frame_wood', 'frame_gold', 'tape'] as const;
export type Display = (typeof DISPLAYS)[number];

/** The SVG matrix that lays the guide on the scan's pixels, when the two match. */
type WithGuideTransform = { guideTransform?: number[] };
export type Scan = Photo & WithGuideTransform;
export type StoredImage = Size & WithGuideTransform & { path: string };
/** What the coach made of a photo in which it saw a drawing. */
export type Review = { feedback: string; language: Language; scan: Scan };

export type Artwork = Size & {
  id: string;
  guideId: string | null;
  /** The photo as it was taken. The size is this one's. */
  imagePath: string;
  scan?: StoredImage;
  showsScan: boolean;
  /** Empty until the coach has seen the drawing. */
  feedback: string;
  feedbackLanguage: Language | null;
  display: Display;
  createdAt: string;
  /** The linked guide's. */
  title: string | null;
};
export type Presentation = Pick<Artwork, 'display' | 'showsScan'>;
export type NewArtwork = Presentation & { photo: Photo; review?: Review; session?: Session };
type ArtworkRow = Omit<Artwork, 'scan'> & { scan: string | null };

const getImagePath = (id: string) => `artworks/${id}.jpg`;
export const getScanPath = (id: string) => `scans/${id}.jpg`;

export const getShownImage = ({
  scan,
  showsScan,
  imagePath,
  width,
  height,
}: Artwork): StoredImage => (scan && showsScan ? scan : { path: imagePath, width, height });

function toReviewColumns(id: string, { feedback, language, scan }: Review) {
  const { width, height, guideTransform } = scan;
  return {
    feedback,
    feedbackLanguage: language,
    scan: { path: getScanPath(id), width, height, guideTransform },
  };
}

/** Saves the artwork and finishes its session, or does neither. */
export function saveArtwork(
  db: Database,
  files: Files,
  { photo, review, session, ...presentation }: NewArtwork,
) {
  const id = newId();
  const imagePath = getImagePath(id);
  const images = { [imagePath]: photo, ...(review && { [getScanPath(id)]: review.scan }) };
  return writeWithImages(files, images, () =>
    db.transaction(() => {
      db.put('artworks', {
        id,
        guideId: session?.guideId,
        imagePath,
        width: photo.width,
        height: photo.height,
        createdAt: timestamp(),
        ...presentation,
        ...(review ? toReviewColumns(id, review) : { feedback: '' }),
      });
      if (session) updateSession(db, session.id, { state: 'finished' });
    }),
  );
}

export function updateArtwork(db: Database, id: string, changes: Partial<Artwork>) {
  db.put('artworks', {
    ...db.only<ArtworkRow>('SELECT * FROM artworks WHERE id = ?', id),
    ...changes,
  });
}

export const addReview = (db: Database, files: Files, id: string, review: Review) =>
  writeWithImages(files, { [getScanPath(id)]: review.scan }, () =>
    updateArtwork(db, id, toReviewColumns(id, review)),
  );

/** The files go first, which makes room for the database to be written on a full disk. */
export async function deleteArtwork(db: Database, files: Files, { id, imagePath }: Artwork) {
  await Promise.all([imagePath, getScanPath(id)].map(files.remove));
  db.write('artworks', 'DELETE FROM artworks WHERE id = ?', id);
  await deleteUnreachablePhotos(db, files);
}

function queryArtworks(db: Database, clauses: string, ...values: SqlValue[]): Artwork[] {
  return db
    .all<ArtworkRow>(
      `SELECT artworks.*, title FROM artworks LEFT JOIN guides ON guides.id = guideId ${clauses}`,
      ...values,
    )
    .map(row => ({ ...row, scan: parseJsonColumn(row.scan), showsScan: Boolean(row.showsScan) }));
}

/** Newest first. `since` is an ISO time, and an empty one means all time. */
export const listArtworks = (db: Database, most: number, since = '') =>
  queryArtworks(
    db,
    'WHERE artworks.createdAt >= ? ORDER BY artworks.createdAt DESC LIMIT ?',
    since,
    most,
  );

export const findFirstArtwork = (db: Database, since: string) =>
  queryArtworks(db, 'WHERE artworks.createdAt >= ? ORDER BY artworks.createdAt LIMIT 1', since).at(
    0,
  );

export const findArtwork = (db: Database, id: string) =>
  queryArtworks(db, 'WHERE artworks.id = ?', id).at(0);

export const countArtworks = (db: Database, since = '') =>
  db.only<{ count: number }>('SELECT count(*) AS count FROM artworks WHERE createdAt >= ?', since)
    .count;

export const listHungLessonIds = (db: Database) =>
  db
    .all<{ lessonId: string }>(
      'SELECT DISTINCT lessonId FROM artworks JOIN guides ON guides.id = guideId WHERE lessonId NOT NULL',
    )
    .map(row => row.lessonId);
