import sharp from 'sharp';
import type { Colour } from '../../../../common/paper/colour';
import { createPlane, type Plane } from '../raster/plane';
import type { RgbImage } from '../raster/readImage';

/** A picture's red, green and blue, each from 0 to 255. */
export type Channels = [Plane, Plane, Plane];

/** The picture at a set size, so that lengths in pixels mean the same for every photo. */
export async function channelsOf(
  { data, width, height }: RgbImage,
  longEdge: number,
): Promise<Channels> {
  const sized = await sharp(data, { raw: { width, height, channels: 3 } })
    .resize(longEdge, longEdge, { fit: 'inside', kernel: 'cubic' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const channel = (index: number) =>
    createPlane(sized.info, pixel => sized.data[pixel * 3 + index]);
  return [channel(0), channel(1), channel(2)];
}

export const mapChannels = (
  [red, green, blue]: Channels,
  change: (channel: Plane) => Plane,
): Channels => [change(red), change(green), change(blue)];

export const colourOf = (channels: Channels, pixel: number): Colour => [
  channels[0].data[pixel],
  channels[1].data[pixel],
  channels[2].data[pixel],
];

/** Each pixel's weakest channel, in which yellow crayon shows as clearly as pencil does. */
export const whitenessIn = ([red, green, blue]: Channels) =>
  createPlane(red, pixel => Math.min(red.data[pixel], green.data[pixel], blue.data[pixel]));
