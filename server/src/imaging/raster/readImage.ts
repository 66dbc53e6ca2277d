import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { LIMITS } from '../../../../common/api';
import { Failure } from '../../Failure';

/** Rows from the top, three bytes a pixel. */
export type RgbImage = { data: Uint8Array; width: number; height: number };

const FORMATS = ['jpg', 'png', 'apng', 'webp'];
/** In pixels, once the photo is scaled down. */
const SHORTEST_EDGE = 32;
/** In pixels. The decoder holds many whole rows, so a long, thin picture takes a lot of memory. */
const LONGEST_EDGE = 12_000;
const JPEG_QUALITY = 85;

/** Decodes a photo: upright, in sRGB, on white, and no larger than the app sends. */
export async function readImage(base64: string): Promise<RgbImage> {
  const bytes = Buffer.from(base64.replace(/^data:[^,]*,/, ''), 'base64');
  try {
    await checkFormat(bytes);
    const image = sharp(bytes, { limitInputPixels: false });
    checkSize(await image.metadata());

    const { data, info } = await image
      .autoOrient()
      .resize(LIMITS.photoEdge, LIMITS.photoEdge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw({ depth: 'uchar' })
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch (cause) {
    if (cause instanceof Failure) throw cause;
    throw new Failure('malformed', 'errors:imageCorrupt', { cause });
  }
}

/** Goes by the first bytes, because sharp parses a whole SVG just to say what it is. */
async function checkFormat(bytes: Buffer) {
  const type = await fileTypeFromBuffer(bytes);
  if (!type || !FORMATS.includes(type.ext)) throw new Failure('malformed', 'errors:imageFormat');
}

function checkSize({ width, height }: { width: number; height: number }) {
  const longEdge = Math.max(width, height);
  if (longEdge > LONGEST_EDGE || width * height > LIMITS.imagePixels)
    throw new Failure('too_large', 'errors:imagePixels');

  const scale = Math.min(1, LIMITS.photoEdge / longEdge);
  if (Math.min(width, height) * scale < SHORTEST_EDGE)
    throw new Failure('malformed', 'errors:imageTiny');
}

/** A JPEG with no metadata in it. */
export async function encodeJpeg({ data, width, height }: RgbImage) {
  const jpeg = sharp(data, { raw: { width, height, channels: 3 } }).jpeg({ quality: JPEG_QUALITY });
  return (await jpeg.toBuffer()).toString('base64');
}
