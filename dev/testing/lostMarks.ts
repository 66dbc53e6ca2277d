import { groupBy, mapValues, meanBy, range } from 'es-toolkit';
import type { Point, Size } from '../../common/geometry';
import { colourDistance, medianColour, type Colour } from '../../common/paper/colour';
import { homographyBetween, project } from '../../common/paper/homography';
import { rectangle } from '../../common/paper/quad';
import { pointToIndex } from '../../server/src/imaging/raster/plane';
import type { RgbImage } from '../../server/src/imaging/raster/readImage';
import { NINE_OFFSETS } from '../../server/src/imaging/review/pose';
import type { Scan } from '../../server/src/imaging/review/scanDrawing';
import type { ColouredPage } from './colouredPages';
import { A4 } from './deskScenes';

/** Differences from the blank page, summed over the channels. */
const LEVELS = { maxBare: 6, minMark: 30 };
/** One millimetre, which is as sharply as the photo shows the paper's edge. */
const EDGE_TOLERANCE_PX = 5;
const MIN_SHARE_OF_CONTRAST_KEPT = 0.4;
/** A mark is compared with the bare paper in its own square of the page, if there is enough. */
const TILE_MM = 20;
const MIN_BARE_MM2 = 60;
const WHITE: Colour = [255, 255, 255];

/** How many square millimetres were drawn, and how many of them the scan cut off or bleached. */
export function measureLostMarks({ photo, blankPhoto, corners }: ColouredPage, scan: Scan) {
  const { image, crop = rectangle(photo.width, photo.height) } = scan;
  const toPhoto = homographyBetween(rectangle(A4.width, A4.height), corners);
  const toScan = homographyBetween(crop, rectangle(image.width, image.height));
  const samples = range(A4.height).flatMap(y =>
    range(A4.width).map(x => {
      const point = project(toPhoto, { x: x + 0.5, y: y + 0.5 });
      return {
        tile: `${Math.floor(x / TILE_MM)},${Math.floor(y / TILE_MM)}`,
        contrast: colourDistance(readColour(photo, point), readColour(blankPhoto, point)),
        inScan: project(toScan, { x: Math.round(point.x), y: Math.round(point.y) }),
      };
    }),
  );

  function measurePaper(chosen: typeof samples) {
    const bare = chosen.filter(({ contrast }) => contrast <= LEVELS.maxBare);
    if (bare.length < MIN_BARE_MM2) return undefined;
    return medianColour(bare.map(({ inScan }) => readColour(image, inScan)));
  }
  const paperOfPage = measurePaper(samples) ?? WHITE;
  const tiles = groupBy(samples, ({ tile }) => tile);
  const paperOfTile = mapValues(tiles, tile => measurePaper(tile) ?? paperOfPage);

  const marks = samples.filter(({ contrast }) => contrast >= LEVELS.minMark);
  const shown = marks.filter(({ inScan }) => isInside(inScan, image));
  const bleached = shown.filter(
    ({ tile, inScan, contrast }) =>
      colourDistance(readColour(image, inScan), paperOfTile[tile]) <
      contrast * MIN_SHARE_OF_CONTRAST_KEPT,
  );
  return { drawn: marks.length, cutOff: marks.length - shown.length, bleached: bleached.length };
}

/** The mean colour of the nine pixels round a point, which evens out the camera's noise. */
export function readColour(image: RgbImage, { x, y }: Point): Colour {
  const pixels = NINE_OFFSETS.map(offset =>
    pointToIndex(image, { x: x + offset.x, y: y + offset.y }),
  );
  const average = (channel: number) => meanBy(pixels, pixel => image.data[pixel * 3 + channel]);
  return [average(0), average(1), average(2)];
}

const isInside = ({ x, y }: Point, { width, height }: Size) =>
  Math.min(x, y, width - x, height - y) >= -EDGE_TOLERANCE_PX;
