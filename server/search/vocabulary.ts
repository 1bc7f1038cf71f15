import type { Category } from '@halbeej/core/catalogue/categories';
import type { Lookup } from '@halbeej/core/search/query';
import type pg from 'pg';
import type { ProductCounts } from './tables';

/** Some of the shop's terms, each with how many products have it. */
export interface Vocabulary {
  counts: Map<string, ProductCounts>;
  /** Every term that starts with the half-typed word, or null if there are too many to list. */
  completions: string[] | null;
}

/** The sum, without the categories that come to nothing. */
export function addCounts(counts: ProductCounts | undefined, more: ProductCounts): ProductCounts {
  const sum = { ...counts };
  for (const category of Object.keys(more) as Category[]) {
    sum[category] = (sum[category] ?? 0) + (more[category] ?? 0);
    if (sum[category] === 0) delete sum[category];
  }
  return sum;
}

const MAX_COMPLETIONS = 30;

function starting(column: string, start: string): string {
  return `(
    select id, term, counts from search_terms
    where ${column} collate "C" between (select ${start}::text) and (select ${start} || chr(1114111))
    order by ${column} collate "C" fetch first ${MAX_COMPLETIONS} rows with ties)`;
}

// A value inside `(select …)` is hidden from the planner, which then plans once and not per call.
const lookupSql = `
  select id, term, counts from search_terms
  where id = any(array(select term_id from search_keys where keys collate "C" && (select $1::text[])))
  union ${starting('term', '$2')} union ${starting('start_key', '$3')}`;

export async function lookUp(pool: pg.Pool, lookup: Lookup): Promise<Vocabulary> {
  const { rows } = await pool.query<{ term: string; counts: ProductCounts }>({
    name: 'search_terms_lookup',
    text: `select term, counts from (${lookupSql}) found`,
    values: [[...new Set(lookup.keys)], lookup.textStart, lookup.soundStart],
  });
  const found = new Map<string, ProductCounts>();
  for (const { term, counts } of rows) {
    const sum = found.has(term) ? addCounts(found.get(term), counts) : counts;
    if (Object.keys(sum).length > 0) found.set(term, sum);
    else found.delete(term);
  }
  const started = rows.filter(({ term }) => lookup.textStart && term.startsWith(lookup.textStart));
  const completions = [...new Set(started.map(({ term }) => term))];
  return { counts: found, completions: started.length < MAX_COMPLETIONS ? completions : null };
}
