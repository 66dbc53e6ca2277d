import { chunk } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';

type Props<Option> = {
  options: readonly Option[];
  chosen: Option;
  disabled?: boolean;
  getLabel(option: Option): string;
  onChoose(option: Option): void;
};

export function PillTabs<Option extends string>({
  options,
  chosen,
  disabled,
  getLabel,
  onChoose,
}: Props<Option>) {
  return (
    <View role="tablist" style={styles.tabs}>
      {/* Long labels wrap in pairs, so that no pill is left alone on its row. */}
      {chunk(options, 2).map(pair => (
        <View key={pair[0]} style={styles.pair}>
          {pair.map(option => (
            <Button
              key={option}
              role="tab"
              aria-selected={option === chosen}
              shape="pill"
              kind={option === chosen ? 'chosen' : 'neutral'}
              label={getLabel(option)}
              disabled={disabled && option !== chosen}
              onPress={() => option !== chosen && onChoose(option)}
              style={styles.pill}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pair: { flexDirection: 'row', flexGrow: 1, gap: 6 },
  pill: { flexGrow: 1, paddingHorizontal: 6 },
});
