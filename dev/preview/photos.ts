import { LIMITS } from '../../common/api';
import type { Size } from '../../common/geometry';
import { toDataUri, shrinkToFit, type Photo } from '../../services/photo';
import type { Photos } from '../../services/Services';
import { files } from './storage';

export const getContext = (canvas: HTMLCanvasElement) =>
  canvas.getContext('2d') as CanvasRenderingContext2D;

const blank = ({ width, height }: Size) =>
  getContext(Object.assign(document.createElement('canvas'), { width, height }));

export function shrink(image: HTMLCanvasElement | ImageBitmap, longEdge: number) {
  const size = shrinkToFit(longEdge, image);
  const context = blank(size);
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.drawImage(image, 0, 0, size.width, size.height);
  return context;
}

export function encodePhoto(image: HTMLCanvasElement | ImageBitmap): Photo {
  const { canvas } = shrink(image, LIMITS.photoEdge);
  return {
    base64: canvas.toDataURL('image/jpeg', 0.85).split(',')[1],
    width: canvas.width,
    height: canvas.height,
  };
}

const decode = async (base64: string) =>
  createImageBitmap(await (await fetch(toDataUri(base64))).blob());

export const photos: Photos = {
  async pickFromLibrary() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    await new Promise(resolve =>
      Object.assign(input, { onchange: resolve, oncancel: resolve }).click(),
    );
    const file = input.files?.[0];
    return file && encodePhoto(await createImageBitmap(file));
  },
  async fromJpeg(base64) {
    const { width, height } = await decode(base64);
    return { base64, width, height };
  },
  async share(path) {
    Object.assign(document.createElement('a'), {
      href: files.getUri(path),
      download: 'Linnet.jpg',
    }).click();
  },

  async turnClockwise({ base64, width, height }) {
    const context = blank({ width: height, height: width });
    context.rotate(Math.PI / 2);
    context.drawImage(await decode(base64), 0, -height);
    return encodePhoto(context.canvas);
  },
};
