import { reviewRoutes } from '@halbeej/core/reviews/api';
import { api, read, readPages, write } from '../api';

const changesRating = { invalidatesTags: ['Reviews', 'Catalogue'] } as const;

export const {
  useReviewsInfiniteQuery,
  useMyReviewQuery,
  useWriteReviewMutation,
  useEditReviewMutation,
  useRemoveReviewMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    reviews: readPages(build, reviewRoutes.list, {
      providesTags: ['Reviews'],
      extraOptions: { keep: 'catalogue' },
    }),
    myReview: read(build, reviewRoutes.mine, { providesTags: ['Reviews'] }),
    writeReview: write(build, reviewRoutes.write, changesRating),
    editReview: write(build, reviewRoutes.edit, changesRating),
    removeReview: write(build, reviewRoutes.remove, changesRating),
  }),
});
