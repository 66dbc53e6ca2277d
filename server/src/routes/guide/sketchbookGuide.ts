import type { GuideReply, GuideRequest } from '../../../../common/api';
import { buildNote } from '../../language/idea/notes';
import { createPlainReading, type SceneReading } from '../../language/idea/readIdea';
import { buildTitle } from '../../language/idea/titles';
import { buildDrawing } from '../../language/teaching/buildDrawing';
import { composeScene } from '../../sketchbook/scene/composeScene';

export function createSketchbookGuide(
  reading: SceneReading,
  { level, language, attempt }: GuideRequest,
): GuideReply {
  const { sketch, drawn } = composeScene(reading.idea, level, attempt);
  return {
    title: buildTitle(drawn, language),
    ...buildDrawing(sketch, { level, language }),
    note: buildNote(reading, { drawn }, language),
  };
}

/** The guide for a subject that was chosen as the closest to an idea, with a note that says so. */
export function createStandInGuide(
  { subject, setting }: { subject: string; setting?: string },
  request: GuideRequest,
): GuideReply {
  const reading = { ...createPlainReading(subject, setting), hasStandIn: true };
  return createSketchbookGuide(reading, request);
}
