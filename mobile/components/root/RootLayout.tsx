import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Fragment, type ReactNode, useEffect } from 'react';
import { Background } from '@/components/Background';
import { iconFonts } from '@/components/ui/Icon';
import { ToastProvider } from '@/components/ui/Toast';
import { fonts } from '@/constants/fonts';
import { colors } from '@/constants/theme';
import { useFreshStart } from './useFreshStart';

function Screens(): ReactNode {
  return (
    <Fragment key={useFreshStart()}>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
        {/* Named first, so that a restart after a crash opens the shop. */}
        <Stack.Screen name="(tabs)" />
      </Stack>
      <Background />
    </Fragment>
  );
}

export function RootLayout(): ReactNode {
  const [hasFonts, fontError] = useFonts({ ...fonts, ...iconFonts });
  // The system's fonts are better than a splash screen that never ends.
  const isReady = hasFonts || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <ToastProvider>
      <StatusBar style="dark" />
      {isReady && <Screens />}
    </ToastProvider>
  );
}
