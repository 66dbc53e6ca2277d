import catalogue from '../../assets/lessons/catalogue.json';
import type { Guide, Stroke } from '../../common/guide';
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

  thumbUrl: string;
  guideJsonUrl: string;
};

/** As `npm run lessons` writes it: the finished picture once, and where each step and cue starts in it. */
type DrawingFile = Pick<Guide, 'fills' | 'parts'> & {
  strokes: Stroke[];
  steps: { newStrokeFrom: number; strokeCounts: number[] }[];
};

/** One language's sentences. Each step of a lesson lists the places of its instruction and its cues. */
type WordsFile = { sentences: string[]; lessons: Record<string, number[][]> };

export const LESSONS = catalogue as Lesson[];

export const listLessons = (level: Level) =>
  LESSONS.filter(lesson => lesson.level === level).sort((a, b) => a.order - b.order);

export function loadLessonGuide(lesson: Lesson, language: Language, bundled: Bundled) {
  const { strokes, steps, fills, parts } = bundled.lessonGuide(lesson.guideJsonUrl) as DrawingFile;
  const words = bundled.lessonGuide(`words.${language}.json`) as WordsFile;

  const wordedSteps = steps.map(({ newStrokeFrom, strokeCounts }, index) => {
    const [instruction, ...cueTexts] = words.lessons[lesson.id][index].map(
      place => words.sentences[place],
    );
    return {
      instruction,
      strokes: strokes.slice(0, steps[index + 1]?.newStrokeFrom),
      newStrokeFrom,
      cues: cueTexts.map((text, cue) => ({ text, strokeCount: strokeCounts[cue] })),
    };
  });
  return createGuideRecord(
    { title: lesson.title[language], steps: wordedSteps, fills, parts },
    { source: 'lesson', lessonId: lesson.id, level: lesson.level, language },
  );
}
