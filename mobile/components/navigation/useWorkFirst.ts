import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useUser } from '@/hooks/useUser';

const workplaces = { buyer: null, courier: '/courier', staff: '/staff' } as const;

/** Takes staff and couriers to their work when they sign in or open the app, over the shop. */
export function useWorkFirst(): void {
  const workplace = workplaces[useUser()?.role ?? 'buyer'];
  const [group] = useSegments();
  const isArriving = useRef(usePathname() === '/');

  useEffect(() => {
    if (!group) return;
    if (workplace && isArriving.current && group === '(tabs)') router.push(workplace);
    isArriving.current = group === '(auth)';
  }, [group, workplace]);
}
