import { uicRoutes } from '@halbeej/core/uic/api';
import type { AppState } from '..';
import { api, read, readPages, write } from '../api';
import { listen } from '../listeners';

const balance = [{ type: 'Uic', id: 'balance' }] as const;

const uicApi = api.injectEndpoints({
  endpoints: (build) => ({
    uic: read(build, uicRoutes.read, { providesTags: balance, extraOptions: { keep: 'personal' } }),
    saveUic: write(build, uicRoutes.save),
    startRecharge: write(build, uicRoutes.recharge, {
      // When it succeeds, the payment's report refreshes everything a moment later.
      invalidatesTags: (_, error) => (error ? ['Uic'] : []),
    }),
    recharges: readPages(build, uicRoutes.history, {
      providesTags: ['Uic'],
      extraOptions: { keep: 'personal' },
    }),
    staffRecharges: readPages(build, uicRoutes.staffList, { providesTags: ['Uic'] }),
    retryRecharge: write(build, uicRoutes.retry, { invalidatesTags: ['Uic'] }),
  }),
});

export const {
  useUicQuery,
  useSaveUicMutation,
  useStartRechargeMutation,
  useRechargesInfiniteQuery,
  useStaffRechargesInfiniteQuery,
  useRetryRechargeMutation,
} = uicApi;

export const myRecharges = { query: { limit: 10 } };
const selectRecharges = uicApi.endpoints.recharges.select(myRecharges);

/** Whether a recent recharge, or its refund, has yet to end. */
export function selectIsRechargeOpen(state: AppState): boolean {
  const recent = selectRecharges(state).data?.pages[0]?.items ?? [];
  return recent.some(({ status, refund }) => [status, refund?.status].includes('pending'));
}

function creditedIds(state: AppState): string | undefined {
  const recent = selectRecharges(state).data?.pages[0]?.items;
  return recent?.flatMap(({ id, status }) => (status === 'success' ? id : [])).join();
}

listen({
  matcher: uicApi.endpoints.recharges.matchFulfilled,
  effect: (_, { dispatch, getState, getOriginalState }) => {
    const before = creditedIds(getOriginalState());
    if (before !== undefined && before !== creditedIds(getState())) {
      dispatch(api.util.invalidateTags([...balance]));
    }
  },
});

listen({
  matcher: uicApi.endpoints.saveUic.matchFulfilled,
  effect: ({ payload: value }, { dispatch }) =>
    void dispatch(uicApi.util.upsertQueryEntries([{ endpointName: 'uic', arg: undefined, value }])),
});
