import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useUser } from '@/hooks/useUser';

/** Opens the name step for a new account, also when the app was closed before it was answered. */
export function useAskForName(): void {
  const lacksName = useUser()?.name === '';
  const isAsking = usePathname() === '/name';

  useEffect(() => {
    if (lacksName && !isAsking) router.navigate('/name');
  }, [lacksName, isAsking]);
}
