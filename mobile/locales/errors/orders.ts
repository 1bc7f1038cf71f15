import type { orderRefusals } from '@halbeej/core/orders/refusals';
import type { RefusalStrings } from '../strings';

export const orderErrors: RefusalStrings<typeof orderRefusals> = { en: {}, hi: {} };
