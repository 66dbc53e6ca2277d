import { Image, StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { PAPER, RADIUS } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import type { Lesson } from './lessons';

export function LessonPicture({ lesson }: { lesson: Lesson }) {
  const { bundled } = useServices();
  const tint = PAPER.tints[(lesson.order - 1) % PAPER.tints.length];
  return (
    <View aria-hidden style={[layout.centred, styles.paper, { backgroundColor: tint }]}>
      <Image
        source={bundled.lessonThumbnail(lesson.thumbUrl)}
        resizeMode="contain"
        style={styles.picture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { aspectRatio: 1, borderRadius: RADIUS.inner },
  picture: { width: '92%', height: '92%' },
});
