import { useFonts } from 'expo-font';
import { Stack, usePathname } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Fragment, type ReactNode, useEffect } from 'react';
import { Background } from '@/components/Background';
import { iconFonts } from '@/components/ui/Icon';
import { ToastProvider } from '@/components/ui/Toast';
import { fonts } from '@/constants/fonts';
import { colors } from '@/constants/theme';
import { useHome } from '@/hooks/useHome';
import { useShop } from '@/hooks/useShop';
import { useUser } from '@/hooks/useUser';
import { useFreshStart } from './useFreshStart';

function HomeRequests(): ReactNode {
  useHome();
  useShop();
  return null;
}

/**
 * Asks for a guest's Home while the fonts load, so that it travels while the screens are built.
 * A buyer's is on the phone already, and their session must not end before there is a navigator.
 */
function HomeHeadStart(): ReactNode {
  const isGuest = !useUser();
  return usePathname() === '/' && isGuest && <HomeRequests />;
}

function Screens(): ReactNode {
  const signOuts = useFreshStart();
  const [hasFonts, fontError] = useFonts({ ...fonts, ...iconFonts });
  // The system's fonts are better than a splash screen that never ends.
  const isReady = hasFonts || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return <HomeHeadStart />;
  return (
    <Fragment key={signOuts}>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
        {/* Named first, so that a restart after a crash opens the shop. */}
        <Stack.Screen name="(tabs)" />
      </Stack>
      <Background />
    </Fragment>
  );
}

export function RootLayout(): ReactNode {
  return (
    <ToastProvider>
      <StatusBar style="dark" />
      <Screens />
    </ToastProvider>
  );
}
