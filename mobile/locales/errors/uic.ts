import type { uicRefusals } from '@halbeej/core/uic/refusals';
import type { RefusalStrings } from '../strings';

export const uicErrors: RefusalStrings<typeof uicRefusals> = { en: {}, hi: {} };
