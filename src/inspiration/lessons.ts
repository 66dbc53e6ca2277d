import catalogue from '../../assets/lessons/catalogue.json';
import type { Stroke } from '../../common/guide';
import type { Language } from '../../common/languages';
import type { Level } from '../../common/levels';
import type { Bundled } from '../../services/Services';
import { createGuideRecord } from '../../services/storage/guides';

type InEachLanguage = Record<Language, string>;

export type Lesson = {
  id: string;
  level: Level;
  order: number;
  title: InEachLanguage;
  skill: InEachLanguage;
  stepCount: number;
  thumbUrl: string;
  guideJsonUrl: string;
};

/** As `npm run lessons` writes it: the finished picture once, and where each step starts in it. */
type LessonFile = {
  strokes: Stroke[];
  steps: { newStrokeFrom: number; instruction: InEachLanguage }[];
};

export const LESSONS = catalogue as Lesson[];

export const listLessons = (level: Level) =>
  LESSONS.filter(lesson => lesson.level === level).sort((a, b) => a.order - b.order);

export function loadLessonGuide(lesson: Lesson, language: Language, bundled: Bundled) {
  const file = bundled.lessonGuide(lesson.guideJsonUrl) as LessonFile;
  const steps = file.steps.map(({ newStrokeFrom, instruction }, index) => ({
    instruction: instruction[language],
    strokes: file.strokes.slice(0, file.steps[index + 1]?.newStrokeFrom),
    newStrokeFrom,
  }));
  return createGuideRecord(
    { title: lesson.title[language], steps },
    { source: 'lesson', lessonId: lesson.id, level: lesson.level, language },
  );
}
