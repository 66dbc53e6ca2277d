import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES, type Theme } from '../constants/theme';

/** True around a live camera, which is dark whatever the system says. */
export const AlwaysDarkContext = createContext(false);

export function useTheme(): Theme {
  const isAlwaysDark = useContext(AlwaysDarkContext);
  return useColorScheme() === 'dark' || isAlwaysDark ? THEMES.dark : THEMES.light;
}
