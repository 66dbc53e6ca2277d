import NativeSlider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../common/geometry';
import { SPACE, TOUCH } from '../constants/theme';
import { useLanguage } from '../hooks/useLanguage';
import { useTheme } from '../hooks/useTheme';
import { layout } from './layout';
import { Text } from './Text';

type Props = {
  label: string;
  range: { min: number; max: number };
  step: number;
  initialValue: number;
  onSlide?(value: number): void;
  onRelease(value: number): void;
};

/** A slider with its value beside it, as a percentage. Sliding renders nothing but itself. */
export function Slider({ label, range, step, initialValue, onSlide, onRelease }: Props) {
  const theme = useTheme();
  const [value, setValue] = useState(initialValue);
  const isSliding = useRef(false);
  const percentage = value.toLocaleString(useLanguage(), { style: 'percent' });
  // The native sliders report single-precision numbers, such as 0.8999999.
  const tidy = (reported: number) => clamp(Math.round(reported * 100) / 100, range.min, range.max);
  const colour = theme.isDark ? theme.text : theme.accent;

  return (
    <View style={[layout.fill, layout.row, { direction: 'ltr', gap: SPACE.s }]}>
      <NativeSlider
        accessibilityLabel={label}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        value={initialValue}
        tapToSeek
        onValueChange={reported => {
          setValue(tidy(reported));
          onSlide?.(tidy(reported));
          // A screen reader changes the value with no slide to release.
          if (!isSliding.current) onRelease(tidy(reported));
        }}
        onSlidingStart={() => (isSliding.current = true)}
        onSlidingComplete={reported => {
          isSliding.current = false;
          onRelease(tidy(reported));
        }}
        minimumTrackTintColor={colour}
        maximumTrackTintColor={theme.track}
        thumbTintColor={colour}
        style={styles.slider}
      />
      <Text variant="caption" centred style={styles.value}>
        {percentage}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, minWidth: 0, height: TOUCH.least },
  value: { minWidth: 44 },
});
