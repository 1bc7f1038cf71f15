import type { shopRefusals } from '@halbeej/core/shop/refusals';
import type { RefusalStrings } from '../strings';

export const shopErrors: RefusalStrings<typeof shopRefusals> = { en: {}, hi: {} };
