import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorBoundary, ToastProvider } from '@/components';
import { useAppSelector } from '@/lib/store/hooks';
import { selectThemePreference } from '@/lib/store/preferencesSlice';
import { FONT_ASSETS, ThemeProvider } from '@/lib/theme';

import { RootStack } from './RootStack';

export function RootLayout() {
  const themePreference = useAppSelector(selectThemePreference);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // If a font fails to load, the app is still usable with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <ThemeProvider preference={themePreference}>
          <ErrorBoundary>
            <ToastProvider>
              <RootStack />
            </ToastProvider>
          </ErrorBoundary>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
