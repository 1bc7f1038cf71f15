import { dealEnd, type OfferInput } from '@halbeej/core/offers/offerInput';
import { eq, sql } from 'drizzle-orm';
import { requirePictures } from '../catalogue/pictures';
import { products } from '../catalogue/tables';
import { only, type Tx, violates } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import { lockPrices, reprice } from './reprice';
import { offerProducts, offers } from './tables';

type OfferRow = typeof offers.$inferSelect;

export async function createOffer(tx: Tx, now: Date, input: OfferInput): Promise<string> {
  await lockPrices(tx, 'offers');
  const values = await checkedValues(tx, now, input);
  const offer = only(await tx.insert(offers).values(values).returning().catch(refuseTakenCode));
  await listProducts(tx, offer, input.productIds);
  await reprice(tx, await productsPricedBy(tx, offer), now);
  return offer.id;
}

export async function editOffer(
  tx: Tx,
  now: Date,
  id: string,
  { version, ...input }: OfferInput & { version: number },
): Promise<void> {
  const old = await lockOffer(tx, id);
  if (old.version !== version) throw new Refusal('stale_edit');
  const pricedBefore = await productsPricedBy(tx, old);
  const values = { ...(await checkedValues(tx, now, input)), version: version + 1 };
  const offer = only(
    await tx.update(offers).set(values).where(eq(offers.id, id)).returning().catch(refuseTakenCode),
  );
  await listProducts(tx, offer, input.productIds);
  await reprice(tx, [...new Set([...pricedBefore, ...(await productsPricedBy(tx, offer))])], now);
}

export async function endOffer(tx: Tx, now: Date, id: string): Promise<void> {
  const offer = await lockOffer(tx, id);
  if (offer.endsAt <= now) return;
  const startsAt = offer.startsAt < now ? offer.startsAt : now;
  await tx
    .update(offers)
    .set({ startsAt, endsAt: now, version: offer.version + 1 })
    .where(eq(offers.id, id));
  await reprice(tx, await productsPricedBy(tx, offer), now);
}

async function lockOffer(tx: Tx, id: string): Promise<OfferRow> {
  await lockPrices(tx, 'offers');
  return found(await tx.select().from(offers).where(eq(offers.id, id)));
}

async function checkedValues(
  tx: Tx,
  now: Date,
  input: OfferInput,
): Promise<Omit<OfferRow, 'id' | 'version'>> {
  const { title, discountPct, shopWide, isDealOfDay, bannerImage = null } = input;
  const couponCode = input.couponCode || null;
  if (isDealOfDay && couponCode) throw new Refusal('deal_with_coupon');
  if (bannerImage) await requirePictures(tx, [bannerImage]);
  const startsAt = new Date(input.startsAt);
  const endsAt = new Date(input.endsAt);
  return {
    title,
    bannerImage,
    discountPct,
    shopWide,
    isDealOfDay,
    couponCode,
    usesPerBuyer: (couponCode && input.usesPerBuyer) || null,
    startsAt,
    endsAt: isDealOfDay && endsAt > now ? dealEnd(startsAt, now) : endsAt,
  };
}

function refuseTakenCode(error: unknown): never {
  throw violates(error, 'offers_coupon_code') ? new Refusal('coupon_taken') : error;
}

async function listProducts(tx: Tx, offer: OfferRow, productIds: string[]): Promise<void> {
  await tx.delete(offerProducts).where(eq(offerProducts.offerId, offer.id));
  if (offer.shopWide) return;
  const { rowCount } = await tx.execute(sql`
    insert into offer_products (offer_id, product_id)
    select ${offer.id}, id from products where id = any(${sql.param(productIds)}::uuid[])`);
  if (rowCount !== new Set(productIds).size) throw new Refusal('unknown_product');
}

/** The products whose shelf price an offer bears on. A coupon bears on none. */
async function productsPricedBy(tx: Tx, offer: OfferRow): Promise<string[]> {
  if (offer.couponCode) return [];
  const rows = await (offer.shopWide
    ? tx.select({ id: products.id }).from(products).orderBy(products.id)
    : tx
        .select({ id: offerProducts.productId })
        .from(offerProducts)
        .where(eq(offerProducts.offerId, offer.id)));
  return rows.map((row) => row.id);
}
