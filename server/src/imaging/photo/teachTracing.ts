import { omit } from 'es-toolkit';
import simplify from 'simplify-js';
import type { Box, Point, Size } from '../../../../common/geometry';
import { isChildLevel, type Learner } from '../../../../common/levels';
import { buildDrawing, type Drawing } from '../../language/teaching/buildDrawing';
import { loadTexts, lookUp } from '../../language/text/texts';
import { moveSketch } from '../../sketchbook/format/sketch';
import type { Tracing } from './tracing';
import { canvasToView, clampToCanvas, listCorners, photoToView, viewToCanvas } from './view';

/** On the hatching's scale, this is dark enough for its first layer and too light for its second. */
const SHADOW_TONE = 0.9;
/** Traced lines have a point at every pixel, which makes cues slow to find. Those that add less than this are dropped. */
const MIN_DEVIATION_PX = 0.05;

/** Hands a tracing to the code that teaches the sketchbook's drawings, which gives it steps and cues. */
export function teachTracing(tracing: Tracing, photo: Size, { level, language }: Learner): Drawing {
  const { steps, frame, isInShadow } = tracing;
  const shapes = tracing.shapes.map(shape => ({
    ...shape,
    points: simplify(shape.points, MIN_DEVIATION_PX, true),
  }));
  const sketch = moveSketch({ shapes, steps, anchors: {} }, point =>
    clampToCanvas(viewToCanvas(point)),
  );
  const sentences = loadSentences(tracing, { level, language });

  const drawing = buildDrawing(sketch, {
    level,
    language,
    getSentence: step => lookUp(sentences, step),
    getTone: (point: Point) => (isInShadow?.(canvasToView(point)) ? SHADOW_TONE : 0),
  });
  return { ...drawing, photoCorners: locateCorners(photo, frame) };
}

/** Later tables win. A photo has its own `shade`, since the general one says where the light comes from. */
function loadSentences({ subject }: Tracing, { level, language }: Learner) {
  const texts = loadTexts(language, 'photo');
  const general = {
    ...loadTexts(language, 'steps'),
    ...omit(texts, ['titles', 'portraitChild', 'portraitOlder']),
  };
  if (subject !== 'portrait') return general;
  return { ...general, ...(isChildLevel(level) ? texts.portraitChild : texts.portraitOlder) };
}

/** The corners mostly lie off the canvas, since the subject fills it. */
function locateCorners(photo: Size, frame: Box): Drawing['photoCorners'] {
  const [topLeft, topRight, bottomRight, bottomLeft] = listCorners(photo).map(corner =>
    viewToCanvas(photoToView(corner, frame)),
  );
  return [topLeft, topRight, bottomRight, bottomLeft];
}
