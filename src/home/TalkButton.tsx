import Mic from 'lucide-react-native/icons/mic';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenCoach } from '../coach/useCoach';

const BREATH_MS = 1800;
/** How far the halo reaches beyond the button, as a share of the button's size. */
const HALO = { resting: 0.12, perBreath: 0.06, atFullVoice: 0.35 };

type Props = Omit<TouchableProps, 'label'> & { coach: ScreenCoach };

/** Its halo breathes while it waits, and swells with the voice while it listens. */
export function TalkButton({ coach: { voiceLevel, state, isAvailable }, ...button }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const size = useContentSize().isNarrow ? 100 : 128;
  const isListening = state === 'listening';
  const isBreathing = useIsScreenVisible() && isAvailable;
  const breath = useSharedValue(0);
  useEffect(
    () =>
      breath.set(isBreathing ? withRepeat(withTiming(1, { duration: BREATH_MS }), -1, true) : 0),
    [breath, isBreathing],
  );

  const swell = useAnimatedStyle(() => {
    const reach = isListening ? HALO.atFullVoice * voiceLevel.get() : HALO.perBreath * breath.get();
    return { transform: [{ scale: 1 + HALO.resting + reach }] };
  });
  const disc = {
    width: size,
    height: size,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.accent,
  };

  return (
    <View style={[layout.centred, styles.room]}>
      <Animated.View style={[disc, styles.halo, swell]} />
      <Touchable label={t('home.talk')} {...button} style={[layout.centred, disc]}>
        {state === 'thinking' ? (
          <ActivityIndicator size="large" color={theme.onAccent} />
        ) : (
          <Icon icon={Mic} size={size / 3} colour={theme.onAccent} />
        )}
        <Text variant="label" colour={theme.onAccent} selectable={false}>
          {t('home.talk')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { padding: SPACE.m },
  halo: { position: 'absolute', opacity: 0.16, pointerEvents: 'none' },
});
