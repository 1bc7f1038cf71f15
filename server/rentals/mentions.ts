import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** A staff search through the few rows that staff typed in themselves. */
export function mentions(search: string | undefined, ...texts: SQLWrapper[]): SQL | undefined {
  if (!search) return undefined;
  return sql`strpos(lower(concat_ws(' ', ${sql.join(texts, sql`, `)})), lower(${search})) > 0`;
}
