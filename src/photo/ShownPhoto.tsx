import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { AspectFitBox } from '../../components/AspectFitBox';
import { CRAYONS, PAPER, RADIUS } from '../../constants/theme';
import { toDataUri, type Photo } from '../../services/photo';
import { CoachBubble } from '../coach/CoachBubble';

const SWEEP_MS = 1400;

export function ShownPhoto({ photo, isLooking }: { photo: Photo; isLooking: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <AspectFitBox shape={photo} style={styles.room}>
        {size => (
          <>
            <Image
              aria-label={t('photo.yours')}
              source={{ uri: toDataUri(photo.base64) }}
              style={[size, styles.photo]}
            />
            {isLooking && <Sweep height={size.height} label={t('photo.looking')} />}
          </>
        )}
      </AspectFitBox>
      {isLooking && <CoachBubble mood="thinking" text={t('photo.looking')} />}
    </>
  );
}

function Sweep({ height, label }: { height: number; label: string }) {
  const down = useSharedValue(0.05);
  useEffect(() => down.set(withRepeat(withTiming(0.95, { duration: SWEEP_MS }), -1, true)), [down]);
  const moving = useAnimatedStyle(() => ({ transform: [{ translateY: down.get() * height }] }));
  return <Animated.View role="progressbar" aria-label={label} style={[styles.sweep, moving]} />;
}

const styles = StyleSheet.create({
  room: { minHeight: 180 },
  photo: { borderRadius: RADIUS.card },
  sweep: {
    position: 'absolute',
    width: '100%',
    height: 3,
    backgroundColor: PAPER.white,
    boxShadow: `0 0 12px 3px ${CRAYONS.blue}`,
  },
});
