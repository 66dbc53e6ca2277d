import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isChildLevel } from '../../common/levels';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { RADIUS, SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useProfile } from '../../hooks/useProfile';
import { PromptBird } from '../coach/PromptBird';
import type { ScreenCoach } from '../coach/useCoach';

/** The bird and its question. For a teen or an adult the bird is smaller, and has no speech bubble. */
export function Greeting({ coach }: { coach: ScreenCoach }) {
  const { t } = useTranslation();
  const { isShort } = useContentSize();
  const isChild = isChildLevel(useProfile().level);
  const question = (
    <Text variant={isShort ? 'heading' : 'title'} role="heading">
      {t(isChild ? 'home.question' : 'home.olderQuestion')}
    </Text>
  );
  return (
    <View style={layout.row}>
      <PromptBird coach={coach} prompt={t('prompts.home')} size={isChild && !isShort ? 100 : 60} />
      {isChild ? (
        <Card style={styles.bubble}>{question}</Card>
      ) : (
        <View style={layout.fill}>{question}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flex: 1,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.sheet,
    borderBottomStartRadius: SPACE.xs,
  },
});
