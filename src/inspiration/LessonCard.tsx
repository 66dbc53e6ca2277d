import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardButton } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { LessonPicture } from './LessonPicture';
import type { Lesson } from './lessons';

export function LessonCard({
  lesson,
  isDrawn,
  onPress,
}: {
  lesson: Lesson;
  isDrawn: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const theme = useTheme();
  const title = lesson.title[useLanguage()];
  const steps = t('guide.steps', { count: lesson.stepCount });
  const label = [title, steps, isDrawn && t('inspiration.drawn')].filter(Boolean).join(', ');

  return (
    <CardButton label={label} onPress={onPress} style={styles.card}>
      <LessonPicture lesson={lesson} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <View style={layout.row}>
          <Text variant="small" hint style={layout.fill}>
            {steps}
          </Text>
          {isDrawn && <Icon icon={CircleCheck} size={19} colour={theme.success} />}
        </View>
      </View>
    </CardButton>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: '40%', flexGrow: 1, padding: 6 },
  words: { padding: 6, paddingTop: SPACE.s },
});
