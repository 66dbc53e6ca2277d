import sharp from 'sharp';
import type { Colour } from '../../../../common/paper/colour';
import { createPlane, type Plane } from '../raster/plane';
import type { RgbImage } from '../raster/readImage';

/** A picture's red, green and blue, each in levels from 0 to 255. */
export type Channels = [Plane, Plane, Plane];

/** The picture at a set size, so that lengths in pixels mean the same for every photo. */
export async function splitChannels(
  { data, width, height }: RgbImage,
  longEdge: number,
): Promise<Channels> {
  const resized = await sharp(data, { raw: { width, height, channels: 3 } })
    .resize(longEdge, longEdge, { fit: 'inside', kernel: 'mitchell' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { info, data: bytes } = resized;
  function extract(index: number): Plane {
    const levels = new Float32Array(info.width * info.height);
    for (let pixel = 0; pixel < levels.length; pixel++) levels[pixel] = bytes[pixel * 3 + index];
    return { data: levels, width: info.width, height: info.height };
  }
  return [extract(0), extract(1), extract(2)];
}

export const mapChannels = (
  [red, green, blue]: Channels,
  change: (channel: Plane) => Plane,
): Channels => [change(red), change(green), change(blue)];

export const getColour = (channels: Channels, pixel: number): Colour => [
  channels[0].data[pixel],
  channels[1].data[pixel],
  channels[2].data[pixel],
];

/** Each pixel's weakest channel, in which yellow crayon shows as clearly as pencil does. */
export const extractWhiteness = ([red, green, blue]: Channels) =>
  createPlane(red, pixel => Math.min(red.data[pixel], green.data[pixel], blue.data[pixel]));

/** Each pixel's strongest channel, in which pencil shows and bright crayon hardly does. */
export const extractBrightness = ([red, green, blue]: Channels) =>
  createPlane(red, pixel => Math.max(red.data[pixel], green.data[pixel], blue.data[pixel]));
