import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './hooks/useServices';
import { Navigator } from './src/shell/Navigator';
import type { Services } from './services/Services';
import { CoachProvider } from './src/coach/CoachProvider';
import { GrownUpProvider } from './src/grownUp/GrownUpProvider';
import { FloatingLayer } from './src/shell/FloatingLayer';
import { ProfileLanguageProvider } from './src/shell/LanguageProvider';
import { RepairDialog } from './src/shell/RepairDialog';
import { ScreenErrorBoundary } from './src/shell/ScreenErrorBoundary';
import { StorageProvider } from './src/shell/StorageProvider';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StorageProvider>
            <ProfileLanguageProvider>
              <ScreenErrorBoundary>
                <FloatingLayer>
                  <CoachProvider>
                    <GrownUpProvider>
                      <Navigator />
                      <RepairDialog />
                    </GrownUpProvider>
                  </CoachProvider>
                </FloatingLayer>
              </ScreenErrorBoundary>
            </ProfileLanguageProvider>
          </StorageProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
