import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './hooks/useServices';
import { Navigator } from './navigation/Navigator';
import type { Services } from './services/Services';
import { CoachProvider } from './src/coach/CoachProvider';
import { GrownUpProvider } from './src/grownUp/GrownUpProvider';
import { FloatingLayer } from './src/shell/FloatingLayer';
import { InProfileLanguage } from './src/shell/Localised';
import { RecoveryScreen } from './src/shell/RecoveryScreen';
import { StorageProvider } from './src/shell/StorageProvider';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StorageProvider>
            <InProfileLanguage>
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <FloatingLayer>
                  <CoachProvider>
                    <GrownUpProvider>
                      <Navigator />
                    </GrownUpProvider>
                  </CoachProvider>
                </FloatingLayer>
              </ErrorBoundary>
            </InProfileLanguage>
          </StorageProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
