import type { ImportReport } from '@halbeej/core/spreadsheets/api';

export type RefusedRows = ImportReport['refused'][number] & { laterRows: number[] };

/** Hundreds of rows with one cause would otherwise bury the few that have another. */
export function byReason(refused: ImportReport['refused']): RefusedRows[] {
  const groups = new Map<string, RefusedRows>();
  for (const refusal of refused) {
    const group = groups.get(refusal.reason);
    if (group) group.laterRows.push(refusal.row);
    else groups.set(refusal.reason, { ...refusal, laterRows: [] });
  }
  return [...groups.values()].sort(
    (a, b) => b.laterRows.length - a.laterRows.length || a.row - b.row,
  );
}
