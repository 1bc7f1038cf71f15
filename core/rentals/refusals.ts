import type { RefusalTable } from '../api/refusalTable';

export const rentalRefusals = {} as const satisfies RefusalTable;
