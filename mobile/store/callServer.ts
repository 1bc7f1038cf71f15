import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { HttpStatusCode } from 'axios';
import type { Services } from '@/services';
import { type Call, send } from './client';
import { clocksCompared, reachabilityChanged } from './connection';
import { type Problem, toProblem } from './problem';
import { type Session, sessionExpired, signedOut } from './session';
import { findSaved, firstReplyOf, keptReadStarted, type ShelfName, type Shelves } from './shelves';

interface CallOptions {
  /** Where a successful reply is saved for offline reading. Only `catalogue` outlives a sign-out. */
  keep?: ShelfName;
}

export interface CallMeta {
  shelf?: ShelfName;
  etag?: string;
}

/** Every endpoint's way to the server: it adds the token and maps each failure to a `Problem`. */
export const callServer: BaseQueryFn<Call, unknown, Problem, CallOptions, CallMeta> = async (
  call,
  { dispatch, getState, extra, signal, queryCacheKey },
  { keep } = {},
) => {
  const { apiUrl, clock } = extra as Services;
  const state = getState as () => { session: Session; shelves: Shelves };
  const token = call.route.access === 'public' ? null : state().session.token;

  const key = keep && queryCacheKey;
  if (key) dispatch(keptReadStarted(key));
  const isLaterPage = Boolean(call.query && 'cursor' in call.query && call.query.cursor);
  const saved = key && !isLaterPage ? findSaved(state().shelves, key) : undefined;

  const outcome = await send(call, { apiUrl, token, etag: saved?.etag, signal }).catch(toProblem);

  // On a shared phone a late reply, or a late 401, may belong to the person who was here before.
  if (token && token !== state().session.token) return { error: { code: 'signed_out' } };

  if ('code' in outcome) {
    // Saved data that could not be refreshed in time belongs under the Offline bar too.
    const showsLink = !signal.aborted && (outcome.code !== 'timeout' || saved);
    if (showsLink) dispatch(reachabilityChanged(outcome.status !== undefined));
    if (token && outcome.status === HttpStatusCode.Unauthorized) {
      dispatch(sessionExpired());
      dispatch(signedOut());
    }
    return { error: outcome };
  }

  const { status, headers } = outcome;
  const data = saved && status === HttpStatusCode.NotModified ? firstReplyOf(saved) : outcome.data;
  // A Wi-Fi sign-in page answers 200 as well, but not in JSON.
  const isOurs = typeof data === 'object';
  dispatch(reachabilityChanged(isOurs));
  if (!isOurs) return { error: { code: 'unreachable' } };

  if (headers.date) dispatch(clocksCompared(Date.parse(headers.date) - +clock.now()));
  // A reply to a token may say who asked, so it must not outlive their session.
  const shelf = token && keep === 'catalogue' ? 'personal' : keep;
  return { data, meta: { shelf, etag: headers.etag } };
};
