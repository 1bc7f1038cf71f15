import type { Page, PageQuery } from '@halbeej/core/api/paging';
import type { Offer, OfferPhase, StaffOffer } from '@halbeej/core/offers/api';
import { nextIstMidnight } from '@halbeej/core/values/time';
import { and, desc, eq, getTableColumns, gt, lt, lte, type SQL, sql } from 'drizzle-orm';
import { MAX as LAST_ID } from 'uuid';
import type * as z from 'zod';
import { cardQuery, type CardRow, onSaleAt, pricedAt } from '../catalogue/cards';
import { products } from '../catalogue/tables';
import { type Db, prepared, unseen } from '../platform/database';
import { before, toPage } from '../platform/paging';
import { found } from '../platform/refusal';
import { isLive } from './live';
import { offerProducts, offers } from './tables';

type OfferRow = z.input<typeof Offer>;

const isListed = eq(offerProducts.offerId, offers.id);

const offerColumns = {
  ...getTableColumns(offers),
  productImage: sql<string | null>`(
    select images ->> 0 from products where active and images <> '[]' and products.id = any(array(
      select product_id from offer_products where ${isListed} order by product_id desc limit 10))
    order by products.id desc limit 1)`,
};

const liveOffers = prepared((db) =>
  db
    .select(offerColumns)
    .from(offers)
    .where(and(isLive(sql.placeholder('now')), lt(offers.id, sql.placeholder('cursor'))))
    .orderBy(desc(offers.id))
    .limit(sql.placeholder('limit'))
    .prepare('live_offers'),
);

export async function listLiveOffers(
  db: Db,
  now: Date,
  { cursor = LAST_ID, limit }: PageQuery,
): Promise<Page<OfferRow>> {
  return toPage(await liveOffers(db).execute({ now, cursor, limit: limit + 1 }), limit);
}

/** An offer that has not begun, or never did, stays the staff's secret. */
export async function readOffer(db: Db, now: Date, id: string): Promise<OfferRow> {
  return found(
    await db
      .select(offerColumns)
      .from(offers)
      .where(and(eq(offers.id, id), lte(offers.startsAt, now), lt(offers.startsAt, offers.endsAt))),
  );
}

const onSale = onSaleAt(sql.placeholder('now'));
const nextPage = sql`< ${unseen('cursor', 'uuid')} order by 1 desc limit ${unseen('rows', 'int')}`;
const cardsOf = (ids: SQL): SQL => sql`${onSale} where id = any(array(${ids})) order by id desc`;

const everyProduct = cardQuery(
  'shop_wide_products',
  cardsOf(sql`select id from products where active and id ${nextPage}`),
);

const listedProducts = cardQuery(
  'listed_products',
  cardsOf(sql`
    select product_id from offer_products
    where offer_id = ${unseen('id', 'uuid')} and (select active from products where id = product_id)
      and product_id ${nextPage}`),
);

export async function listOfferProducts(
  db: Db,
  now: Date,
  id: string,
  { cursor = LAST_ID, limit }: PageQuery,
): Promise<Page<CardRow>> {
  const { shopWide } = await readOffer(db, now, id);
  const read = shopWide ? everyProduct : listedProducts;
  return toPage(await read(db, { id, now, cursor, rows: limit + 1 }), limit);
}

const deals = cardQuery(
  'deals',
  cardsOf(sql`
    select product_id from shelf_prices
    where deal_ends_at = ${unseen('midnight', 'timestamptz')} and ${pricedAt(sql.placeholder('now'))}
      and product_id ${nextPage}`),
);

export async function listDeals(
  db: Db,
  now: Date,
  { cursor = LAST_ID, limit }: PageQuery,
): Promise<Page<CardRow>> {
  const midnight = nextIstMidnight(now);
  return toPage(await deals(db, { now, midnight, cursor, rows: limit + 1 }), limit);
}

const inPhase: Record<OfferPhase, (now: Date) => SQL> = {
  live: isLive,
  upcoming: (now) => gt(offers.startsAt, now),
  ended: (now) => lte(offers.endsAt, now),
};

export async function listStaffOffers(
  db: Db,
  now: Date,
  { phase, cursor, limit }: PageQuery & { phase?: OfferPhase },
): Promise<Page<OfferRow & { version: number; productCount: number }>> {
  const rows = await db
    .select({ ...offerColumns, productCount: db.$count(offerProducts, isListed) })
    .from(offers)
    .where(and(phase && inPhase[phase](now), before(offers.id, cursor)))
    .orderBy(desc(offers.id))
    .limit(limit + 1);
  return toPage(rows, limit);
}

export async function readStaffOffer(db: Db, id: string): Promise<z.input<typeof StaffOffer>> {
  const offer = found(await db.select(offerColumns).from(offers).where(eq(offers.id, id)));
  const listed = await db
    .select({ id: products.id, name: products.name, packSize: products.packSize })
    .from(offerProducts)
    .innerJoin(products, eq(products.id, offerProducts.productId))
    .where(eq(offerProducts.offerId, id))
    .orderBy(products.id);
  return { ...offer, products: listed, productIds: listed.map((product) => product.id) };
}
