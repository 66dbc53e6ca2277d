import Mic from 'lucide-react-native/icons/mic';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenCoach } from '../coach/useCoach';
import { useTalk } from '../coach/useTalk';

const BREATH_MS = 1800;
const RIPPLES = [
  { reach: 0.42, opacity: 0.09 },
  { reach: 0.21, opacity: 0.16 },
];

type Props = { coach: ScreenCoach; heard?: string; onHeard(text: string): void };

/** The Talk button. It breathes while it waits, and ripples with the voice while it is held. */
export function TalkOrb({ coach, heard, onHeard }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const size = useContentSize().isShort ? 112 : 132;
  const { isListening, byHolding } = useTalk(coach, onHeard);
  const { voiceLevel, state } = coach;

  const isBreathing = useIsScreenVisible() && coach.isAvailable;
  const breath = useSharedValue(0);
  useEffect(
    () =>
      breath.set(isBreathing ? withRepeat(withTiming(1, { duration: BREATH_MS }), -1, true) : 0),
    [breath, isBreathing],
  );
  const swell = useDerivedValue(() =>
    isListening ? 0.6 + voiceLevel.get() : 0.8 + 0.2 * breath.get(),
  );

  const isBusy = state === 'listening' || state === 'thinking';
  const status = heard ? t('common.quoted', { words: heard }) : isBusy && t(`coach.${state}`);

  return (
    <>
      <View style={[layout.centred, { height: size * 1.44 }]}>
        {RIPPLES.map(ripple => (
          <Ripple key={ripple.reach} {...ripple} size={size} swell={swell} />
        ))}
        <Touchable
          label={t('home.talk')}
          {...byHolding}
          style={[
            layout.centred,
            styles.round,
            { width: size, height: size, backgroundColor: theme.accent },
          ]}
        >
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
      {coach.isAvailable && (
        <View>
          {/* It keeps its room when hidden, so that nothing moves under the finger. */}
          {!heard && (
            <Text hint centred aria-hidden={isBusy} style={isBusy && styles.unseen}>
              {t('home.holdAndSay', { example: t('home.example') })}
            </Text>
          )}
          {status && (
            <Text centred style={!heard && StyleSheet.absoluteFill}>
              {status}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

type RippleProps = (typeof RIPPLES)[number] & { size: number; swell: DerivedValue<number> };

function Ripple({ reach, opacity, size, swell }: RippleProps) {
  const theme = useTheme();
  const spread = useAnimatedStyle(() => ({ transform: [{ scale: 1 + reach * swell.get() }] }));
  return (
    <Animated.View
      style={[
        styles.round,
        styles.ripple,
        { width: size, height: size, opacity, backgroundColor: theme.accent },
        spread,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: RADIUS.pill },
  ripple: { position: 'absolute' },
  unseen: { opacity: 0 },
});
