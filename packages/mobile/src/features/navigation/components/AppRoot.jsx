import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { Overlays } from '../../../components/ui';
import { watchConnection } from '../../../lib/connection';
import { reportCrash } from '../../../lib/crash-reports';
import { forgetTemporaryFiles } from '../../../lib/device-files';
import { applyLanguage, restoreLanguage } from '../../../lib/language';
import { queryClient, watchForeground } from '../../../lib/query-client';
import { restoreSession } from '../../../lib/session';
import { FONT_FILES, useColors } from '../../../theme';

SplashScreen.preventAutoHideAsync();

/** Reads what the first screen needs from the device. None of it waits on the network. */
function useStartUp() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [restored, setRestored] = useState(false);
  const deviceLocales = useLocales();
  const isReady = restored && Boolean(fontsLoaded || fontError);

  useEffect(watchConnection, []);
  useEffect(watchForeground, []);
  useEffect(applyLanguage, [deviceLocales]);
  useEffect(() => {
    forgetTemporaryFiles().catch(reportCrash);
    Promise.allSettled([restoreSession(), restoreLanguage()]).then(() => setRestored(true));
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}

export function AppRoot({ children }) {
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  if (!useStartUp()) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={theme}>{children}</ThemeProvider>
      <Overlays />
      <StatusBar style="auto" />
    </QueryClientProvider>
  );
}
