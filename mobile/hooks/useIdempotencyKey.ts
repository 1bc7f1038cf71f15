import { randomUUID } from 'expo-crypto';
import { attemptAnswered, attemptStarted } from '@/store/attempts';
import { asProblem, isDefinite } from '@/store/problem';
import { useAppStore } from './useStore';

type Send<Reply> = (headers: { 'idempotency-key': string }) => Promise<Reply>;

/**
 * Sends a request that must not take effect twice. Until the server gives a definite answer, every
 * try for the same purpose carries the same key, also after a restart. `send` throws on failure.
 */
export function useIdempotencyKey(purpose: string): <Reply>(send: Send<Reply>) => Promise<Reply> {
  const store = useAppStore();

  return async (send) => {
    const key = store.getState().attempts.keys[purpose] ?? randomUUID();
    store.dispatch(attemptStarted({ purpose, key }));
    await store.persistor.flush();
    try {
      const reply = await send({ 'idempotency-key': key });
      store.dispatch(attemptAnswered({ purpose, key }));
      return reply;
    } catch (error) {
      if (isDefinite(asProblem(error))) store.dispatch(attemptAnswered({ purpose, key }));
      throw error;
    }
  };
}
