import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Language } from '../../common/languages';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Mascot } from '../../components/Mascot';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import type { CoachState } from './Coach';

const LONG_TEXT = 90;

type Props = {
  text: string;
  language?: Language;
  mood?: CoachState;

  onReplay?(): void;
};

export function CoachBubble({ text, language, mood, onReplay }: Props) {
  const { t } = useTranslation();
  const { isShort } = useContentSize();
  return (
    <Card style={[layout.row, styles.bubble]}>
      <View style={styles.mascot}>
        <Mascot size={isShort ? 36 : 46} mood={mood} />
      </View>
      <View style={layout.fill}>
        <Text variant={isShort || text.length > LONG_TEXT ? 'body' : 'speech'} language={language}>
          {text}
        </Text>
      </View>
      {onReplay && (
        <Button
          shape="round"
          kind="quiet"
          icon={Volume2}
          label={t('coach.sayAgain')}
          onPress={onReplay}
          style={styles.replay}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: SPACE.s },
  mascot: { alignSelf: 'flex-start' },
  replay: { margin: -SPACE.s, alignSelf: 'flex-start' },
});
