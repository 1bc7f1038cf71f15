import { DEFAULT_DELIVERY_DAYS, type DeliveryEstimate } from '@halbeej/core/places/api';
import { istDate, plusDays } from '@halbeej/core/values/time';
import { desc, eq, inArray, sql } from 'drizzle-orm';
import { type Db, prepared } from '../platform/database';
import { zonePrefixes, zones } from './tables';

/** No row while there are no zones, and null days for a PIN outside them all. */
const daysToPin = prepared((db) => {
  const prefixes = [1, 2, 3, 4, 5, 6].map(
    (length) => sql`left(${sql.placeholder('pin')}, ${length})`,
  );
  const longestMatch = db
    .select({ days: zones.days })
    .from(zonePrefixes)
    .innerJoin(zones, eq(zones.id, zonePrefixes.zoneId))
    .where(inArray(zonePrefixes.prefix, sql`${prefixes}`))
    .orderBy(desc(sql`length(${zonePrefixes.prefix})`))
    .limit(1);
  return db
    .select({ days: sql<number | null>`${longestMatch}` })
    .from(sql`(select from ${zones} limit 1) as any_zone`)
    .prepare('days_to_pin');
});

export async function estimateDelivery(db: Db, pin: string, now: Date): Promise<DeliveryEstimate> {
  const [zone] = await daysToPin(db).execute({ pin });
  const days = zone ? zone.days : DEFAULT_DELIVERY_DAYS;
  return { zoned: !!zone, etaDate: days === null ? null : plusDays(istDate(now), days) };
}
