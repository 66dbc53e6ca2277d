import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readImage } from './readImage';

const picture = (width = 200, height = 100) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } });
const read = async (bytes: Promise<Buffer>) => readImage((await bytes).toString('base64'));

test('turns a photo upright by its EXIF tag', async () => {
  expect(await read(picture().withMetadata({ orientation: 6 }).jpeg().toBuffer())).toMatchObject({
    width: 100,
    height: 200,
  });
});

test.each([
  ['CMYK', picture().toColourspace('cmyk').jpeg()],
  ['grey', picture().toColourspace('b-w').jpeg()],
  ['16-bit with alpha', picture().ensureAlpha(0.5).toColourspace('rgb16').png()],
  ['WebP', picture().webp()],
])('reads %s as three bytes a pixel', async (_, encoded) => {
  expect((await read(encoded.toBuffer())).data).toHaveLength(200 * 100 * 3);
});

test.each([
  ['errors:imageFormat', () => picture().gif().toBuffer()],
  ['errors:imagePixels', () => picture(6000, 5000).png().toBuffer()],
  ['errors:imageTiny', () => picture(4, 4).png().toBuffer()],
  ['errors:imageCorrupt', async () => (await picture().png().toBuffer()).subarray(0, 90)],
])('names the cause %s', async (textKey, bytes) => {
  await expect(read(bytes())).rejects.toMatchObject({ textKey });
});

test.each([
  ['too wide', 'errors:imagePixels', 13_000, 500],
  ['too tall', 'errors:imagePixels', 500, 13_000],
  ['too thin', 'errors:imageTiny', 4000, 40],
])('refuses a picture that is %s from its header alone', async (_, textKey, width, height) => {
  const header = picture(width, height)
    .png()
    .toBuffer()
    .then(png => png.subarray(0, 200));
  await expect(read(header)).rejects.toMatchObject({ textKey });
});

test('refuses an SVG without parsing it', async () => {
  const brokenSvg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"><g></svg>');
  await expect(readImage(brokenSvg.toString('base64'))).rejects.toMatchObject({
    textKey: 'errors:imageFormat',
  });
});
