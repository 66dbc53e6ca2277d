import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HorizontalList } from '../../components/HorizontalScrollRow';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { PictureTile } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACE, TOUCH } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useStack } from '../../navigation/routes';
import { listLessons } from '../inspiration/lessons';
import { useOpenLesson } from '../inspiration/useOpenGuide';

const LESSONS_SHOWN = 8;
const TILE_WIDTH = 102;

/** The level's first lessons, as pictures. They are bundled, so they work offline and at zero minutes. */
export function LessonRow() {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useStack();
  const { bundled } = useServices();
  const { level, language } = useProfile();
  const { width } = useContentSize();
  const openLesson = useOpenLesson();

  return (
    <View>
      <Touchable
        label={t('inspiration.title')}
        onPress={() => navigation.navigate('Inspiration')}
        style={[layout.row, styles.heading]}
      >
        <Text variant="heading" style={layout.share}>
          {t('inspiration.title')}
        </Text>
        <Text variant="caption" colour={theme.accentText}>
          {t('home.seeAll')}
        </Text>
        <Icon icon={ChevronRight} size={18} colour={theme.accentText} />
      </Touchable>
      <HorizontalList
        data={listLessons(level).slice(0, LESSONS_SHOWN)}
        initialNumToRender={Math.ceil(width / TILE_WIDTH)}
        renderItem={({ item: lesson }) => (
          <PictureTile
            source={bundled.lessonThumbnail(lesson.thumbUrl)}
            level={level}
            index={lesson.order}
            title={lesson.title[language]}
            width={TILE_WIDTH}
            onPress={() => openLesson(lesson)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH.least, gap: SPACE.xs, marginTop: -SPACE.s },
});
