import type { RefusalTable } from '../api/refusalTable';

export const shopRefusals = {
  /** Details: `prefix`, `zone`. */
  prefix_taken: [422, 'That PIN prefix already belongs to another zone.'],
  too_many_zones: [422, 'The shop has as many delivery zones as it can hold.'],
} as const satisfies RefusalTable;
