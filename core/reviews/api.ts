import * as z from 'zod';
import { because, ById, Done, freeText, Id, Instant } from '../api/fields';
import { pageOf, PageQuery } from '../api/paging';
import { route } from '../api/route';

export const MAX_REVIEW_LENGTH = 500;

export const ReviewInput = z.object({
  stars: z.int().min(1, because('required')).max(5),
  text: freeText(MAX_REVIEW_LENGTH).default(''),
});
export type ReviewInput = z.output<typeof ReviewInput>;

const NewReview = ReviewInput.extend({ productId: Id, orderId: Id });
export type NewReview = z.output<typeof NewReview>;

const ReviewText = z.object({
  id: z.string(),
  productId: z.string(),
  stars: z.number(),
  text: z.string(),
  createdAt: Instant,
});

/** A review as its author sees it. */
export const Review = ReviewText.extend({ userId: z.string(), orderId: z.string() });
export type Review = z.output<typeof Review>;

/** A review as everyone sees it. */
export const PublicReview = ReviewText.extend({ firstName: z.string() });
export type PublicReview = z.output<typeof PublicReview>;

export const MyReview = z.object({
  review: Review.nullable(),
  /** A delivered order that held the product. Without one the buyer may not review it. */
  orderId: z.string().nullable(),
});

export const reviewRoutes = {
  list: route({
    method: 'GET',
    path: '/products/:id/reviews',
    access: 'public',
    summary: "A product's reviews, newest first",
    params: ById,
    query: PageQuery,
    reply: pageOf(PublicReview),
  }),
  mine: route({
    method: 'GET',
    path: '/products/:id/my-review',
    access: 'user',
    summary: 'My review of a product, and whether I may write one',
    params: ById,
    reply: MyReview,
  }),
  write: route({
    method: 'POST',
    path: '/reviews',
    access: 'user',
    summary: 'Review a product that was delivered to me',
    body: NewReview,
    reply: Review,
  }),
  edit: route({
    method: 'PUT',
    path: '/reviews/:id',
    access: 'user',
    summary: 'Change my review',
    params: ById,
    body: ReviewInput,
    reply: Review,
  }),
  remove: route({
    method: 'DELETE',
    path: '/reviews/:id',
    access: 'user',
    summary: 'Delete my review',
    params: ById,
    reply: Done,
  }),
};
