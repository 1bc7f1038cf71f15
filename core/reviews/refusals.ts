import type { RefusalTable } from '../api/refusalTable';

export const reviewRefusals = {
  already_reviewed: [409, 'This buyer has already reviewed this product.'],
  review_before_delivery: [422, 'Only a product that was delivered in this order can be reviewed.'],
} as const satisfies RefusalTable;
