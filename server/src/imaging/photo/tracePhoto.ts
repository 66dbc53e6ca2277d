import { measureBounds } from '../../../../common/geometry';
import type { Learner } from '../../../../common/levels';
import type { Drawing } from '../../language/teaching/buildDrawing';
import type { Plane } from '../raster/plane';
import type { RgbImage } from '../raster/readImage';
import { createCloseUp } from './closeUp';
import { chooseDetail, type Detail } from './detail';
import type { Detections } from './detector';
import { findPageMarks, isOutlined, isPatterned, isSheet } from './drawing/paper';
import { traceDrawing } from './drawing/traceDrawing';
import { findPersonFace, identifySubject, type PhotoSubject } from './identifySubject';
import type { PhotoModels } from './photoModels';
import { isInProfile } from './portrait/face';
import { tracePortrait } from './portrait/tracePortrait';
import { cropCutOut, findSilhouette } from './silhouette';
import { teachTracing } from './teachTracing';
import { traceThing } from './thing/traceThing';
import type { Tracing } from './tracing';
import { cropPhoto, frameSubject, listCorners } from './view';

/** `subject` is set when the models are sure of what the photo shows. */
export type TracedPhoto = Drawing & { subject?: PhotoSubject };

/** The drawing of a photo's subject, or nothing when it has no clear one. */
export async function tracePhoto(
  image: RgbImage,
  { cutOut, detect }: PhotoModels,
  request: Learner & { attempt: number },
): Promise<TracedPhoto | undefined> {
  const detail = chooseDetail(request.level, request.attempt);
  const [detections, cut] = await Promise.all([detect(image), cutOut(image)]);
  const tracing = traceSubject(image, cut, detections, detail);
  return tracing && { ...teachTracing(tracing, image, request), subject: tracing.subject };
}

/** Decides whether the photo shows a person, a line drawing or a thing, and traces it as that. */
function traceSubject(
  image: RgbImage,
  cut: Plane,
  detections: Detections,
  detail: Detail,
): Tracing | undefined {
  const silhouette = findSilhouette(cut, image);

  const landmarks = findPersonFace(detections, silhouette && measureBounds(silhouette));
  if (landmarks && !isInProfile(landmarks)) return tracePortrait(image, cut, landmarks, detail);

  // Where paper fills the photo, the model cuts out nothing or just one of the figures on it.
  if (!silhouette) return isPatterned(image) ? undefined : traceWholePage(image, detail);

  // Where a sheet lies on a desk, it cuts out the sheet and not the drawing.
  const marksOnSheet = isSheet(silhouette) && findPageMarks(image, silhouette);
  if (marksOnSheet) return traceDrawing(marksOnSheet, detail);

  const bounds = measureBounds(silhouette);
  const frame = frameSubject(bounds);
  const crop = cropPhoto(image, frame);
  const drawing = isOutlined(crop, silhouette) && traceWholePage(image, detail);
  if (drawing) return drawing;

  const closeUp = createCloseUp(crop, cropCutOut(cut, image, frame));
  return closeUp && traceThing(closeUp, identifySubject(detections, bounds), detail);
}

function traceWholePage(image: RgbImage, detail: Detail) {
  const marks = findPageMarks(image, listCorners(image));
  return marks && traceDrawing(marks, detail);
}
