import type { Category } from '@halbeej/core/catalogue/categories';
import type { Home } from '@halbeej/core/home/api';
import { fulfilmentSteps, openStatuses } from '@halbeej/core/orders/status';
import type { Crop, Soil } from '@halbeej/core/values/farming';
import { DAY } from '@halbeej/core/values/time';
import { eq, sql } from 'drizzle-orm';
import { farmProfiles, users } from '../accounts/tables';
import { orders } from '../orders/tables';
import { isOneOf } from '../platform/columns';
import { type Db, prepared } from '../platform/database';

const RECENT = 90 * DAY;

interface Purchase {
  productId: string;
  category: Category;
  /** Counted in orders, not units. */
  times: number;
  isRecent: boolean;
}

/** What Home and the recommendations know of whoever is looking. */
export interface Buyer {
  crops: Crop[];
  soil: Soil | null;
  district: string;
  /** The latest first. */
  purchases: Purchase[];
  orderOnItsWay: Home['orderOnItsWay'];
}

const guest: Buyer = { crops: [], soil: null, district: '', purchases: [], orderOnItsWay: null };

const buyerById = prepared((db) =>
  db
    .select({
      crops: sql<Crop[]>`coalesce(${farmProfiles.crops}, '{}')`,
      soil: farmProfiles.soilType,
      district: sql<string>`coalesce(${farmProfiles.district}, '')`,
      purchases: sql<Purchase[]>`to_json(array(
        select json_build_object(
          'productId', product_id,
          'category', (select category from products where id = product_id),
          'times', count(*),
          'isRecent', max(orders.created_at) >= ${sql.placeholder('since')})
        from orders join order_lines on order_id = orders.id
        where orders.user_id = users.id and ${isOneOf(orders.status, fulfilmentSteps)}
        group by product_id order by max(orders.created_at) desc, product_id))`,
      orderOnItsWay: sql<Buyer['orderOnItsWay']>`(
        select json_build_object('id', id, 'number', number, 'status', status, 'etaDate', eta_date)
        from orders where orders.user_id = users.id and ${isOneOf(orders.status, openStatuses)}
        order by status = 'out_for_delivery' desc, eta_date, id limit 1)`,
    })
    .from(users)
    .leftJoin(farmProfiles, eq(farmProfiles.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('home_buyer'),
);

export async function readBuyer(db: Db, now: Date, userId: string | undefined): Promise<Buyer> {
  if (!userId) return guest;
  const [buyer] = await buyerById(db).execute({ userId, since: new Date(+now - RECENT) });
  return buyer ?? guest;
}
