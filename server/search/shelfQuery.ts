import type { Category } from '@halbeej/core/catalogue/categories';
import type { Order } from '@halbeej/core/search/order';
import { type SQL, sql } from 'drizzle-orm';
import { type CardRow, pricedAt, selectCards } from '../catalogue/cards';
import { type Db, prepared } from '../platform/database';

/** What decides a statement's text. Each shape is prepared once. */
interface Shape extends Pick<Order, 'by' | 'descending'> {
  hasTerms: boolean;
  /** A filter on a column other than the one that is sorted by. */
  otherRange: 'price' | 'rating' | null;
}

/** One category's part of a search. */
export interface Aisle {
  category: Category;
  /** A `tsquery`, or null to take every product. */
  wanted: string | null;
  /** It has so many matches that walking it in order should soon fill a page. */
  crowded: boolean;
}

type Values = {
  now: Date;
  aisles: Aisle[];
  minPrice: number;
  maxPrice: number;
  minRating: number;
  afterValue: number;
  afterId: string;
  rows: number;
};

/** A walk that has not filled a page after this many products gives way to fetching the matches. */
export const LONGEST_WALK = 2000;
/** A price or rating range with fewer products than this is fetched whole. */
const NARROW_RANGE = 400;

// Inside `(select …)` a value is hidden from the planner, which then plans once and not per call.
function value(name: keyof Values | keyof Aisle, type: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;
}

const rows = value('rows', 'int');
const dearEnough = sql`sale_price_paise >= ${value('minPrice', 'bigint')}`;
const cheapEnough = sql`sale_price_paise <= ${value('maxPrice', 'bigint')}`;
const goodEnough = sql`rating >= ${value('minRating', 'float8')}`;
const ranges = { price: sql`${dearEnough} and ${cheapEnough}`, rating: goodEnough };
const inAisle = sql`category = aisle.category`;
const columns = sql`product_id, sale_price_paise, rating`;

function orderBy({ by, descending }: Shape, table = ''): SQL {
  const sorted = { price: ['sale_price_paise'], rating: ['rating'], age: [] }[by];
  const direction = descending ? 'desc' : 'asc';
  // `nulls last` rules out the primary key, whose walk would pass through every other category.
  const nulls = by === 'age' ? 'nulls last' : '';
  return sql.raw(
    [...sorted, 'product_id'].map((it) => `${table}${it} ${direction} ${nulls}`).join(),
  );
}

/** Past the cursor and short of the sorted range's far end, in a form that the index can use. */
function isAhead({ by, descending }: Shape): SQL {
  const beyond = sql.raw(descending ? '<' : '>');
  const id = value('afterId', 'uuid');
  if (by === 'age') return sql`product_id ${beyond} ${id}`;
  return by === 'price'
    ? sql`(sale_price_paise, product_id) ${beyond} (${value('afterValue', 'numeric::bigint')}, ${id})
        and ${descending ? dearEnough : cheapEnough}`
    : sql`(rating, product_id) ${beyond} (${value('afterValue', 'float8')}, ${id}) and ${goodEnough}`;
}

/** Keeps a test from having a say in the choice of index, or in the planner's estimates. */
function opaque(test: SQL): SQL {
  return sql`coalesce(${test}, false)`;
}

function matches({ hasTerms }: Shape): SQL {
  return opaque(sql`${pricedAt(sql.placeholder('now'))} and ${ranges.price} and ${ranges.rating}
    ${hasTerms ? sql`and terms @@ aisle.wanted` : undefined}`);
}

function walk(shape: Shape): SQL {
  return sql`
    select ${columns} from shelf_prices where ${inAisle} and ${isAhead(shape)} and ${matches(shape)}
    order by ${orderBy(shape)} limit ${rows}`;
}

/**
 * No one index serves every word under every sort. So a crowded aisle is walked in order until
 * the page is full, and any other has its few matches fetched, to be sorted afterwards.
 */
function walkOrFetch(shape: Shape): SQL {
  const { hasTerms, otherRange } = shape;
  const last = sql.raw(String(LONGEST_WALK));
  const inRange = otherRange ? sql`${inAisle} and ${ranges[otherRange]}` : sql`false`;
  const isNarrow = otherRange
    ? sql`aisle.crowded and not exists (
        select from shelf_prices where ${inRange}
        order by ${orderBy({ ...shape, by: otherRange })} offset ${sql.raw(String(NARROW_RANGE))})`
    : sql`false`;
  const fetch = (when: SQL, indexed: SQL): SQL => sql`
    select ${columns} from shelf_prices
    where ${when} and ${indexed} and ${matches(shape)} and ${opaque(sql`${inAisle} and ${isAhead(shape)}`)}`;

  return sql`
    with range as materialized (
      select ${isNarrow} as is_narrow
    ), walked as (
      select * from (
        select *, row_number() over (rows unbounded preceding) as step from (
          select ${columns}, ${matches(shape)} as matches from shelf_prices
          where aisle.crowded and not (table range) and ${inAisle} and ${isAhead(shape)}
          order by ${orderBy(shape)} limit (select ${last})
        ) ahead
      ) counted
      where matches or step = ${last} limit ${rows}
    ), unsettled as (
      select not aisle.crowded or exists (select from walked where step = ${last})
    )
    select ${columns} from walked where not (table unsettled)
    union all ${fetch(sql`(table range)`, inRange)}
    union all ${fetch(sql`(table unsettled)`, hasTerms ? sql`terms @@ aisle.wanted` : inRange)}`;
}

function idsOfPage(shape: Shape): SQL {
  return sql`
    select product_id
    from unnest(
      ${value('category', 'text[]')}, ${value('wanted', 'tsquery[]')}, ${value('crowded', 'bool[]')}
    ) aisle(category, wanted, crowded),
    lateral (${shape.hasTerms || shape.otherRange ? walkOrFetch(shape) : walk(shape)}) found
    order by ${orderBy(shape)} limit ${rows}`;
}

type Statement = { execute(values: Record<string, unknown>): Promise<CardRow[]> };
const statementsOf = prepared(() => new Map<string, Statement>());

/** The next cards in order, from all the aisles together. */
export function readShelf(db: Db, shape: Shape, values: Values): Promise<CardRow[]> {
  const name = ['shelf', shape.by, shape.descending, shape.hasTerms, shape.otherRange].join('_');
  const statements = statementsOf(db);
  const statement =
    statements.get(name) ??
    selectCards(db, sql.placeholder('now'))
      .where(sql`products.id = any(array(${idsOfPage(shape)}))`)
      .orderBy(orderBy(shape, 'shelf_prices.'))
      .prepare(name);
  statements.set(name, statement);
  const column = (field: keyof Aisle): unknown[] => values.aisles.map((aisle) => aisle[field]);
  return statement.execute({
    ...values,
    category: column('category'),
    wanted: column('wanted'),
    crowded: column('crowded'),
  });
}
