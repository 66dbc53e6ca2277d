import { clamp, getCentre, measureBounds, type Point } from '../../../../../common/geometry';
import type { Region } from '../../../sketchbook/strokes/regions';
import { threshold, type Plane } from '../../raster/plane';
import { createCloseUp, type CloseUp } from '../closeUp';
import { fillPolygons, findContours } from '../lines/contours';
import { uniteMasks } from '../masks';
import { LIKELIHOOD } from '../silhouette';
import { frameSubject, photoToView, VIEW, type LabImage } from '../view';
import { FACE_OVAL, FOREHEAD } from './landmarks';

/** What a portrait shows above and below the face, in face heights. */
const BUST = { minAbove: 0.25, maxAbove: 0.9, below: 0.5 };
/** Shoulders and hair stop this far from the edge of the view. */
const MARGIN_PX = 30;

/** The head and shoulders. `landmarks` and `likelihood`, the cut-out, are in the photo's own pixels. */
export function createBustCloseUp(
  photo: LabImage,
  likelihood: Plane,
  landmarks: Point[],
): CloseUp | undefined {
  const oval = FACE_OVAL.map(index => landmarks[index]);
  // The cut-out can miss part of a face that fills the photo.
  const person = uniteMasks(likelihood, fillPolygons([oval], likelihood));
  const closeUp = createCloseUp(photo, person, frameBust(person, oval));
  if (!closeUp) return undefined;

  const isClearOfMargin: Region = ({ x, y }) =>
    x > MARGIN_PX && x < VIEW.width - MARGIN_PX && y < VIEW.height - MARGIN_PX;
  // The top of the head is closed even where the photo cuts it off.
  const foreheadY = photoToView(landmarks[FOREHEAD], closeUp.frame).y;
  const isInPhoto: Region = point =>
    isClearOfMargin(point) && (point.y < foreheadY || closeUp.isInPhoto(point));
  return { ...closeUp, isInPhoto };
}

function frameBust(person: Plane, oval: Point[]) {
  const face = measureBounds(oval);
  const inLineWithFace = findContours(threshold(person, LIKELIHOOD.likely))
    .flatMap(contour => contour.points)
    .filter(({ x }) => x >= face.x && x <= face.x + face.width);
  const topOfHead = measureBounds(inLineWithFace).y;
  const above = clamp(face.y - topOfHead, BUST.minAbove * face.height, BUST.maxAbove * face.height);
  const below = clamp(person.height - (face.y + face.height), 0, BUST.below * face.height);
  const side = above + face.height + below;
  return frameSubject({
    x: getCentre(face).x - side / 2,
    y: face.y - above,
    width: side,
    height: side,
  });
}
