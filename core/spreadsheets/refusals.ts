import type { RefusalTable } from '../api/refusalTable';

export const spreadsheetRefusals = {} as const satisfies RefusalTable;
