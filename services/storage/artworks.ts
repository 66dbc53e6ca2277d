import type { Photo } from '../photo';
import type { Files } from '../Services';
import type { Database } from './Database';
import { withImageFile } from './images';
import { newId, timestamp } from './newRow';
import { updateSession, type Session } from './sessions';

export const DISPLAYS = ['frame_wood', 'frame_gold', 'tape'] as const;
export type Display = (typeof DISPLAYS)[number];

export type Artwork = {
  id: string;
  guideId: string | null;
  imagePath: string;
  width: number;
  height: number;
  /** Empty when the drawing was hung without the coach. */
  feedback: string;
  display: Display;
  createdAt: string;
  /** The linked guide's. */
  title: string | null;
};

const WITH_TITLES =
  'SELECT artworks.*, title FROM artworks LEFT JOIN guides ON guides.id = guideId';

export type Hanging = Pick<Artwork, 'feedback' | 'display'> & { picture: Photo; session: Session };

/** Saves the artwork and finishes its session, or does neither. */
export function saveArtwork(
  db: Database,
  files: Files,
  { picture, session, feedback, display }: Hanging,
) {
  const { width, height } = picture;
  return withImageFile(files, 'artworks', picture, imagePath =>
    db.transaction(() => {
      db.put('artworks', {
        id: newId(),
        guideId: session.guideId,
        imagePath,
        width,
        height,
        feedback,
        display,
        createdAt: timestamp(),
      });
      updateSession(db, session.id, { state: 'finished' });
    }),
  );
}

export async function deleteArtwork(db: Database, files: Files, { id, imagePath }: Artwork) {
  db.write('artworks', 'DELETE FROM artworks WHERE id = ?', id);
  await files.remove(imagePath);
}

/** `since` is an ISO time; an empty one means all time. */
export const listArtworks = (db: Database, most: number, since = '') =>
  db.all<Artwork>(
    `${WITH_TITLES} WHERE artworks.createdAt >= ? ORDER BY artworks.createdAt DESC LIMIT ?`,
    since,
    most,
  );

export const findFirstArtwork = (db: Database) =>
  db.first<Artwork>(`${WITH_TITLES} ORDER BY artworks.createdAt LIMIT 1`);

export const countArtworks = (db: Database, since = '') =>
  db.only<{ count: number }>('SELECT count(*) AS count FROM artworks WHERE createdAt >= ?', since)
    .count;
