import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back each time that the app goes to the background. */
export function useOnBackground(callback: () => void) {
  const onBackground = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') onBackground();
    });
    return () => subscription.remove();
  }, []);
}
