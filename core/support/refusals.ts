import type { RefusalTable } from '../api/refusalTable';

export const supportRefusals = {} as const satisfies RefusalTable;
