import type { RefusalTable } from '../api/refusalTable';

export const orderRefusals = {} as const satisfies RefusalTable;
