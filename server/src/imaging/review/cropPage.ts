import { compact, maxBy } from 'es-toolkit';
import { LIMITS } from '../../../../common/api';
import type { Box } from '../../../../common/geometry';
import { findSheet } from '../../../../common/paper/findSheet';
import { homographyBetween } from '../../../../common/paper/homography';
import {
  measureCornerShift,
  measureQuadArea,
  rectangle,
  type Quad,
} from '../../../../common/paper/quad';
import { measureSheetAspect } from '../../../../common/paper/sheetAspect';
import { cv, withMats } from '../raster/openCv';
import type { Plane } from '../raster/plane';
import type { RgbImage } from '../raster/readImage';
import { splitChannels } from './channels';
import { holdsWhitePaper, isBlankOutside, isColouredToEdge, isWholeSheet } from './checkCrop';
import { fitSheet, maskForeground } from './desk';
import { resizeQuad, scaleAboutCentre } from './quads';

const WORKING_EDGE_PX = 512;
/** The user aims to fill the outline, so a quad under this share of it may be a thing they drew. */
const MIN_SHARE_OF_OUTLINE = 0.5;
const SAME_CORNER_PX = 7;
/** Leaves about two millimetres round an A4 page. */
const MARGIN_SCALE = 1.016;

export type Page = {
  /** The sheet as seen from straight above, or the whole photo when a crop might cut it. */
  image: RgbImage;
  /** The corners in the photo that `image` was cropped to, if it was. */
  crop?: Quad;
  /** Where the sheet seems to lie in `image`. Good enough to measure in, even when not to crop to. */
  sheet?: Quad;
};

/** `outline` is what the user lined the paper up with, in shares of the photo's sides. */
export async function cropPage(photo: RgbImage, outline: Box): Promise<Page> {
  const small = await splitChannels(photo, WORKING_EDGE_PX);
  const foreground = maskForeground(small);
  const candidates = listCandidates(photo, foreground);

  const minArea =
    photo.width * photo.height * outline.width * outline.height * MIN_SHARE_OF_OUTLINE;
  const fillsOutline = (quad: Quad) => measureQuadArea(quad) >= minArea;
  function isSafeCrop(candidate: Quad) {
    const quad = resizeQuad(candidate, photo, foreground);
    if (fillsOutline(candidate) && isWholeSheet(quad, small, foreground)) return true;
    return isBlankOutside(quad, small) && holdsWhitePaper(quad, small);
  }

  const safe = maxBy(candidates.filter(isSafeCrop), measureQuadArea);
  if (!safe) {
    const sheet = maxBy(candidates.filter(fillsOutline), measureQuadArea);
    return { image: photo, sheet };
  }
  const needsMargin = isColouredToEdge(resizeQuad(safe, photo, foreground), small);
  const crop = needsMargin ? scaleAboutCentre(safe, MARGIN_SCALE) : safe;
  const image = undoPerspective(photo, crop);
  return { image, sheet: rectangle(image.width, image.height), crop };
}

function listCandidates(photo: RgbImage, foreground: Plane): Quad[] {
  const byEdges = findSheet({ ...photo, channels: 3 });
  const fitted = fitSheet(foreground);
  const byColour = fitted && resizeQuad(fitted, foreground, photo);
  // When they agree, the edges give the more exact corners.
  if (byEdges && byColour && measureCornerShift(byEdges, byColour) <= SAME_CORNER_PX)
    return [byEdges];
  return compact([byEdges, byColour]);
}

function undoPerspective(photo: RgbImage, sheet: Quad): RgbImage {
  const aspect = measureSheetAspect(sheet, photo);
  const width = Math.round(LIMITS.photoEdge * Math.min(1, aspect));
  const height = Math.round(LIMITS.photoEdge / Math.max(1, aspect));
  return withMats(own => {
    const source = own(cv.matFromArray(photo.height, photo.width, cv.CV_8UC3, photo.data));
    const homography = homographyBetween(sheet, rectangle(width, height));
    const matrix = own(cv.matFromArray(3, 3, cv.CV_64F, homography));
    const warped = own(new cv.Mat());
    const size = new cv.Size(width, height);
    cv.warpPerspective(source, warped, matrix, size, cv.INTER_LINEAR, cv.BORDER_REPLICATE);
    return { data: warped.data.slice(), width, height };
  });
}
