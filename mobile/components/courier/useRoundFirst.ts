import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useUser } from '@/hooks/useUser';

/** Takes a courier to their parcels when they sign in or open the app. Back leads to the shop. */
export function useRoundFirst(): void {
  const isCourier = useUser()?.role === 'courier';
  const [group] = useSegments();
  const isArriving = useRef(usePathname() === '/');

  useEffect(() => {
    if (!group) return;
    if (isCourier && isArriving.current && group === '(tabs)') router.push('/courier');
    isArriving.current = group === '(auth)';
  }, [group, isCourier]);
}
