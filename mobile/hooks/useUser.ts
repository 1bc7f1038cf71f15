import type { User } from '@halbeej/core/accounts/api';
import { useAppSelector } from './useStore';

/** Who is signed in, or null for a guest. */
export function useUser(): User | null {
  return useAppSelector((state) => state.session.user);
}
