import type { RefusalTable } from '../api/refusalTable';

export const catalogueRefusals = {} as const satisfies RefusalTable;
