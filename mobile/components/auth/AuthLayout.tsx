import { router, Stack, useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useUser } from '@/hooks/useUser';
import { type SentCode, SentCodeContext } from './sentCode';

/** Holds the steps of signing in, and returns to the page that asked once they are done. */
export function AuthLayout(): ReactNode {
  const [sent, setSent] = useState<SentCode>();
  const appStack = useNavigation();
  const isDone = Boolean(useUser()?.name);

  useEffect(() => {
    if (!isDone) return;
    if (appStack.canGoBack()) appStack.goBack();
    else router.replace('/');
  }, [isDone, appStack]);

  return (
    <SentCodeContext value={{ sent, setSent }}>
      <Stack screenOptions={{ headerShown: false }} />
    </SentCodeContext>
  );
}
