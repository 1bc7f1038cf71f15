import type { spreadsheetRefusals } from '@halbeej/core/spreadsheets/refusals';
import type { RefusalStrings } from '../strings';

export const spreadsheetErrors: RefusalStrings<typeof spreadsheetRefusals> = { en: {}, hi: {} };
