import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** `inactive` is iOS under a call's banner, a permission prompt or the app switcher. */
export const useAppState = () => useSyncExternalStore(subscribe, () => AppState.currentState);

/** Whether this screen is the top one, in an app that is showing. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  return useAppState() !== 'background' && isFocused;
}
