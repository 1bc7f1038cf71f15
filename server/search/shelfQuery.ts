import type { Category } from '@halbeej/core/catalogue/categories';
import type { Order } from '@halbeej/core/search/order';
import { tag } from '@halbeej/core/search/terms';
import { type SQL, sql } from 'drizzle-orm';
import { type CardRow, pricedAt, selectCards } from '../catalogue/cards';
import { type Db, prepared } from '../platform/database';

/** What decides a statement's text. Each shape is prepared once. */
export interface Shape extends Pick<Order, 'by' | 'descending'> {
  hasTerms: boolean;
  /** A price or rating filter on a column other than the one that is sorted by. */
  hasOtherRange: boolean;
}

export type Values = {
  now: Date;
  /** A `tsquery`. */
  terms: string;
  /** Categories with so many matches that walking them in order soon fills a page. */
  crowded: Category[];
  /** Categories whose matches are few enough to fetch and sort. */
  sparse: Category[];
  minPrice: number;
  maxPrice: number;
  minRating: number;
  afterValue: number;
  afterId: string;
  rows: number;
};

/** A walk that has not filled a page after this many products gives way to fetching the matches. */
export const LONGEST_WALK = 2000;

const sortColumns = { price: 'sale_price_paise', rating: 'rating', age: null };

function orderBy({ by, descending }: Shape, table = ''): SQL {
  const columns = [sortColumns[by], 'product_id'].filter(Boolean);
  return sql.raw(columns.map((name) => `${table}${name} ${descending ? 'desc' : 'asc'}`).join());
}

function idsOfPage(shape: Shape): SQL {
  const { by, descending, hasTerms, hasOtherRange } = shape;
  // Values are hidden from the planner, so that it plans once. It sees them only where it has to
  // choose between the index of a range and that of the terms.
  const value = (name: keyof Values, type: string): SQL => {
    const typed = sql`${sql.placeholder(name)}::${sql.raw(type)}`;
    return hasOtherRange ? typed : sql`(select ${typed})::${sql.raw(type)}`;
  };

  const beyond = sql.raw(descending ? '<' : '>');
  const afterId = value('afterId', 'uuid');
  const dearEnough = sql`sale_price_paise >= ${value('minPrice', 'bigint')}`;
  const cheapEnough = sql`sale_price_paise <= ${value('maxPrice', 'bigint')}`;
  const goodEnough = sql`rating >= ${value('minRating', 'float8')}`;
  const isAhead = {
    price: sql`(sale_price_paise, product_id) ${beyond} (${value('afterValue', 'numeric::bigint')}, ${afterId})
      and ${descending ? dearEnough : cheapEnough}`,
    rating: sql`(rating, product_id) ${beyond} (${value('afterValue', 'float8')}, ${afterId})
      and ${goodEnough}`,
    age: sql`product_id ${beyond} ${afterId}`,
  }[by];
  const isInRange = sql`${dearEnough} and ${cheapEnough} and ${goodEnough}`;
  // `is true` keeps a condition from choosing an index.
  const isCurrent = sql`${pricedAt(sql.placeholder('now'))} is true`;
  const terms = value('terms', 'tsquery');

  const unsettledTags = sql`
    select string_agg(quote_literal(${tag('category', '')} || category), '|')::tsquery from unsettled`;
  const hasTermsAndCategory = sql`terms @@ (${terms} && (${unsettledTags}))`;
  const hasRangeAndCategory = sql`category = any(array(select * from unsettled)) and ${isInRange}`;
  const isFetched = !hasTerms
    ? hasRangeAndCategory
    : hasOtherRange
      ? sql`terms @@ ${terms} and ${hasRangeAndCategory}`
      : sql`${hasTermsAndCategory} and (${isInRange}) is true`;

  return sql`
    with walked as (
      select crowded.category, hit.*
      from unnest(${value('crowded', 'text[]')}) crowded(category), lateral (
        select * from (
          select *, row_number() over (rows unbounded preceding) as step from (
            select product_id, sale_price_paise, rating,
              ${isCurrent} and ${isInRange} ${hasTerms ? sql`and terms @@ ${terms}` : undefined} as matches
            from shelf_prices where category = crowded.category and ${isAhead}
            order by ${orderBy(shape)} limit ${sql.raw(String(LONGEST_WALK))}
          ) ahead
        ) counted
        where matches or step = ${sql.raw(String(LONGEST_WALK))} limit ${value('rows', 'int')}
      ) hit
    ), unsettled as (
      select unnest(${value('sparse', 'text[]')}) as category
      union all select category from walked where step = ${sql.raw(String(LONGEST_WALK))}
    )
    select product_id from (
      select product_id, sale_price_paise, rating from walked
      where category not in (select * from unsettled)
      union all
      select product_id, sale_price_paise, rating from shelf_prices
      where exists (select from unsettled) and ${isFetched} and ${isCurrent} and (${isAhead}) is true
      offset 0
    ) found
    order by ${orderBy(shape)} limit ${value('rows', 'int')}`;
}

type Statement = { execute(values: Values): Promise<CardRow[]> };
const statementsOf = prepared(() => new Map<string, Statement>());

/**
 * The next cards in order. No one index serves every word under every sort, so each category is
 * either walked in order until the page is full, or has its few matches fetched and sorted.
 */
export function readShelf(db: Db, shape: Shape, values: Values): Promise<CardRow[]> {
  const { by, descending, hasTerms, hasOtherRange } = shape;
  const name = ['shelf', by, descending, hasTerms, hasOtherRange].join('_');
  const statements = statementsOf(db);
  const statement =
    statements.get(name) ??
    selectCards(db, sql.placeholder('now'))
      .where(sql`products.id = any(array(${idsOfPage(shape)}))`)
      .orderBy(orderBy(shape, 'shelf_prices.'))
      .prepare(name);
  statements.set(name, statement);
  return statement.execute(values);
}
