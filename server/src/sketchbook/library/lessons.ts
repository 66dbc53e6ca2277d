import { memoize, once, sortBy } from 'es-toolkit';
import * as z from 'zod';
import { LEVELS } from '../../../../common/levels';
import { wordList } from '../format/readSketch';
import { planCues } from '../steps/planStages';
import { createStages } from '../steps/stages';
import { openSketchFolder } from './sketchFolder';

export const STYLES = ['realistic', 'manga', 'cute'] as const;

const lessonAttributes = z
  .object({
    'data-order': z.coerce.number(),
    'data-subject': wordList,
    'data-style': z.enum(STYLES).optional(),
  })
  .transform(given => ({
    order: given['data-order'],
    subjects: given['data-subject'],
    style: given['data-style'],
  }));

export const lessons = openSketchFolder('lessons');

/** A lesson's drawing, in no language. Its folder gives its level. */
export function loadLesson(id: string) {
  const sketch = lessons.open(id);
  const level = z.enum(LEVELS).parse(lessons.getGroup(id));
  return { id, level, sketch, ...lessonAttributes.parse(sketch.attributes) };
}

export type Lesson = ReturnType<typeof loadLesson>;

export const listLessons = once(() =>
  sortBy(lessons.ids.map(loadLesson), [lesson => LEVELS.indexOf(lesson.level), 'order']),
);

/** A lesson's steps are the same for everyone, so they are planned once. */
export const planLessonStages = memoize((id: string) => {
  const { sketch, level } = loadLesson(id);
  return createStages(planCues(sketch, level), sketch.steps);
});
