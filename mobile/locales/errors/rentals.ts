import type { rentalRefusals } from '@halbeej/core/rentals/refusals';
import type { RefusalStrings } from '../strings';

export const rentalErrors: RefusalStrings<typeof rentalRefusals> = { en: {}, hi: {} };
