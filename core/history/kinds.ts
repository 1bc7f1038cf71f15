/** Order and rental statuses are not here: their own events say who moved them and when. */
export const changeKinds = ['price', 'mrp', 'daily_rate', 'deposit', 'stock', 'role'] as const;
export type ChangeKind = (typeof changeKinds)[number];
