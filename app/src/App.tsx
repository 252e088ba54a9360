import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DialogHost } from '@/components/Dialog';
import { ToastHost } from '@/components/Toast';
import { FONT_FILES } from '@/constants/theme';
import { matchSystemParts } from '@/device/page';
import { AccountContext } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';
import { RuntimeContext, usePreferences, useRuntime } from '@/hooks/useRuntime';
import { i18n } from '@/languages/i18n';
import { Navigation } from '@/navigation/Navigation';
import type { Outside } from '@/outside';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { createRuntime } from '@/stores/runtime';

function Root() {
  const { ready, account } = useStore(useRuntime().signIn.state);
  const { theme, language } = usePreferences();
  const colors = useColors();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // A browser swaps the font in when it arrives. A phone would keep the wrong one.
  const canShow = ready && (fontsLoaded || !!fontError || Platform.OS === 'web');

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    matchSystemParts(theme, language);
  }, [theme, language]);

  useEffect(() => {
    if (canShow) SplashScreen.hide();
  }, [canShow]);

  if (!canShow) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      {account ? (
        <AccountContext key={account.token} value={account}>
          <QueryClientProvider client={account.queryClient}>
            <Navigation />
            <DialogHost />
          </QueryClientProvider>
        </AccountContext>
      ) : (
        <SignInScreen />
      )}
      <ToastHost />
    </GestureHandlerRootView>
  );
}

/** Builds the app from its outside parts. */
export function createApp(outside: Outside) {
  void SplashScreen.preventAutoHideAsync();
  return function App() {
    const [runtime] = useState(() => createRuntime(outside));
    useEffect(() => runtime.start(), [runtime]);
    return (
      <RuntimeContext value={runtime}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ActionSheetProvider>
              <Root />
            </ActionSheetProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </RuntimeContext>
    );
  };
}
