import { useTranslation } from 'react-i18next';
import type { Level } from '../../common/levels';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useStack } from '../../navigation/routes';
import { requestGuide } from '../coach/requestGuide';
import type { ScreenCoach } from '../coach/useCoach';
import { type Lesson, loadLessonGuide } from './lessons';

/** Gives a function that opens a lesson's Guide Preview. */
export function useOpenLesson() {
  const { t } = useTranslation();
  const navigation = useStack();
  const { bundled } = useServices();
  const language = useLanguage();
  return (lesson: Lesson) =>
    navigation.navigate('GuidePreview', {
      guide: loadLessonGuide(lesson, language, bundled),
      note: t('inspiration.teaches', { skill: lesson.skill[language] }),
    });
}

/** Gives a function that asks the coach for an idea's guide, and opens its Guide Preview. */
export function useOpenIdea(coach: ScreenCoach, level: Level) {
  const navigation = useStack();
  const language = useLanguage();
  return async (prompt: string) => {
    const draft = await coach.request(requestGuide({ prompt, level, language }));
    if (draft) navigation.navigate('GuidePreview', draft);
  };
}
