import type { RefusalTable } from '../api/refusalTable';

export const uicRefusals = {} as const satisfies RefusalTable;
