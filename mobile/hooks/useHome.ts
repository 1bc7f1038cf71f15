import type { Home } from '@halbeej/core/home/api';
import { useGuestHomeQuery, useMyHomeQuery } from '@/store/endpoints/home';
import type { Query } from '@/store/query';
import { useUser } from './useUser';

/** After signing in, the guest's Home stays on screen until the buyer's own arrives. */
export function useHome(): Query<Home> {
  const isGuest = !useUser();
  const guests = useGuestHomeQuery(undefined, { skip: !isGuest });
  const mine = useMyHomeQuery(undefined, { skip: isGuest });
  return isGuest ? guests : { ...mine, currentData: mine.currentData ?? guests.data };
}
