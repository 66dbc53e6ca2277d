import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { CoachState } from '../coach/Coach';

type Props = { state: CoachState; heard: string; example: string };

/** The line under Talk: an example, or what the coach is doing. */
export function TalkStatus({ state, heard, example }: Props) {
  const { t } = useTranslation();
  const isBusy = state === 'listening' || state === 'thinking';
  return (
    <View>
      {/* It keeps its room when hidden, so that nothing moves under the finger. */}
      <Text hint centred aria-hidden={isBusy} style={isBusy && styles.hidden}>
        {t('home.holdAndSay', { example })}
      </Text>
      {isBusy && (
        <Text centred numberOfLines={1} style={StyleSheet.absoluteFill}>
          {heard ? t('common.quoted', { words: heard }) : t(`coach.${state}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
