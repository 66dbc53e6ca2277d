import { View, type ViewProps, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Touchable, type TouchableProps } from './Touchable';

function useCardStyle(): ViewStyle {
  const theme = useTheme();
  return {
    backgroundColor: theme.card,
    borderColor: theme.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    padding: SPACE.m,
  };
}

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useCardStyle(), style]} />;
}

export function CardButton({ style, ...props }: TouchableProps) {
  return <Touchable {...props} style={[useCardStyle(), style]} />;
}

/** One of several cards to choose from. */
export function ChoiceCard({ isChosen, style, ...props }: TouchableProps & { isChosen: boolean }) {
  const theme = useTheme();
  const chosen = { borderColor: theme.accentText, backgroundColor: theme.accentSoft };
  return (
    <CardButton
      role="radio"
      aria-checked={isChosen}
      {...props}
      style={[{ borderWidth: 2 }, isChosen && chosen, style]}
    />
  );
}
