import type { Guide } from '../../../../common/guide';
import type { Language } from '../../../../common/languages';
import { loadLesson, planLessonStages } from '../../sketchbook/library/lessons';
import { loadTexts, lookUp } from '../text/texts';
import { wordDrawing } from './buildDrawing';

type LessonText = { title: string; skill: string; words?: string; steps: Record<string, string> };

export const getLessonText = (id: string, language: Language) => lookUp<LessonText>(loadTexts(language, 'lessons'), id);

/** A lesson at its own level, in its own words. */
export function buildLessonGuide(id: string, language: Language): Guide {
  const { sketch, level } = loadLesson(id);
  const { title, steps } = getLessonText(id, language);
  const getSentence = (step: string) => lookUp(steps, step);
  return { title, ...wordDrawing(sketch, planLessonStages(id), { level, language, getSentence }) };
}
