import type { Route } from '@halbeej/core/api/route';
import { SECOND } from '@halbeej/core/values/time';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import axios from 'axios';
import type { Services } from '@/services';
import { reachabilityChanged } from './connection';
import { type Problem, toProblem } from './problem';
import { type Session, signedOut } from './session';

export interface Call {
  route: Route;
  params?: Record<string, string>;
  query?: object;
  headers?: Record<string, string>;
  body?: unknown;
}

export interface CallOptions {
  /** Where a successful reply is saved for offline reading. Only `catalogue` outlives a sign-out. */
  keep?: 'catalogue' | 'cart' | 'personal';
}

const TIMEOUT = 15 * SECOND;
const UPLOAD_TIMEOUT = 600 * SECOND;

const client = axios.create({ transitional: { clarifyTimeoutError: true } });

/** The app's one way to the server: it adds the token and maps every failure to a `Problem`. */
export const callServer: BaseQueryFn<Call, unknown, Problem, CallOptions> = async (
  { route, params = {}, query, headers, body },
  { dispatch, getState, extra, signal },
) => {
  const currentToken = (): string | null => (getState() as { session: Session }).session.token;
  const token = route.access === 'public' ? null : currentToken();
  try {
    const { data } = await client.request({
      baseURL: (extra as Services).apiUrl,
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(params[name] ?? ''),
      ),
      params: query,
      headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
      data: route.method === 'GET' ? undefined : (body ?? {}),
      timeout: route.upload ? UPLOAD_TIMEOUT : TIMEOUT,
      signal,
    });
    dispatch(reachabilityChanged(true));
    return { data };
  } catch (error) {
    const problem = toProblem(error);
    if (!signal.aborted && problem.code !== 'timeout') {
      dispatch(reachabilityChanged(problem.code !== 'unreachable'));
    }
    // On a shared phone a late 401 may belong to the person who was signed in before.
    if (problem.status === 401 && token && token === currentToken()) dispatch(signedOut());
    return { error: problem };
  }
};
