import sharp from 'sharp';
import { readOrientationFix } from './exif';

const NO_CORRECTION = { degrees: 0, mirror: false };

const sixGreys = () =>
  sharp(Buffer.from([0, 50, 100, 150, 200, 250]), { raw: { width: 3, height: 2, channels: 1 } });
const jpegTagged = (orientation: number) =>
  sixGreys().withMetadata({ orientation }).jpeg().toBuffer();
const correctionOfBytes = (bytes: Uint8Array) => readOrientationFix(Uint8Array.from(bytes).buffer);

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'the correction sets orientation %i upright',
  async orientation => {
    const jpeg = await jpegTagged(orientation);

    const { degrees, mirror } = correctionOfBytes(jpeg);

    const turned = await sharp(jpeg).rotate(degrees).png().toBuffer();
    const corrected = await sharp(turned).flop(mirror).raw().toBuffer();
    expect(corrected).toEqual(await sharp(jpeg).autoOrient().raw().toBuffer());
  },
);

test('a big-endian tag is found behind another segment', () => {
  const jfif = 'ffe0 0010 4a46494600 0101 00 0001 0001 0000';
  const exif = 'ffe1 0022 457869660000 4d4d002a 00000008 0001 0112 0003 00000001 00060000 00000000';
  const jpeg = Buffer.from(`ffd8 ${jfif} ${exif}`.replaceAll(' ', ''), 'hex');

  expect(correctionOfBytes(jpeg)).toEqual({ degrees: 90, mirror: false });
});

test.each(['jpeg', 'png'] as const)('a %s without the tag needs no correction', async format => {
  expect(correctionOfBytes(await sixGreys().toFormat(format).toBuffer())).toEqual(NO_CORRECTION);
});

test('a file cut off before its tag needs no correction', async () => {
  const jpeg = await jpegTagged(6);

  expect(correctionOfBytes(jpeg.subarray(0, 20))).toEqual(NO_CORRECTION);
});
