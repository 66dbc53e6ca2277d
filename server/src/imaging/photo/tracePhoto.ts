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
import { tracePortrait } from './portrait/tracePortrait';
import { cropCutOut, findSilhouette } from './silhouette';
import { teachTracing } from './teachTracing';
import { traceThing } from './thing/traceThing';
import type { Tracing } from './tracing';
import { frameSubject, listCorners } from './view';

/** `subject` is set when the models are sure of what the photo shows. */
export type TracedPhoto = Drawing & { subject?: PhotoSubject };

/** The drawing of a photo's subject, or nothing when it has no clear one. */
export async function tracePhoto(
  image: RgbImage,
  { cutOut, detect }: PhotoModels,
  request: Learner & { attempt: number },
): Promise<TracedPhoto | undefined> {
  const detail = chooseDetail(request.level, request.attempt);
  const tracing = traceSubject(image, await cutOut(image), await detect(image), detail);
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
  if (landmarks) return tracePortrait(image, cut, landmarks, detail);

  // The model cuts out a sheet of paper, and not the drawing on it.
  if (silhouette && isSheet(silhouette)) {
    const marks = findPageMarks(image, silhouette);
    if (marks) return traceDrawing(marks, detail);
  }
  // Where paper fills the photo, it cuts out one figure or nothing.
  const mayBePaper = silhouette ? isOutlined(image, silhouette) : !isPatterned(image);
  if (mayBePaper) {
    const marks = findPageMarks(image, listCorners(image));
    const drawing = marks && traceDrawing(marks, detail);
    if (drawing) return drawing;
  }
  if (!silhouette) return undefined;

  const bounds = measureBounds(silhouette);
  const frame = frameSubject(bounds);
  const closeUp = createCloseUp(image, cropCutOut(cut, image, frame), frame);
  return closeUp && traceThing(closeUp, identifySubject(detections, bounds), detail);
}
