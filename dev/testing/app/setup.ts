import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// On a phone, gesture-handler's native side installs this.
Object.assign(globalThis, { _setGestureStateSync: () => {} });

beforeEach(() => {
  AppState.currentState = 'active';
});
