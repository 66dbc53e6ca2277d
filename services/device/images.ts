import { fromByteArray } from 'base64-js';
import { Images, type Image, type PixelFormat } from 'react-native-nitro-image';
import { LIMITS } from '../../common/api';
import { SEARCH_EDGE_PX } from '../../common/paper/findSheet';
import type { Pixels } from '../../common/paper/pixels';
import { shrinkToFit, type Photo } from '../photo';

const JPEG_QUALITY = 85;
const WHITE = { r: 1, g: 1, b: 1 };
const COLOUR_LAST: PixelFormat[] = ['ARGB', 'ABGR', 'XRGB', 'XBGR'];

/** Also bakes in the orientation, which iOS otherwise keeps as a flag. */
function shrink(image: Image, longEdge: number) {
  const { width, height } = shrinkToFit(longEdge, image);
  return image.resizeAsync(width, height);
}

/** Encodes the pixels afresh, so that no location or other metadata comes along. */
export async function encodePhoto(image: Image): Promise<Photo> {
  const small = await shrink(image, LIMITS.photoEdge);
  const { width, height } = small;
  // In a JPEG, Android makes whatever was transparent black.
  const paper = await Images.createBlankImageAsync(width, height, true, WHITE);
  const opaque = await paper.renderIntoAsync(small, 0, 0, width, height);
  const { buffer } = await opaque.toEncodedImageDataAsync('jpg', JPEG_QUALITY);
  return { base64: fromByteArray(new Uint8Array(buffer)), width, height };
}

export async function readPixels(image: Image): Promise<Pixels> {
  const small = await shrink(image, SEARCH_EDGE_PX);
  // Kept off the GPU, the rows have four bytes a pixel and no padding.
  const { buffer, width, height, pixelFormat } = await small.toRawPixelDataAsync(false);
  const data = new Uint8Array(buffer);
  if (COLOUR_LAST.includes(pixelFormat)) data.copyWithin(0, 1);
  return { data, width, height, channels: 4 };
}
