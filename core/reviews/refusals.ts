import type { RefusalTable } from '../api/refusalTable';

export const reviewRefusals = {} as const satisfies RefusalTable;
