import type { supportRefusals } from '@halbeej/core/support/refusals';
import type { RefusalStrings } from '../strings';

export const supportErrors: RefusalStrings<typeof supportRefusals> = { en: {}, hi: {} };
