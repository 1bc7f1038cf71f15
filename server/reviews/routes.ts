import { reviewRoutes } from '@halbeej/core/reviews/api';
import { serve, type Subject } from '../http/endpoint';
import { listReviews, readMyReview } from './reading';
import { editReview, removeReview, writeReview } from './writing';

export const reviewsSubject: Subject = {
  endpoints: [
    serve(reviewRoutes.list, ({ shop, params, query }) => listReviews(shop.db, params.id, query)),
    serve(reviewRoutes.mine, ({ shop, user, params }) => readMyReview(shop.db, user.id, params.id)),
    serve(reviewRoutes.write, ({ shop, user, body }) =>
      shop.transaction((tx) => writeReview(tx, user.id, body, shop.now())),
    ),
    serve(reviewRoutes.edit, ({ shop, user, params, body }) =>
      shop.transaction((tx) => editReview(tx, user.id, params.id, body)),
    ),
    serve(reviewRoutes.remove, async ({ shop, user, params }) => {
      await shop.transaction((tx) => removeReview(tx, user.id, params.id));
      return {};
    }),
  ],
};
