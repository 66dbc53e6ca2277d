import type { Guide } from '../../../../common/guide';
import type { Language } from '../../../../common/languages';
import { MAX_STEPS } from '../../../../common/levels';
import { loadLesson, planLessonStages } from '../../sketchbook/library/lessons';
import { mergeDownTo } from '../../sketchbook/steps/stages';
import { loadTexts, lookUp } from '../text/texts';
import { wordDrawing } from './buildDrawing';

type LessonText = { title: string; skill: string; words?: string; steps: Record<string, string> };

export const getLessonText = (id: string, language: Language) =>
  lookUp<LessonText>(loadTexts(language, 'lessons'), id);

/** A lesson at its own level, in its own words. A kid who asks for a study gets its steps merged. */
export function buildLessonGuide(
  id: string,
  language: Language,
  maxSteps = MAX_STEPS.adult,
): Guide {
  const { sketch, level } = loadLesson(id);
  const { title, steps } = getLessonText(id, language);
  const getSentence = (step: string) => lookUp(steps, step);
  const stages = mergeDownTo(maxSteps, planLessonStages(id));
  return { title, ...wordDrawing(sketch, stages, { level, language, getSentence }) };
}
