import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Level } from '../../common/levels';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { LevelTabs } from '../../components/LevelTabs';
import { Screen } from '../../components/Screen';
import { SPACE } from '../../constants/theme';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useProfile } from '../../hooks/useProfile';
import { listHungLessonIds } from '../../services/storage/artworks';
import { CoachNotice } from '../coach/CoachNotice';
import { PromptBird } from '../coach/PromptBird';
import { useCoach } from '../coach/useCoach';
import { LessonCard } from './LessonCard';
import { listLessons } from './lessons';
import { SubjectShelf } from './SubjectShelf';
import { useOpenIdea, useOpenLesson } from './useOpenGuide';
import { useSubjectThemes } from './useSubjectThemes';

/** A level's lessons in their order, and under them every subject of the sketchbook, by theme. */
export function InspirationScreen() {
  const { t } = useTranslation();
  const coach = useCoach();
  const [level, setLevel] = useState(useProfile().level);
  const themes = useSubjectThemes();
  const openIdea = useOpenIdea(coach, level);

  return (
    <Screen>
      <Header title={t('inspiration.title')}>
        <PromptBird coach={coach} prompt={t('prompts.inspiration')} />
      </Header>
      <View style={[layout.column, styles.top]}>
        <LevelTabs chosen={level} onChoose={setLevel} />
        {coach.error && <CoachNotice coach={coach} during="idea" guideLevel={level} />}
      </View>
      <FlatList
        key={level}
        data={coach.hasMinutes ? themes : []}
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        windowSize={3}
        ListHeaderComponent={<LessonGrid level={level} />}
        renderItem={({ item }) => (
          <SubjectShelf
            theme={item}
            level={level}
            disabled={coach.state === 'thinking'}
            onChoose={openIdea}
          />
        )}
        contentContainerStyle={[layout.column, styles.list]}
      />
    </Screen>
  );
}

function LessonGrid({ level }: { level: Level }) {
  const hungIds = useDbQuery('artworks', listHungLessonIds);
  const openLesson = useOpenLesson();
  return (
    <View style={[layout.wrap, { gap: SPACE.m }]}>
      {listLessons(level).map(lesson => (
        <LessonCard
          key={lesson.id}
          lesson={lesson}
          isHung={hungIds.includes(lesson.id)}
          onPress={() => openLesson(lesson)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACE.s, paddingBottom: SPACE.s },
  list: { paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
});
