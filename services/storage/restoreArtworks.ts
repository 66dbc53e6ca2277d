import type { Services } from '../Services';
import { type StoredImage, getScanPath } from './artworks';
import { Database } from './Database';

type ImageServices = Pick<Services, 'files' | 'photos' | 'logError'>;

/** Hangs again each picture that has no row, as after a lost database. Gives how many there were. */
export async function restoreArtworks(db: Database, services: ImageServices) {
  const rows = db.all<{ imagePath: string }>('SELECT imagePath FROM artworks');
  const hungPaths = new Set(rows.map(row => row.imagePath));
  const names = (await services.files.list('artworks')).filter(
    name => !hungPaths.has(`artworks/${name}`),
  );
  for (const name of names) {
    await restoreArtwork(db, services, name).catch(error =>
      services.logError('hanging a picture again', error),
    );
  }
  return names.length;
}

async function restoreArtwork(db: Database, { files, photos }: ImageServices, fileName: string) {
  async function measureImage(path: string): Promise<StoredImage> {
    const { width, height } = await photos.fromJpeg(await files.read(path, 'base64'));
    return { path, width, height };
  }

  const id = fileName.replace('.jpg', '');
  const { path, width, height } = await measureImage(`artworks/${fileName}`);
  const hasScan = await files.exists(getScanPath(id));
  db.put('artworks', {
    id,
    imagePath: path,
    width,
    height,
    scan: hasScan ? await measureImage(getScanPath(id)) : undefined,
    feedback: '',
    display: 'frame_wood',
    createdAt: (await files.readModifiedTime(path)).toISOString(),
  });
}
