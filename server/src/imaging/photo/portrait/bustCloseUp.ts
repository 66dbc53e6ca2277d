import {
  clamp,
  getCentre,
  measureBounds,
  type Box,
  type Point,
  type Size,
} from '../../../../../common/geometry';
import type { Region } from '../../../sketchbook/strokes/regions';
import type { Plane } from '../../raster/plane';
import type { RgbImage } from '../../raster/readImage';
import { createCloseUp, type CloseUp } from '../closeUp';
import { fillPolygons } from '../lines/contours';
import { uniteMasks } from '../masks';
import { cropCutOut, listCutOutRings } from '../silhouette';
import { cropPhoto, frameSubject, photoToView, VIEW } from '../view';
import { FACE_OVAL, FOREHEAD } from './landmarks';

/** What a portrait shows above and below the face, in face heights. */
const BUST = { minAbove: 0.25, maxAbove: 0.9, below: 0.5 };
/** Shoulders and hair stop this far from the edge of the view. */
const MARGIN_PX = 30;

/** The head and shoulders. The landmarks are in the photo's own pixels. */
export function createBustCloseUp(
  photo: RgbImage,
  cut: Plane,
  landmarks: Point[],
): CloseUp | undefined {
  const oval = FACE_OVAL.map(index => landmarks[index]);
  const frame = frameBust(photo, cut, measureBounds(oval));
  // The cut-out can miss part of a face that fills the photo.
  const faceMask = fillPolygons([oval.map(point => photoToView(point, frame))], VIEW);
  const likelihood = uniteMasks(cropCutOut(cut, photo, frame), faceMask);
  const closeUp = createCloseUp(cropPhoto(photo, frame), likelihood);
  if (!closeUp) return undefined;

  const isClearOfMargin: Region = ({ x, y }) =>
    x > MARGIN_PX && x < VIEW.width - MARGIN_PX && y < VIEW.height - MARGIN_PX;
  // The top of the head is closed even where the photo cuts it off.
  const foreheadY = photoToView(landmarks[FOREHEAD], frame).y;
  const isInPhoto: Region = point =>
    isClearOfMargin(point) && (point.y < foreheadY || closeUp.isInPhoto(point));
  return { ...closeUp, isInPhoto };
}

function frameBust(photo: Size, cut: Plane, face: Box) {
  const inLineWithFace = listCutOutRings(cut, photo)
    .flat()
    .filter(({ x }) => x >= face.x && x <= face.x + face.width);
  const topOfHead = measureBounds(inLineWithFace).y;
  const above = clamp(face.y - topOfHead, BUST.minAbove * face.height, BUST.maxAbove * face.height);
  const below = clamp(photo.height - (face.y + face.height), 0, BUST.below * face.height);
  const side = above + face.height + below;
  return frameSubject({
    x: getCentre(face).x - side / 2,
    y: face.y - above,
    width: side,
    height: side,
  });
}
