import { selectSavedAt } from '@/store/savedReplies';
import { useAppSelector } from './useStore';

/**
 * When the server last confirmed a query's `data`. With none given, or data that is not saved, it
 * is the time of the oldest saved reply that is in use.
 */
export function useSavedAt(data?: unknown): Date | null {
  const savedAt = useAppSelector((state) => selectSavedAt(state, data));
  return savedAt === null ? null : new Date(savedAt);
}
