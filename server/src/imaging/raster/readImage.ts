import sharp from 'sharp';
import { LIMITS } from '../../../../common/api';
import { Failure } from '../../Failure';

/** Rows from the top, three bytes a pixel. */
export type RgbImage = { data: Uint8Array; width: number; height: number };

const FORMATS = ['jpeg', 'png', 'webp'];
const SHORTEST_EDGE = 32;

/** Decodes a photo: upright, in sRGB, on white, and no larger than the app sends. */
export async function readImage(base64: string): Promise<RgbImage> {
  const bytes = Buffer.from(base64.replace(/^data:[^,]*,/, ''), 'base64');
  try {
    const image = sharp(bytes, { limitInputPixels: false });
    const { format, width, height } = await image.metadata();
    if (!FORMATS.includes(format)) throw new Failure('malformed', 'errors:imageFormat');
    if (width * height > LIMITS.imagePixels) throw new Failure('too_large', 'errors:imagePixels');

    const { data, info } = await image
      .autoOrient()
      .resize(LIMITS.photoEdge, LIMITS.photoEdge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw({ depth: 'uchar' })
      .toBuffer({ resolveWithObject: true });
    if (Math.min(info.width, info.height) < SHORTEST_EDGE) {
      throw new Failure('malformed', 'errors:imageTiny');
    }
    return { data, width: info.width, height: info.height };
  } catch (error) {
    throw error instanceof Failure ? error : new Failure('malformed', 'errors:imageCorrupt');
  }
}

/** A JPEG with no metadata in it. */
export async function encodeJpeg({ data, width, height }: RgbImage) {
  const jpeg = sharp(data, { raw: { width, height, channels: 3 } }).jpeg({ quality: 85 });
  return (await jpeg.toBuffer()).toString('base64');
}
