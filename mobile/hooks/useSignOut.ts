import { signOut } from '@/store/sessionEffects';
import { useAppDispatch } from './useStore';

export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  return () => dispatch(signOut);
}
