import { existsSync } from 'node:fs';
import * as z from 'zod';
import { LANGUAGES, type Language } from '../../../common/languages';
import { LEVELS } from '../../../common/levels';
import { inkOf } from '../../../server/src/drawing/ink';
import { stagesOf, wordStages } from '../../../server/src/drawing/stages';
import { isValidGuide } from '../../../server/src/drawing/validGuide';
import { shelf } from '../../../server/src/sketchbook/shelf';
import { textsOf } from '../../../server/src/text/texts';

type LessonText = { title: string; skill: string; steps: Record<string, string> };

const lessons = shelf('lessons');

export const lessonLanguages = LANGUAGES.filter(language =>
  existsSync(new URL(`../../../server/text/${language}/lessons.json`, import.meta.url)),
);

/** A lesson's drawing, in no language. Its folder gives its level. */
function lessonNamed(id: string) {
  const level = z.enum(LEVELS).parse(lessons.groupOf(id));
  const sketch = lessons.open(id, level);
  const order = z.coerce.number().parse(sketch.attributes['data-order']);
  return { id, level, order, sketch, stages: stagesOf(inkOf(sketch, level), sketch.steps) };
}

export type Lesson = ReturnType<typeof lessonNamed>;

export const lessonsInOrder = () =>
  lessons.ids
    .map(lessonNamed)
    .sort((a, b) => LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level) || a.order - b.order);

export function textOf({ id }: Lesson, language: Language): LessonText {
  const text = textsOf<Partial<Record<string, LessonText>>>(language, 'lessons')[id];
  if (!text) throw new Error(`server/text/${language}/lessons.json has no ${id}`);
  return text;
}

export function guideOf(lesson: Lesson, language: Language) {
  const { title, steps } = textOf(lesson, language);
  const guide = { title, steps: wordStages(lesson.stages, key => steps[key]) };
  if (!isValidGuide(guide, lesson.level)) {
    throw new Error(
      `${lesson.id} (${language}) lacks a sentence, has too many steps or leaves the canvas`,
    );
  }
  return guide;
}

export const pictureOf = ({ stages }: Lesson) => stages.flatMap(stage => stage.strokes);
