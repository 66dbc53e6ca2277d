import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme';
import { Button } from './Button';
import { Strip } from './Strip';

type Props<Option> = {
  options: readonly Option[];
  chosen: Option;
  disabled?: boolean;
  labelOf(option: Option): string;
  onChoose(option: Option): void;
};

export function Pills<Option extends string>({
  options,
  chosen,
  disabled,
  labelOf,
  onChoose,
}: Props<Option>) {
  return (
    <Strip role="tablist">
      {options.map(option => (
        <Button
          key={option}
          role="tab"
          aria-selected={option === chosen}
          shape="pill"
          kind={option === chosen ? 'chosen' : 'neutral'}
          label={labelOf(option)}
          disabled={disabled && option !== chosen}
          onPress={() => option !== chosen && onChoose(option)}
          style={styles.pill}
        />
      ))}
    </Strip>
  );
}

const styles = StyleSheet.create({
  pill: { flexGrow: 1, paddingHorizontal: SPACE.m },
});
