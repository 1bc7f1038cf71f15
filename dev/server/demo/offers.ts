import { OfferInput } from '@halbeej/core/offers/offerInput';
import { istDate, istDayStart, plusDays } from '@halbeej/core/values/time';
import { products } from '@halbeej/server/catalogue/tables';
import { createOffer, editOffer } from '@halbeej/server/offers/editing';
import { readStaffOffer } from '@halbeej/server/offers/reading';
import { offers } from '@halbeej/server/offers/tables';
import type { Shop } from '@halbeej/server/shop';
import { and, eq, inArray, lt, or, sql } from 'drizzle-orm';
import { banner } from './art/banner';
import { storeDrawing } from './art/store';
import { type Campaign, campaigns, dealOn } from './campaigns';
import { bilingual } from './products/item';
import { itemOf } from './products/items';

const CAMPAIGN_DAYS = 21;
/** How long a server may be left running before its offers run out. */
const DAYS_AHEAD = 3;

const dayFromToday = (shop: Shop, days: number): Date =>
  istDayStart(plusDays(istDate(shop.now()), days));

async function launch(
  shop: Shop,
  { title, codes, ...terms }: Campaign,
  start: Date,
  end: Date,
): Promise<void> {
  const covered = await shop.db
    .select({ id: products.id })
    .from(products)
    .where(or(inArray(products.sku, codes), inArray(products.familyKey, codes)));
  if (covered.length === 0) return;
  const input = OfferInput.parse({
    ...terms,
    title: bilingual(title),
    bannerImage: await storeDrawing(shop.db, banner(codes.map(itemOf))),
    productIds: covered.map(({ id }) => id),
    startsAt: start.toISOString(),
    endsAt: end.toISOString(),
  });
  await shop.transaction((tx) => createOffer(tx, shop.now(), input));
}

export async function addCampaigns(shop: Shop): Promise<void> {
  for (const campaign of campaigns) {
    await launch(shop, campaign, dayFromToday(shop, 0), dayFromToday(shop, CAMPAIGN_DAYS));
  }
}

export async function extendCampaigns(shop: Shop): Promise<void> {
  const titles = campaigns.map(({ title }) => bilingual(title).en);
  const runningOut = await shop.db
    .select()
    .from(offers)
    .where(
      and(
        inArray(sql`${offers.title} ->> 'en'`, titles),
        lt(offers.endsAt, dayFromToday(shop, DAYS_AHEAD)),
      ),
    );
  // One that staff ended did not stop at midnight, and stays ended.
  const toExtend = runningOut.filter(({ endsAt }) => +endsAt === +istDayStart(istDate(endsAt)));
  for (const { id, version, startsAt } of toExtend) {
    const input = OfferInput.parse({
      ...(await readStaffOffer(shop.db, id)),
      startsAt: startsAt.toISOString(),
      endsAt: dayFromToday(shop, CAMPAIGN_DAYS).toISOString(),
    });
    await shop.transaction((tx) => editOffer(tx, shop.now(), id, { ...input, version }));
  }
}

export async function addMissingDeals(shop: Shop): Promise<void> {
  for (let day = 0; day < DAYS_AHEAD; day++) {
    const [start, end] = [dayFromToday(shop, day), dayFromToday(shop, day + 1)];
    const planned = await shop.db.$count(offers, and(offers.isDealOfDay, eq(offers.endsAt, end)));
    if (planned === 0) await launch(shop, dealOn(istDate(start)), start, end);
  }
}
