import { range } from 'es-toolkit';
import sharp from 'sharp';
import { measureBounds } from '../../common/geometry';
import { getAllStrokes, type Stroke } from '../../common/guide';
import type { Level } from '../../common/levels';
import { parsePath } from '../../common/path';
import type { Detections } from '../../server/src/imaging/photo/detector';
import type { PhotoModels } from '../../server/src/imaging/photo/photoModels';
import { tracePhoto } from '../../server/src/imaging/photo/tracePhoto';
import { createPlane } from '../../server/src/imaging/raster/plane';
import { readImage } from '../../server/src/imaging/raster/readImage';

/** SVG for a photo and for the part of it that would be cut out, with what the detector would find. */
export type PhotoScene = { shows: string; subject: string } & Partial<Detections>;

export const WALL = '<rect width="400" height="400" fill="#e8e4dc"/>';
export const DISC = '<circle cx="200" cy="200" r="140"/>';
export const DISC_BOX = { x: 60, y: 60, width: 280, height: 280 };
export const FUR = `<filter id="fur"><feTurbulence baseFrequency="0.35" seed="1"/>
  <feColorMatrix type="saturate" values="0"/></filter>
  <rect width="400" height="400" filter="url(#fur)"/>`;

export const createBall = (marks = ''): PhotoScene => ({
  shows: `${WALL}<clipPath id="ball">${DISC}</clipPath><g fill="#e8902c">${DISC}</g>
    <g clip-path="url(#ball)">${marks}</g>`,
  subject: DISC,
});

export const repeatSvg = (count: number, draw: (index: number) => string) =>
  range(count).map(draw).join('');

export async function renderPhoto(svg: string) {
  const file = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">${svg}</svg>`;
  const png = await sharp(Buffer.from(file)).png().toBuffer();
  return readImage(png.toString('base64'));
}

/** Traces a scene with stand-ins for the models. It gives nothing when the photo is refused. */
export async function tryTracing(
  { shows, subject, faces = [], objects = [] }: PhotoScene,
  level: Level = 'kid',
  attempt = 0,
) {
  const blackOnWhite = await renderPhoto(subject);
  const models: PhotoModels = {
    cutOut: async () => createPlane(blackOnWhite, pixel => 1 - blackOnWhite.data[pixel * 3] / 255),
    detect: async () => ({ faces, objects }),
  };
  return tracePhoto(await renderPhoto(shows), models, { level, language: 'en', attempt });
}

export async function traceScene(scene: PhotoScene, level?: Level, attempt?: number) {
  const traced = await tryTracing(scene, level, attempt);
  if (!traced) throw new Error('The photo was refused');
  return { ...traced, title: 'A photo', strokes: getAllStrokes(traced) };
}

/** A part's strokes, without its construction lines and hatching. */
export const listPartLines = (strokes: Stroke[], part: string) =>
  strokes.filter(stroke => stroke.part === part && !stroke.role);

export const measureStrokes = (strokes: Stroke[]) =>
  measureBounds(strokes.flatMap(({ d }) => parsePath(d)));
