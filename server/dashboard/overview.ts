import type { Dashboard, FirstStep } from '@halbeej/core/dashboard/api';
import { sellerOf } from '@halbeej/core/invoices/seller';
import { fulfilmentSteps } from '@halbeej/core/orders/status';
import { istDate } from '@halbeej/core/values/time';
import { desc, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { users } from '../accounts/tables';
import { products } from '../catalogue/tables';
import { listCouriers } from '../delivery/couriers';
import { orders } from '../orders/tables';
import { zones } from '../places/tables';
import { isOneOf } from '../platform/columns';
import { type Db, only, prepared } from '../platform/database';
import { oneRow } from '../platform/json';
import { readSettings } from '../settings/settings';
import { countAttention } from './attention';
import { readSales } from './sales';

const whatExists = prepared((db) =>
  db
    .select({
      products: sql<boolean>`exists (select from ${products})`,
      zones: sql<boolean>`exists (select from ${zones})`,
      courier: sql<boolean>`exists (select from ${users} where ${users.role} = 'courier')`,
    })
    .from(oneRow)
    .prepare('what_exists'),
);

async function readStepsDone(db: Db): Promise<Record<FirstStep, boolean>> {
  const settings = await readSettings(db);
  const details = Boolean(sellerOf(settings) && settings.supportPhone);
  return { details, ...only(await whatExists(db).execute()) };
}

const newestOrders = prepared((db) => {
  const { id, number, status, totalPaise, createdAt } = orders;
  const buyerName = sql<string>`${orders.addressSnapshot} ->> 'name'`;
  return db
    .select({ id, number, status, totalPaise, createdAt, buyerName })
    .from(orders)
    .where(isOneOf(status, fulfilmentSteps))
    .orderBy(desc(id))
    .limit(5)
    .prepare('newest_orders');
});

export async function readDashboard(db: Db, now: Date): Promise<z.input<typeof Dashboard>> {
  const [sales, attention, stepsDone, couriers, newest] = await Promise.all([
    readSales(db, now),
    countAttention(db, now),
    readStepsDone(db),
    listCouriers(db),
    newestOrders(db).execute(),
  ]);
  return {
    ...sales,
    attention,
    stepsDone,
    cash: couriers.filter((courier) => courier.cashInHandPaise > 0),
    latestOrders: newest.filter((order) => istDate(order.createdAt) === istDate(now)),
  };
}
