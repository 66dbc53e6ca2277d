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
import { A4 } from './desk/scenes';

/** Differences from the blank page, summed over the channels. */
const LEVELS = { maxBare: 6, minMark: 30 };
/** One millimetre, which is as sharply as the photo shows the paper's edge. */
const EDGE_TOLERANCE_PX = 5;
const MIN_SHARE_OF_CONTRAST_KEPT = 0.4;
/** A mark is compared with the bare paper in its own square of the page, if there is enough. */
const TILE_MM = 20;
const MIN_BARE_MM2 = 60;

/** How many square millimetres were drawn, and how many of them the scan cut off or bleached. */
export function measureLostMarks({ photo, blankPhoto, corners }: ColouredPage, scan: Scan) {
  const { image, crop = rectangle(photo.width, photo.height) } = scan;
  const toPhoto = homographyBetween(rectangle(A4.width, A4.height), corners);
  const toScan = homographyBetween(crop, rectangle(image.width, image.height));
  const samples = range(A4.height).flatMap(y =>
    range(A4.width).map(x => {
      const point = project(toPhoto, { x: x + 0.5, y: y + 0.5 });
      const [drawn, blank] = [readColour(photo, point), readColour(blankPhoto, point)];
      const inScan = project(toScan, { x: Math.round(point.x), y: Math.round(point.y) });
      const scanned = readColour(image, inScan);
      return {
        tile: `${Math.floor(x / TILE_MM)},${Math.floor(y / TILE_MM)}`,
        contrast: colourDistance(drawn, blank),
        inScan,
        scanned,
        predictedPaper: predictPaper(drawn, blank, scanned),
      };
    }),
  );

  const bare = samples.filter(
    ({ contrast, inScan }) => contrast <= LEVELS.maxBare && measureDepth(inScan, image) > 0,
  );
  const paperOfTile = mapValues(
    groupBy(bare, ({ tile }) => tile),
    tile =>
      tile.length >= MIN_BARE_MM2 ? medianColour(tile.map(({ scanned }) => scanned)) : undefined,
  );

  const marks = samples.filter(({ contrast }) => contrast >= LEVELS.minMark);
  const shown = marks.filter(({ inScan }) => measureDepth(inScan, image) >= -EDGE_TOLERANCE_PX);
  const bleached = shown.filter(({ tile, contrast, scanned, predictedPaper }) => {
    const paper = paperOfTile[tile] ?? predictedPaper;
    return colourDistance(scanned, paper) < contrast * MIN_SHARE_OF_CONTRAST_KEPT;
  });
  return { drawn: marks.length, cutOff: marks.length - shown.length, bleached: bleached.length };
}

/** Blank paper, brightened as much as the scan brightened the mark that covers it. */
function predictPaper(drawn: Colour, blank: Colour, scanned: Colour): Colour {
  const predict = (channel: number) =>
    Math.min(255, (blank[channel] * scanned[channel]) / Math.max(1, drawn[channel]));
  return [predict(0), predict(1), predict(2)];
}

/** The mean colour of the nine pixels round a point, which evens out the camera's noise. */
export function readColour(image: RgbImage, { x, y }: Point): Colour {
  const pixels = NINE_OFFSETS.map(offset =>
    pointToIndex(image, { x: x + offset.x, y: y + offset.y }),
  );
  const average = (channel: number) => meanBy(pixels, pixel => image.data[pixel * 3 + channel]);
  return [average(0), average(1), average(2)];
}

/** How far a point is inside a picture. Outside it, that is negative. */
const measureDepth = ({ x, y }: Point, { width, height }: Size) =>
  Math.min(x, y, width - x, height - y);
