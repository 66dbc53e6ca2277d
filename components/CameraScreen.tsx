import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { THEMES } from '../constants/theme';
import { useFloatingLayer } from '../hooks/useFloatingLayer';
import { AlwaysDarkContext } from '../hooks/useTheme';
import { Screen } from './Screen';

/** The dark frame of a screen that shows a live camera. */
export function CameraScreen({ children }: { children: ReactNode }) {
  useFocusEffect(useFloatingLayer().darken);
  return (
    <AlwaysDarkContext value>
      <Screen background={THEMES.dark.page}>{children}</Screen>
    </AlwaysDarkContext>
  );
}
