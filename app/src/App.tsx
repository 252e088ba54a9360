import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Broken, ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/Toast';
import { FONT_FILES, PALETTES } from '@/constants/theme';
import { ignoreStrayClicks } from '@/device/desktopInput';
import { hearChoiceKeys } from '@/device/keyboard';
import { forgetOpenLink, matchSystemParts } from '@/device/page';
import { GestureRoot } from '@/gestures/loading';
import { AccountContext } from '@/hooks/useAccount';
import { SchemeContext } from '@/hooks/useColors';
import { RuntimeContext, usePreferences, useRuntime } from '@/hooks/useRuntime';
import { i18n } from '@/languages/i18n';
import { Navigation } from '@/navigation/Navigation';
import type { Outside } from '@/outside';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { createRuntime } from '@/stores/runtime';

function startOver(retry: () => void) {
  function goHome() {
    forgetOpenLink();
    retry();
  }
  return <Broken onGoHome={goHome} />;
}

function Root() {
  const { ready, account } = useStore(useRuntime().signIn.state);
  const { theme, language } = usePreferences();
  const system = useColorScheme();
  const scheme = (theme === 'system' ? system : theme) === 'dark' ? 'dark' : 'light';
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

  useEffect(() => hearChoiceKeys(), []);
  useEffect(() => ignoreStrayClicks(), []);

  if (!canShow) return null;
  return (
    <SchemeContext value={scheme}>
      <GestureRoot style={{ flex: 1, backgroundColor: PALETTES[scheme].page }}>
        <ErrorBoundary fallback={startOver}>
          {account ? (
            <AccountContext key={account.token} value={account}>
              <QueryClientProvider client={account.queryClient}>
                <Navigation />
              </QueryClientProvider>
            </AccountContext>
          ) : (
            <SignInScreen />
          )}
        </ErrorBoundary>
        <ToastHost />
      </GestureRoot>
    </SchemeContext>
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
            <Root />
          </SafeAreaProvider>
        </I18nextProvider>
      </RuntimeContext>
    );
  };
}
