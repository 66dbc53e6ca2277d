import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back when the screen is covered or closed, or when a call or another app comes in front. */
export function useOnScreenInactive(callback: () => void) {
  const navigation = useNavigation();
  const onInactive = useEffectEvent(callback);

  useEffect(() => {
    const stopWatchingScreen = navigation.addListener('blur', () => onInactive());
    const appState = AppState.addEventListener('change', state => {
      if (state !== 'active') onInactive();
    });
    return () => {
      stopWatchingScreen();
      appState.remove();
      onInactive();
    };
  }, [navigation]);
}
