import { existsSync } from 'node:fs';
import * as z from 'zod';
import { LANGUAGES, type Language } from '../../../common/languages';
import { LEVELS } from '../../../common/levels';
import { drawStrokes } from '../../../server/src/sketchbook/strokes/drawStrokes';
import { createStages, wordStages } from '../../../server/src/sketchbook/steps/stages';
import { isValidGuide } from '../../../server/src/sketchbook/steps/validGuide';
import { openSketchFolder } from '../../../server/src/sketchbook/library/sketchFolder';
import { loadTexts, lookUp } from '../../../server/src/language/text/texts';

type LessonText = { title: string; skill: string; steps: Record<string, string> };

const lessons = openSketchFolder('lessons');

export const lessonLanguages = LANGUAGES.filter(language =>
  existsSync(new URL(`../../../server/text/${language}/lessons.json`, import.meta.url)),
);

/** A lesson's drawing, in no language. Its folder gives its level. */
function lessonNamed(id: string) {
  const level = z.enum(LEVELS).parse(lessons.getGroup(id));
  const sketch = lessons.open(id, level);
  const order = z.coerce.number().parse(sketch.attributes['data-order']);
  return {
    id,
    level,
    order,
    sketch,
    stages: createStages(drawStrokes(sketch, level), sketch.steps),
  };
}

export type Lesson = ReturnType<typeof lessonNamed>;

export const lessonsInOrder = () =>
  lessons.ids
    .map(lessonNamed)
    .sort((a, b) => LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level) || a.order - b.order);

export function getLessonText({ id }: Lesson, language: Language): LessonText {
  return lookUp<LessonText>(loadTexts(language, 'lessons'), id);
}

export function buildLessonGuide(lesson: Lesson, language: Language) {
  const { title, steps } = getLessonText(lesson, language);
  const guide = { title, steps: wordStages(lesson.stages, key => steps[key]) };
  if (!isValidGuide(guide, lesson.level)) {
    throw new Error(
      `${lesson.id} (${language}) lacks a sentence, has too many steps or leaves the canvas`,
    );
  }
  return guide;
}

export const getLessonStrokes = ({ stages }: Lesson) => stages.flatMap(stage => stage.strokes);
