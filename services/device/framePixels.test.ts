import { samplePixel } from '../../common/paper/probe';
import { readFramePixels, type ReadableFrame } from './framePixels';

const FRAME: ReadableFrame = {
  width: 3,
  height: 4,
  bytesPerRow: 16,
  pixelFormat: 'rgb-bgra-8-bit',
  getPixelBuffer: () => Uint8Array.from({ length: 64 }, (_, i) => i).buffer,
};

test('the padding at the end of each row is skipped', () => {
  expect(samplePixel(readFramePixels(FRAME), { x: 0, y: 1 })).toEqual([16, 17, 18]);
});

test('a frame that lies on its side is refused', () => {
  expect(() => readFramePixels({ ...FRAME, width: 4, height: 3 })).toThrow('4 by 3');
});

test('a frame that is not RGB is refused', () => {
  expect(() => readFramePixels({ ...FRAME, pixelFormat: 'private' })).toThrow('private');
});
