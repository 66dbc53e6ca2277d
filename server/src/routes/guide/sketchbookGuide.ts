import { LRUCache } from 'lru-cache';
import type { GuideReply, GuideRequest } from '../../../../common/api';
import { buildNote } from '../../language/idea/notes';
import { createPlainReading, type SceneReading } from '../../language/idea/readIdea';
import { buildTitle } from '../../language/idea/titles';
import { buildDrawing, type Drawing } from '../../language/teaching/buildDrawing';
import { composeScene } from '../../sketchbook/scene/composeScene';
import type { Idea } from '../../sketchbook/scene/idea';

const MOST_CACHED_SCENES = 200;

/** Favourite ideas come again and again. A key holds the sketchbook's ids, and none of a user's words. */
const scenes = new LRUCache<string, { drawing: Drawing; drawn: Idea }>({ max: MOST_CACHED_SCENES });

function drawScene(idea: Idea, { level, language, attempt }: GuideRequest) {
  const key = JSON.stringify([idea, level, language, attempt]);
  const cached = scenes.get(key);
  if (cached) return cached;

  const { sketch, drawn } = composeScene(idea, level, attempt);
  const scene = { drawing: buildDrawing(sketch, { level, language }), drawn };
  scenes.set(key, scene);
  return scene;
}

export function createSketchbookGuide(reading: SceneReading, request: GuideRequest): GuideReply {
  const { drawing, drawn } = drawScene(reading.idea, request);
  return {
    title: buildTitle(drawn, request.language),
    ...drawing,
    note: buildNote(reading, { drawn }, request.language),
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
