import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { InAppKeyboardProvider } from '@/components/InAppKeyboard';
import { PurchaseProvider } from '@/components/PurchaseProvider';
import { ToastProvider } from '@/components/ToastProvider';
import { useServices } from '@/contexts/services-context';
import { colors } from '@/styles/colors';

export { ErrorScreen as ErrorBoundary } from '@/screens/error';

/** A deep link opens on top of the tabs, so that Back returns to Home. */
export const unstable_settings = { anchor: '(tabs)' };

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export default function RootLayout(): ReactElement {
  const { AppFrame } = useServices();

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="light" />
      <AppFrame>
        <InAppKeyboardProvider>
          {/* Measured above the keyboards, so the bottom inset is zero while one is open. */}
          <SafeAreaProvider>
            <ToastProvider>
              <PurchaseProvider>
                <ThemeProvider value={NAVIGATION_THEME}>
                  <Stack screenOptions={{ headerShown: false }} />
                </ThemeProvider>
              </PurchaseProvider>
            </ToastProvider>
          </SafeAreaProvider>
        </InAppKeyboardProvider>
      </AppFrame>
    </GestureHandlerRootView>
  );
}
