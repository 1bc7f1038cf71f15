import type { Category } from '@halbeej/core/catalogue/categories';
import type { Order } from '@halbeej/core/search/order';
import { type SQL, sql } from 'drizzle-orm';
import { cardQuery, type CardQuery, type CardRow, itsStock, pricedAt } from '../catalogue/cards';
import { type Db, unseen } from '../platform/database';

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

// The values ride on each aisle's row. Unseen by the planner, they let it plan once and not per call.
const aisles = sql`json_to_recordset(${sql.placeholder('aisles')}) aisle(
  category text, wanted tsquery, crowded bool, now timestamptz, rows int, "minPrice" bigint,
  "maxPrice" bigint, "minRating" float8, "afterValue" float8, "afterId" uuid)`;

const rows = sql`aisle.rows`;
const dearEnough = sql`sale_price_paise >= "minPrice"`;
const cheapEnough = sql`sale_price_paise <= "maxPrice"`;
const goodEnough = sql`rating >= "minRating"`;
const ranges = { price: sql`${dearEnough} and ${cheapEnough}`, rating: goodEnough };
const inAisle = sql`category = aisle.category`;
const columns = sql`product_id, sale_price_paise, rating, offer_ends_at, deal_ends_at`;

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
  if (by === 'age') return sql`product_id ${beyond} "afterId"`;
  return by === 'price'
    ? sql`(sale_price_paise, product_id) ${beyond} ("afterValue"::bigint, "afterId")
        and ${descending ? dearEnough : cheapEnough}`
    : sql`(rating, product_id) ${beyond} ("afterValue", "afterId") and ${goodEnough}`;
}

/** Keeps a test from having a say in the choice of index, or in the planner's estimates. */
function opaque(test: SQL): SQL {
  return sql`coalesce(${test}, false)`;
}

function matches({ hasTerms }: Shape): SQL {
  return opaque(sql`${pricedAt(sql`aisle.now`)} and ${ranges.price} and ${ranges.rating}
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

/** Each `limit 1` makes its join a look-up by key, however long the planner thinks a page is. */
function page(shape: Shape): SQL {
  return sql`(
      select found.*
      from ${aisles},
        lateral (${shape.hasTerms || shape.otherRange ? walkOrFetch(shape) : walk(shape)}) found
      order by ${orderBy(shape)} limit ${unseen('rows', 'int')}
    ) shelf_prices,
    lateral (select * from products where id = product_id limit 1) products,
    lateral (select * from stock_levels where ${itsStock} limit 1) stock_levels
    order by ${orderBy(shape, 'shelf_prices.')}`;
}

const queries = new Map<string, CardQuery>();

/** The next cards in order, from all the aisles together. */
export function readShelf(
  db: Db,
  shape: Shape,
  aisles: Aisle[],
  values: Values,
): Promise<CardRow[]> {
  const name = ['shelf', shape.by, shape.descending, shape.hasTerms, shape.otherRange].join('_');
  const query = queries.get(name) ?? cardQuery(name, page(shape));
  queries.set(name, query);
  const withValues = aisles.map((aisle) => Object.assign({}, aisle, values));
  return query(db, { aisles: JSON.stringify(withValues), rows: values.rows });
}
