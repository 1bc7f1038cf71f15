import { historyRoutes } from '@halbeej/core/history/api';
import { api, readPages } from '../api';

export const { useHistoryInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    history: readPages(build, historyRoutes.list, {
      providesTags: ['History'],
      keepUnusedDataFor: 0,
    }),
  }),
});
