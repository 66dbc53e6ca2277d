import type { Photo } from '../photo';
import type { Files } from '../Services';

/** Photos of finished drawings, their tidied scans, and the photos that guides came from. */
export const IMAGE_FOLDERS = ['artworks', 'scans', 'photos'];

/** Writes the images to their paths, then their row. If either fails, none stays. */
export async function writeWithImages(
  files: Files,
  images: Record<string, Photo>,
  writeRow: () => void,
) {
  try {
    for (const [path, { base64 }] of Object.entries(images))
      await files.write(path, base64, 'base64');
    writeRow();
  } catch (error) {
    await Promise.all(Object.keys(images).map(files.remove));
    throw error;
  }
}
