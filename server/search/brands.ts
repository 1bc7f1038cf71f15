import type { Page } from '@halbeej/core/api/paging';
import type { ParsedRequestOf } from '@halbeej/core/api/route';
import type { searchRoutes } from '@halbeej/core/search/api';
import { tag } from '@halbeej/core/search/terms';
import { sql } from 'drizzle-orm';
import type { Db } from '../platform/database';
import { toPage } from '../platform/paging';

export async function listBrands(
  db: Db,
  query: ParsedRequestOf<typeof searchRoutes.brands>['query'],
): Promise<Page<string>> {
  const { category, startsWith = '', cursor = '', limit } = query;
  const start = tag('brand', startsWith);
  const { rows } = await db.execute<{ id: string }>(sql`
    select max(brand) as id
    from search_terms, jsonb_each_text(counts) used(category, products)
    where term collate "C" between ${start} and ${start} || chr(1114111)
      and term collate "C" > ${tag('brand', cursor)}
      ${category ? sql`and category = ${category}` : undefined}
    group by term collate "C" having sum(products::int) > 0
    order by term collate "C" limit ${limit + 1}`);
  const { items, nextCursor } = toPage(rows, limit);
  return { items: items.map(({ id }) => id), nextCursor };
}
