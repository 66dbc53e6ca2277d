import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { isRightToLeft } from '../../common/languages';
import { useProfile } from '../../hooks/useProfile';
import { useStorage } from '../../hooks/useDbQuery';
import { useTheme } from '../../hooks/useTheme';
import type { Database } from '../../services/storage/Database';
import { listUnfinishedSessions } from '../../services/storage/sessions';
import { GuidePreviewScreen } from '../guide/GuidePreviewScreen';
import { HomeScreen } from '../home/HomeScreen';
import { InspirationScreen } from '../inspiration/InspirationScreen';
import { StoreScreen } from '../minutes/StoreScreen';
import { ArtworkScreen } from '../museum/ArtworkScreen';
import { MuseumScreen } from '../museum/MuseumScreen';
import { PhotoSourceScreen } from '../photo/PhotoSourceScreen';
import { ReviewScreen } from '../review/ReviewScreen';
import { DrawingScreen } from '../drawing/DrawingScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SetupScreen } from '../setup/SetupScreen';
import type { Routes } from '../../navigation/routes';
import { useWalletCopy } from './useWalletCopy';

const Stack = createNativeStackNavigator<Routes>();

export function Navigator() {
  const { db } = useStorage();
  const { setupDone, language } = useProfile();
  const theme = useTheme();
  useWalletCopy();
  const isMotionReduced = useReducedMotion();
  const [initialState] = useState(() => findStateAfterPurchase(db));

  return (
    <NavigationContainer
      initialState={initialState}
      direction={isRightToLeft(language) ? 'rtl' : 'ltr'}
      theme={{
        ...DefaultTheme,
        dark: theme.isDark,
        colors: { ...DefaultTheme.colors, background: theme.page },
      }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // From iOS 26, a swipe anywhere on the screen would otherwise go back.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {setupDone ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="PhotoSource" component={PhotoSourceScreen} />
            <Stack.Screen name="Inspiration" component={InspirationScreen} />
            <Stack.Screen name="GuidePreview" component={GuidePreviewScreen} />
            <Stack.Screen
              name="Drawing"
              component={DrawingScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="Museum" component={MuseumScreen} />
            <Stack.Screen name="Artwork" component={ArtworkScreen} />
            <Stack.Screen name="Store" component={StoreScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        ) : (
          <Stack.Screen name="Setup" component={SetupScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** An app that was killed in the store opens on the drawing that was waiting. */
function findStateAfterPurchase(db: Database) {
  const session = listUnfinishedSessions(db).find(({ state }) => state === 'paused_purchase');
  if (!session) return undefined;
  return { routes: [{ name: 'Home' }, { name: 'Drawing', params: { sessionId: session.id } }] };
}
