import type { RefusalTable } from '../api/refusalTable';

export const shopRefusals = {} as const satisfies RefusalTable;
