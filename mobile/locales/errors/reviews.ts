import type { reviewRefusals } from '@halbeej/core/reviews/refusals';
import type { RefusalStrings } from '../strings';

export const reviewErrors: RefusalStrings<typeof reviewRefusals> = {
  en: {
    already_reviewed: 'You have already reviewed this product. You can edit your review.',
    review_before_delivery: 'You can review a product once it has been delivered to you.',
  },
  hi: {
    already_reviewed: 'आप इस सामान का रिव्यू दे चुके हैं। आप उसे बदल सकते हैं।',
    review_before_delivery: 'सामान मिलने के बाद ही रिव्यू दे सकते हैं।',
  },
};
