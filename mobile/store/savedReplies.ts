import {
  isFulfilled,
  isRejectedWithValue,
  type Middleware,
  weakMapMemoize,
} from '@reduxjs/toolkit';
import { HttpStatusCode } from 'axios';
import type { AppDispatch, AppState, AppThunk } from '.';
import { api } from './api';
import type { CallMeta } from './callServer';
import { serverNow } from './connection';
import { asProblem } from './problem';
import {
  allSaved,
  findSaved,
  isPaged,
  keptReadStarted,
  replySaved,
  replyWithdrawn,
} from './shelves';

interface QueryMeta {
  arg: { queryCacheKey?: string; direction?: string };
  baseQueryMeta?: CallMeta;
}

/** Sets a query's data and leaves its status alone, so that the request in flight still lands. */
function setData(key: string, value: unknown): AppThunk {
  return (dispatch, getState) => {
    const query = getState().api.queries[key];
    if (!query) return;
    const patches = [{ op: 'replace' as const, path: [], value }];
    dispatch(
      api.util.patchQueryData(query.endpointName as never, query.originalArgs as never, patches),
    );
  };
}

function showSaved(key: string): AppThunk {
  return (dispatch, getState) => {
    const saved = findSaved(getState().shelves, key);
    const isBlank = getState().api.queries[key]?.data === undefined;
    if (saved && isBlank) dispatch(setData(key, saved.data));
  };
}

function saveReply({ arg, baseQueryMeta }: QueryMeta): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const key = arg.queryCacheKey ?? '';
    const query = state.api.queries[key];
    if (!query || !baseQueryMeta?.shelf) return;

    // The meta is that of the last page fetched, and the tag that we keep is the first page's.
    const isOneReply = !isPaged(query.data) || query.data.pages.length === 1;
    const earlierTag = arg.direction && findSaved(state.shelves, key)?.etag;
    const reply = {
      key,
      data: query.data,
      etag: isOneReply ? baseQueryMeta.etag : earlierTag,
      savedAt: +serverNow(state, clock),
      isEssential: query.originalArgs === undefined,
    };
    dispatch(replySaved({ shelf: baseQueryMeta.shelf, reply }));
  };
}

/** A write's reply is often put straight into a read's cache, and the saved copy must follow. */
function saveChanges(before: AppState): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    for (const shelf of ['cart', 'personal'] as const) {
      for (const { key, isEssential, data: savedData } of state.shelves[shelf].replies) {
        const data = state.api.queries[key]?.data;
        if ([undefined, savedData, before.api.queries[key]?.data].includes(data)) continue;
        const savedAt = +serverNow(state, clock);
        dispatch(replySaved({ shelf, reply: { key, data, savedAt, isEssential } }));
      }
    }
  };
}

function withdraw({ arg: { queryCacheKey: key = '' } }: QueryMeta): AppThunk {
  return (dispatch, getState) => {
    if (!findSaved(getState().shelves, key)) return;
    dispatch(replyWithdrawn(key));
    dispatch(setData(key, undefined));
  };
}

/** Saves the replies of endpoints that say `keep`, and shows them while the server is asked again. */
export const savedReplies: Middleware<object, AppState, AppDispatch> =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const before = getState();
    const result = next(action);

    if (keptReadStarted.match(action)) dispatch(showSaved(action.payload));
    if (isFulfilled(action)) dispatch(saveReply(action.meta as QueryMeta));
    if (
      isRejectedWithValue(action) &&
      asProblem(action.payload).status === HttpStatusCode.NotFound
    ) {
      dispatch(withdraw(action.meta as QueryMeta));
    }
    if (getState().api.queries !== before.api.queries) dispatch(saveChanges(before));
    return result;
  };

function findIds(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [];
  return 'id' in value ? [value.id] : Object.values(value).flatMap(findIds);
}

const idsIn = weakMapMemoize(findIds);

export function selectSavedAt(
  { shelves, api: { queries } }: AppState,
  data: unknown,
): number | null {
  const inUse = allSaved(shelves).filter(
    (reply) => queries[reply.key] && reply === findSaved(shelves, reply.key),
  );
  const own = data !== undefined && inUse.find(({ key }) => queries[key]?.data === data);
  if (own) return own.savedAt;

  // A product or order that was only seen in a list is as old as that list.
  const id = (data as { id?: string } | undefined)?.id;
  const lists = id ? allSaved(shelves).filter((reply) => idsIn(reply.data).includes(id)) : [];
  if (lists.length > 0) return Math.max(...lists.map(({ savedAt }) => savedAt));
  return inUse.length > 0 ? Math.min(...inUse.map(({ savedAt }) => savedAt)) : null;
}

/** After a crash, which one of them may have caused. With no link they could not be had again. */
export const forgetRepliesInUse: AppThunk = (dispatch, getState) => {
  const {
    connection,
    api: { queries },
  } = getState();
  if (connection.isOnline) Object.keys(queries).forEach((key) => dispatch(replyWithdrawn(key)));
  dispatch(api.util.resetApiState());
};
