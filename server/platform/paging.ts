import type { Page } from '@halbeej/core/api/paging';
import { type Column, lt, type SQL } from 'drizzle-orm';

/** The filter of a newest-first page. */
export function before(id: Column, cursor: string | undefined): SQL | undefined {
  return cursor ? lt(id, cursor) : undefined;
}

/** Makes a page of rows fetched with `limit + 1`: the spare row shows that more follow. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => string = (row) => row.id,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? cursorOf(last) : null };
}
