import type { Photo } from '../photo';
import type { Files } from '../Services';
import type { Database } from './Database';
import { newId } from './newRow';

export const IMAGE_FOLDERS = ['artworks', 'photos'] as const;

/** Writes the image, then its row. If either fails, neither stays. */
export async function withImageFile(
  files: Files,
  folder: (typeof IMAGE_FOLDERS)[number],
  photo: Photo,
  writeRow: (path: string) => void,
) {
  const path = `${folder}/${newId()}.jpg`;
  try {
    await files.write(path, photo.base64, 'base64');
    writeRow(path);
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}

/** An app that is killed between an image and its row leaves a file that no row names. */
export async function removeStrayImages(db: Database, files: Files) {
  const listed = await Promise.all(
    IMAGE_FOLDERS.map(async folder => (await files.list(folder)).map(name => `${folder}/${name}`)),
  );
  const rows = db.all<{ path: string }>(
    'SELECT imagePath AS path FROM artworks UNION ALL SELECT sourcePhotoPath FROM guides WHERE sourcePhotoPath NOT NULL',
  );
  const named = new Set(rows.map(row => row.path));
  await Promise.all(
    listed
      .flat()
      .filter(path => !named.has(path))
      .map(files.remove),
  );
}
