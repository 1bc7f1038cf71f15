import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** A staff search, word by word, through the few rows that staff typed in themselves. */
export function mentions(search: string | undefined, ...texts: SQLWrapper[]): SQL | undefined {
  const row = sql`lower(concat_ws(' ', ${sql.join(texts, sql`, `)}))`;
  const words = search?.match(/[^\s,]+/g) ?? [];
  return and(...words.map((word) => sql`strpos(${row}, lower(${word})) > 0`));
}
