import { StyleSheet, Switch, View } from 'react-native';
import { TOUCH } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; detail?: string; isOn: boolean; onChange(isOn: boolean): void };

/** A labelled switch. The whole row is the button, so that it is easy to hit. */
export function SwitchRow({ label, detail, isOn, onChange }: Props) {
  const theme = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={label}
      onPress={() => onChange(!isOn)}
      style={[layout.row, styles.row]}
    >
      <View style={layout.fill}>
        <Text variant="label">{label}</Text>
        {detail && (
          <Text variant="small" hint>
            {detail}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.switch}>
        <Switch
          value={isOn}
          trackColor={{ true: theme.accent, false: theme.track }}
          thumbColor={theme.onAccent}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH.least },
  switch: { pointerEvents: 'none' },
});
