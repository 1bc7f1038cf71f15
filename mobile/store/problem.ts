import type { RefusalCode, RefusalReply } from '@halbeej/core/api/refusals';
import { isAxiosError } from 'axios';

/** Every way that a call can fail. Each code has a translation under `errors`. */
export interface Problem {
  code: RefusalCode | 'timeout' | 'unreachable';
  /** The HTTP status, when the server answered. */
  status?: number;
  details?: unknown;
}

export function toProblem(error: unknown): Problem {
  if (!isAxiosError<Partial<RefusalReply> | undefined>(error)) return { code: 'server_error' };
  if (!error.response) return { code: error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable' };
  const { status, data } = error.response;
  // A proxy or a Wi-Fi sign-in page answered in our server's place.
  if (!data?.error?.code) return { code: 'unreachable' };
  return { code: data.error.code as RefusalCode, status, details: data.error.details };
}

/** Narrows what a hook reports or `unwrap()` throws. */
export function asProblem(error: unknown): Problem {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? (error as Problem) : { code: 'server_error' };
}

/** The server said no, so nothing was made. After any other problem the request may have landed. */
export function isDefinite({ status }: Problem): boolean {
  return status !== undefined && status < 500 && status !== 429;
}
