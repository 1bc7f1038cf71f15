import type { Category } from '@halbeej/core/catalogue/categories';
import { slipKeys, toWord } from '@halbeej/core/search/word';
import { isTag, tag, termsOf } from '@halbeej/core/search/terms';
import { type SQL, sql } from 'drizzle-orm';
import { products } from '../catalogue/tables';
import { newId } from '../platform/columns';
import type { Tx } from '../platform/database';
import { storedTerm } from './aisles';
import { type ProductCounts, searchTerms } from './tables';
import { addCounts } from './vocabulary';

type Changes = Map<string, ProductCounts>;

function keysOf(term: string): { keys: string[]; start_key: string | null } {
  if (isTag(term)) return { keys: [term], start_key: null };
  const word = toWord(term);
  return { keys: [...word.nearKeys, ...slipKeys(word)], start_key: word.startKey };
}

async function recount(tx: Tx, changes: Changes, brands: Map<string, string>): Promise<void> {
  const changed = [...changes].filter(([, counts]) => Object.values(counts).some((by) => by !== 0));
  if (changed.length === 0) return;
  const unlocked = await tx
    .select({ id: searchTerms.id, term: searchTerms.term, counts: searchTerms.counts })
    .from(searchTerms)
    .where(sql`term collate "C" = any(${sql.param(changed.map(([term]) => term))}::text[])`)
    .for('update', { skipLocked: true });
  const stored = new Map(unlocked.map((row) => [row.term, row]));

  const rows = changed.map(([term, change]) => {
    const { id, counts } = stored.get(term) ?? {};
    const row = { id, counts: addCounts(counts, change), brand: brands.get(term) };
    return id ? row : { ...row, id: newId(), term, ...keysOf(term) };
  });
  await tx.execute(sql`
    with recounted as (
      select * from jsonb_to_recordset(${JSON.stringify(rows)})
      as recounted(id uuid, counts jsonb, brand text, term text, start_key text, keys text[])
    ), unused as (
      delete from search_terms where id = any(array(select id from recounted where counts = '{}'))
    ), known as (
      update search_terms
      set counts = recounted.counts, brand = coalesce(recounted.brand, search_terms.brand)
      from recounted where recounted.id = search_terms.id and recounted.counts <> '{}'
    ), added as (
      insert into search_terms (id, term, counts, brand, start_key)
      select id, term, counts, brand, start_key from recounted where term is not null
    )
    insert into search_keys (term_id, keys) select id, keys from recounted where term is not null`);
}

/**
 * Brings the vocabulary in step with these products, and returns their terms as a query of `id`
 * and `terms`. Call it before their shelf rows are replaced, since those hold the old terms.
 */
export async function indexProducts(tx: Tx, productIds: string[]): Promise<SQL> {
  const ids = sql`${sql.param(productIds)}::uuid[]`;
  const changes: Changes = new Map();
  const count = (term: string, category: Category, by: number): void => {
    const counts = changes.get(term) ?? {};
    counts[category] = (counts[category] ?? 0) + by;
    changes.set(term, counts);
  };

  const before = await tx.execute<{ term: string; category: Category; uses: number }>(sql`
    select substr(stored, 2) as term, category, count(*)::int as uses
    from shelf_prices, unnest(tsvector_to_array(terms)) stored
    where product_id = any(${ids}) and valid_until = 'infinity'
    group by stored, category`);
  for (const { term, category, uses } of before.rows) count(term, category, -uses);

  const { id, category, name, brand, packSize, suitableCrops, activeIngredient, specs } = products;
  const onSale = await tx
    .select({ id, category, name, brand, packSize, suitableCrops, activeIngredient, specs })
    .from(products)
    .where(sql`${products.active} and ${id} = any(${ids})`);
  const indexed = onSale.map((product) => {
    const terms = termsOf(product);
    for (const term of terms) count(term, product.category, 1);
    return { id: product.id, terms: terms.map((term) => storedTerm(product.category, term)) };
  });

  await recount(tx, changes, new Map(onSale.map((it) => [tag('brand', it.brand), it.brand])));
  return sql`
    select id, array_to_tsvector(terms) as terms
    from jsonb_to_recordset(${JSON.stringify(indexed)}) as indexed(id uuid, terms text[])`;
}
