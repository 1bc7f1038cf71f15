import type { reviewRefusals } from '@halbeej/core/reviews/refusals';
import type { RefusalStrings } from '../strings';

export const reviewErrors: RefusalStrings<typeof reviewRefusals> = { en: {}, hi: {} };
