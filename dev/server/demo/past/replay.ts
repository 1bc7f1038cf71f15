import { DAY, HOUR, istDate, istDayStart } from '@halbeej/core/values/time';
import { textCode } from '@halbeej/server/delivery/code';
import { readRound, receiveCash } from '@halbeej/server/delivery/couriers';
import { unsentCodes } from '@halbeej/server/delivery/tables';
import { notifications } from '@halbeej/server/notifications/tables';
import { sendRefund } from '@halbeej/server/payments/refunds';
import { refunds } from '@halbeej/server/payments/tables';
import type { Shop } from '@halbeej/server/shop';
import { eq, lt } from 'drizzle-orm';
import { addFarmers } from './farmers';
import { pastSales } from './sales';
import { type Crew, type Step, stepsOf } from './steps';

const DAYS_OPEN = 30;

/** Today's hours are squeezed into as much of it as has passed. */
function shopAt(shop: Shop, now: Date, { daysAgo, hour }: Omit<Step, 'act'>): Shop {
  const today = +istDayStart(istDate(now));
  const hourLength = daysAgo > 0 ? HOUR : (+now - today) / 24;
  const then = new Date(today - daysAgo * DAY + hour * hourLength);
  return { ...shop, now: () => then };
}

async function closeForTheDay(shop: Shop, { staffId, courierId }: Crew): Promise<void> {
  const author = { id: staffId, at: shop.now() };
  const { cashInHandPaise } = await readRound(shop.db, courierId, author.at);
  if (cashInHandPaise)
    await shop.transaction((tx) => receiveCash(tx, author, courierId, cashInHandPaise));
  const owed = await shop.db.select().from(refunds).where(eq(refunds.status, 'pending'));
  for (const { id } of owed) await sendRefund(shop, id);
}

/** Plays the shop's last month in order of time, so that ids and invoice numbers grow with it. */
export async function addPast(shop: Shop, buyerId: string, crew: Crew): Promise<void> {
  const now = shop.now();
  const farmerIds = await addFarmers(shopAt(shop, now, { daysAgo: DAYS_OPEN, hour: 9 }));
  const trade = pastSales(buyerId, farmerIds).flatMap((sale, index, all) =>
    stepsOf(sale, crew).map((step) => ({ ...step, hour: step.hour + (index + 1) / all.length })),
  );
  const evenings = Array.from({ length: DAYS_OPEN }, (_, day): Step => ({
    daysAgo: day + 1,
    hour: 18,
    act: (then) => closeForTheDay(then, crew),
  }));
  const steps = [...trade, ...evenings].sort((a, b) => b.daysAgo - a.daysAgo || a.hour - b.hour);
  for (const step of steps) await step.act(shopAt(shop, now, step));

  // Left to the queue, these texts would bury a sign-in code that is asked for at start-up.
  for (const { id } of await shop.db.select().from(unsentCodes)) await textCode(shop, id);
  const isOldNews = lt(notifications.createdAt, istDayStart(istDate(now)));
  await shop.db.update(notifications).set({ isRead: true }).where(isOldNews);
}
