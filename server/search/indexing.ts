import type { Category } from '@halbeej/core/catalogue/categories';
import { slipKeys, toWord } from '@halbeej/core/search/word';
import { isTag, tag, termsOf } from '@halbeej/core/search/terms';
import { type SQL, sql } from 'drizzle-orm';
import { products } from '../catalogue/tables';
import { newId } from '../platform/columns';
import type { Tx } from '../platform/database';
import { type ProductCounts, searchTerms } from './tables';
import { addCounts } from './vocabulary';

type Changes = Map<string, ProductCounts>;

const isEmpty = (counts: ProductCounts): boolean => Object.keys(counts).length === 0;

function keysOf(term: string): { keys: string[]; start_key: string | null } {
  if (isTag(term)) return { keys: [term], start_key: null };
  const word = toWord(term);
  return { keys: [...word.nearKeys, ...slipKeys(word)], start_key: word.startKey };
}

async function recount(tx: Tx, changes: Changes, brands: Map<string, string>): Promise<void> {
  const changed = [...changes].filter(([, counts]) => !isEmpty(counts));
  if (changed.length === 0) return;
  const unlocked = await tx
    .select({ id: searchTerms.id, term: searchTerms.term, counts: searchTerms.counts })
    .from(searchTerms)
    .where(sql`term collate "C" = any(${sql.param(changed.map(([term]) => term))}::text[])`)
    .for('update', { skipLocked: true });
  const stored = new Map(unlocked.map((row) => [row.term, row]));

  const rows = changed.map(([term, change]) => {
    const { id = newId(), counts } = stored.get(term) ?? {};
    return {
      id,
      term,
      counts: addCounts(counts, change),
      brand: brands.get(term),
      ...keysOf(term),
    };
  });
  await tx.execute(sql`
    with recounted as (
      select * from jsonb_populate_recordset(null::search_terms, ${JSON.stringify(rows)})
    ), unused as (
      delete from search_terms where id = any(array(select id from recounted where counts = '{}'))
    )
    insert into search_terms select * from recounted where counts <> '{}'
    on conflict (id) do update
    set counts = excluded.counts, brand = coalesce(excluded.brand, search_terms.brand)`);
}

/**
 * Brings the vocabulary in step with these products, and returns their terms as a query of `id`
 * and `terms`. Call it before their shelf rows are replaced, since those hold the old terms.
 */
export async function indexProducts(tx: Tx, productIds: string[]): Promise<SQL> {
  const ids = sql`${sql.param(productIds)}::uuid[]`;
  const changes: Changes = new Map();
  const count = (term: string, category: Category, by: number): void => {
    changes.set(term, addCounts(changes.get(term), { [category]: by }));
  };

  const before = await tx.execute<{ term: string; category: Category; uses: number }>(sql`
    select term, category, count(*)::int as uses
    from shelf_prices, unnest(tsvector_to_array(terms)) term
    where product_id = any(${ids}) and valid_until = 'infinity'
    group by term, category`);
  for (const { term, category, uses } of before.rows) count(term, category, -uses);

  const { id, category, name, brand, packSize, suitableCrops, activeIngredient } = products;
  const onSale = await tx
    .select({ id, category, name, brand, packSize, suitableCrops, activeIngredient })
    .from(products)
    .where(sql`${products.active} and ${id} = any(${ids})`);
  const indexed = onSale.map((product) => {
    const terms = termsOf(product);
    for (const term of terms) count(term, product.category, 1);
    return { id: product.id, terms };
  });

  await recount(tx, changes, new Map(onSale.map((it) => [tag('brand', it.brand), it.brand])));
  return sql`
    select id, array_to_tsvector(terms) as terms
    from jsonb_to_recordset(${JSON.stringify(indexed)}) as indexed(id uuid, terms text[])`;
}
