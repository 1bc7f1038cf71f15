import type { Category } from '@halbeej/core/catalogue/categories';
import type { Lookup } from '@halbeej/core/search/query';
import type pg from 'pg';
import type { ProductCounts } from './tables';

/** Some of the shop's terms, each with how many products have it. */
export type Vocabulary = Map<string, ProductCounts>;

/** The sum, without the categories that come to nothing. */
export function addCounts(counts: ProductCounts | undefined, more: ProductCounts): ProductCounts {
  const sum = { ...counts };
  for (const category of Object.keys(more) as Category[]) {
    sum[category] = (sum[category] ?? 0) + (more[category] ?? 0);
    if (sum[category] === 0) delete sum[category];
  }
  return sum;
}

/** Enough to tell that a half-typed word leads somewhere; products are matched by its start. */
export const MAX_COMPLETIONS = 30;

function starting(column: string, start: string): string {
  return `(
    select id, term, counts from search_terms
    where ${column} collate "C" between (select ${start}::text) and (select ${start} || chr(1114111))
    order by ${column} collate "C" limit ${MAX_COMPLETIONS})`;
}

// A value inside `(select …)` is hidden from the planner, which then plans once and not per call.
const lookupSql = `
  select id, term, counts from search_terms where keys && (select $1::text[])
  union ${starting('term', '$2')} union ${starting('start_key', '$3')}`;

export async function lookUp(pool: pg.Pool, lookup: Lookup): Promise<Vocabulary> {
  const { rows } = await pool.query<{ term: string; counts: ProductCounts }>({
    name: 'search_terms_lookup',
    text: `select term, counts from (${lookupSql}) found`,
    values: [[...new Set(lookup.keys)], lookup.textStart, lookup.soundStart],
  });
  const found: Vocabulary = new Map();
  for (const { term, counts } of rows) found.set(term, addCounts(found.get(term), counts));
  return new Map([...found].filter(([, counts]) => Object.keys(counts).length > 0));
}
