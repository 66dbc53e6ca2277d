import simplify from 'simplify-js';
import { measureBounds, type Box, type Point } from '../../../../../common/geometry';
import { findMedian, quantile, quantiles } from '../../../../../common/statistics';
import { dilate, distanceTransform, gaussianBlur, morphClose } from '../../raster/filters';
import type { Polyline } from '../../raster/lines';
import { createPlane, meanAlong, sampleWithin, threshold, type Plane } from '../../raster/plane';
import type { RgbImage } from '../../raster/readImage';
import { fillPolygons, findContours } from '../lines/contours';
import {
  cropPhoto,
  frameSubject,
  listCorners,
  photoToView,
  VIEW,
  viewToPhoto,
  type Crop,
} from '../view';

/** The marks on a page, as a mask of the view, and the frame of the photo that the view shows. */
export type PageMarks = { marks: Plane; frame: Box };

// "Ink" is the share of the paper's lightness that a mark takes away, from 0 to 1.

const NOISE_SIGMA_PX = 0.8;
const MAX_MARK_RADIUS_PX = 13;
const MIN_MARK_AREA_PX = 12;
const MIN_DRAWING_SIDE_PX = 60;
/** This much of a page's edge is left out, since its shadow looks like a line. */
const PAGE_MARGIN_PX = 8;
/** Out of 255. */
const MIN_PAPER_LIGHTNESS = 100;
/** At least this share of a page has no more ink than this. */
const BLANK = { minShare: 0.7, maxInk: 0.045 };
/** The quantiles of a page's ink that stand for its grain and for its boldest line. */
const INK_QUANTILE = { grain: 0.4, boldest: 0.998 };
/** A mark has more ink than each of these. */
const MIN_INK = { always: 0.04, timesGrain: 2.2, shareOfBoldest: 0.25 };
/** Each line is cut at a share of the most ink near it, so that bold ones do not run together. */
const LOCAL_PEAK = { radiusPx: 3, share: 0.6 };
/** A cartoon has a mark this near to this share of its edge. */
const OUTLINED = { withinPx: 5, minShare: 0.975 };
/** How far a sheet's side may curve, as a share of its size. */
const MAX_BOW_SHARE = 0.018;
const SHEET_CORNERS = 4;

/** Whether what was cut out has four straight sides, as a sheet on a desk does. */
export function isSheet(edge: Polyline) {
  const { width, height } = measureBounds(edge);
  const corners = simplify(edge, MAX_BOW_SHARE * Math.max(width, height), true).slice(1, -1);
  return corners.length <= SHEET_CORNERS;
}

/** Whether a dark line runs all round what was cut out, as it does round a cartoon. */
export function isOutlined(crop: Crop, edge: Polyline) {
  const { marks, ring } = findMarksInside(crop, edge);
  return meanAlong(dilate(marks, OUTLINED.withinPx), ring) >= OUTLINED.minShare;
}

/** Whether marks run from one side of the photo to the other, as the joints of tiles or planks do. */
export function isPatterned(photo: RgbImage) {
  const corners = listCorners(photo);
  const crop = cropPhoto(photo, frameSubject(measureBounds(corners)));
  const { marks, ring } = findMarksInside(crop, corners);
  const marked = measureBounds(listEdgePoints(marks));
  const whole = measureBounds(ring);
  return Math.min(whole.width - marked.width, whole.height - marked.height) < PAGE_MARGIN_PX;
}

/** The marks on a page, close up. It gives nothing unless the page is light and mostly blank. */
export function findPageMarks(photo: RgbImage, page: Point[]): PageMarks | undefined {
  const pageFrame = frameSubject(measureBounds(page));
  function maskPage(frame: Box) {
    const ring = page.map(point => photoToView(point, frame));
    const zoom = pageFrame.width / frame.width;
    return threshold(distanceTransform(fillPolygons([ring], VIEW)), PAGE_MARGIN_PX * zoom);
  }

  const area = maskPage(pageFrame);
  const { ink, paper } = separateInk(cropPhoto(photo, pageFrame));
  const isLight = findMedian(sampleWithin(paper, area)) >= MIN_PAPER_LIGHTNESS;
  const isBlank = quantile(sampleWithin(ink, area), BLANK.minShare) <= BLANK.maxInk;
  if (!isLight || !isBlank) return undefined;

  const marked = listEdgePoints(thresholdInk(ink, area));
  const { width, height } = measureBounds(marked);
  if (Math.min(width, height) < MIN_DRAWING_SIDE_PX) return undefined;

  const frame = frameSubject(measureBounds(marked.map(point => viewToPhoto(point, pageFrame))));
  return { frame, marks: thresholdInk(separateInk(cropPhoto(photo, frame)).ink, maskPage(frame)) };
}

/** The marks inside a ring of the photo, and that ring, both in the view. */
function findMarksInside(crop: Crop, photoRing: Polyline) {
  const ring = photoRing.map(point => photoToView(point, crop.frame));
  return { ring, marks: thresholdInk(separateInk(crop).ink, fillPolygons([ring], VIEW)) };
}

const listEdgePoints = (marks: Plane) =>
  findContours(marks, MIN_MARK_AREA_PX).flatMap(mark => mark.points);

/** The lightness that the bare paper would have at each pixel, and the ink on it. */
function separateInk({ lab }: Crop) {
  const seen = gaussianBlur(lab.lightness, NOISE_SIGMA_PX);
  const paper = morphClose(seen, MAX_MARK_RADIUS_PX);
  // Adding one keeps black paper from dividing by zero.
  const ink = createPlane(VIEW, pixel => 1 - (seen.data[pixel] + 1) / (paper.data[pixel] + 1));
  return { ink, paper };
}

function thresholdInk(ink: Plane, area: Plane) {
  const [grain, boldest] = quantiles(
    sampleWithin(ink, area),
    INK_QUANTILE.grain,
    INK_QUANTILE.boldest,
  );
  const faintest = Math.max(
    MIN_INK.always,
    MIN_INK.timesGrain * grain,
    MIN_INK.shareOfBoldest * boldest,
  );
  const peaks = dilate(ink, LOCAL_PEAK.radiusPx);
  return createPlane(VIEW, pixel => {
    const isMark = ink.data[pixel] > Math.max(faintest, LOCAL_PEAK.share * peaks.data[pixel]);
    return isMark ? area.data[pixel] : 0;
  });
}
