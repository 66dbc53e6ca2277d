import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme';
import { Button } from './Button';
import { HorizontalScrollRow } from './HorizontalScrollRow';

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
    <HorizontalScrollRow role="tablist">
      {options.map(option => (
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
    </HorizontalScrollRow>
  );
}

const styles = StyleSheet.create({
  pill: { flexGrow: 1, paddingHorizontal: SPACE.m },
});
