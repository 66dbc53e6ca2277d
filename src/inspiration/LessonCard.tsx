import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardButton } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { TintedPicture } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { SPACE, THEMES } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import type { Lesson } from './lessons';

type Props = { lesson: Lesson; isHung: boolean; onPress(): void };

/** A lesson with its place in the course, what it teaches, and a tick once it hangs in the Museum. */
export function LessonCard({ lesson, isHung, onPress }: Props) {
  const { t } = useTranslation();
  const { bundled } = useServices();
  const language = useLanguage();
  const [title, skill] = [lesson.title[language], lesson.skill[language]];
  const label = [title, skill, isHung && t('inspiration.hung')].filter(Boolean).join(', ');

  return (
    <CardButton label={label} onPress={onPress} style={styles.card}>
      <TintedPicture
        source={bundled.lessonThumbnail(lesson.thumbUrl)}
        level={lesson.level}
        index={lesson.order}
      />
      <View style={styles.marks}>
        <Text variant="caption" colour={THEMES.light.hint}>
          {lesson.order}
        </Text>
        {isHung && <Icon icon={CircleCheck} colour={THEMES.light.success} />}
      </View>
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="small" hint>
          {skill}
        </Text>
      </View>
    </CardButton>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: '40%', flexGrow: 1, padding: 6 },
  marks: {
    position: 'absolute',
    top: SPACE.m,
    left: SPACE.l,
    right: SPACE.m,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  words: { padding: 6, paddingTop: SPACE.s },
});
