import { Column, is, type SQL, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/** What to select from when every column is a subquery. */
export const oneRow = sql`(select) as one_row`;

/**
 * The rows of `select <columns> from <rest>` as a single value. Several lists can then share a
 * round trip, and Node reads JSON several times faster than it reads rows column by column.
 */
export function jsonRows<Columns extends Record<string, Column | SQL>>(
  columns: Columns,
  rest: SQL,
): SQL<SelectResultFields<Columns>[]> {
  const fields = Object.entries(columns);
  const named = fields.map(([field, column]) => sql`${column} as ${sql.identifier(field)}`);
  const moments = fields
    .filter(([, column]) => is(column, Column) && column.dataType === 'date')
    .map(([field]) => field);

  function withDates(rows: Record<string, unknown>[]): SelectResultFields<Columns>[] {
    for (const row of rows) {
      for (const field of moments) row[field] &&= new Date(row[field] as string);
    }
    return rows as SelectResultFields<Columns>[];
  }
  return sql`to_json(array(
    select json_row from (select ${sql.join(named, sql`, `)} from ${rest}) json_row
  ))`.mapWith(withDates);
}
