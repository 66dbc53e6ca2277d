import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { LevelTabs } from '../../components/LevelTabs';
import { Body, Screen } from '../../components/Screen';
import { SPACE } from '../../constants/theme';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { useDbQuery } from '../../hooks/useDbQuery';
import type { ScreenProps } from '../../navigation/routes';
import { listDrawnLessonIds } from '../../services/storage/sessions';
import { LessonCard } from './LessonCard';
import { loadLessonGuide, listLessons, type Lesson } from './lessons';

export function InspirationScreen({ navigation }: ScreenProps<'Inspiration'>) {
  const { t } = useTranslation();
  const { bundled } = useServices();
  const { language, level: usualLevel } = useProfile();
  const [level, setLevel] = useState(usualLevel);
  const drawn = useDbQuery('sessions', listDrawnLessonIds);

  const open = (lesson: Lesson) =>
    navigation.navigate('GuidePreview', {
      guide: loadLessonGuide(lesson, language, bundled),
      note: t('inspiration.teaches', { skill: lesson.skill[language] }),
    });

  return (
    <Screen>
      <Header title={t('inspiration.title')} />
      <View style={[layout.column, { paddingBottom: SPACE.s }]}>
        <LevelTabs chosen={level} onChoose={setLevel} />
      </View>
      <Body key={level}>
        <View style={[layout.wrap, { gap: SPACE.m }]}>
          {listLessons(level).map(lesson => (
            <LessonCard
              key={lesson.id}
              lesson={lesson}
              isDrawn={drawn.includes(lesson.id)}
              onPress={() => open(lesson)}
            />
          ))}
        </View>
      </Body>
    </Screen>
  );
}
