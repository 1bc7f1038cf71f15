import type { AddressSnapshot } from '@halbeej/core/addresses/api';
import { EquipmentType } from '@halbeej/core/rentals/equipment';
import { MAX_RENTAL_DAYS } from '@halbeej/core/rentals/quote';
import { rentalReasons, rentalStatuses } from '@halbeej/core/rentals/status';
import type { Bilingual } from '@halbeej/core/values/language';
import { type Column, type SQL, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { isOneOf, moment, paise, primaryId } from '../platform/columns';

export const suppliers = pgTable(
  'suppliers',
  {
    ...primaryId,
    name: text().notNull(),
    phone: text().notNull(),
    district: text().notNull(),
    verified: boolean().notNull(),
    verifiedAt: moment(),
    version: integer().notNull().default(1),
  },
  (t) => [check('suppliers_verified', sql`${t.verified} = (${t.verifiedAt} is not null)`)],
);
export type SupplierRow = typeof suppliers.$inferSelect;

export const listings = pgTable(
  'rental_listings',
  {
    ...primaryId,
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    equipmentType: text().$type<EquipmentType>().notNull(),
    title: jsonb().$type<Bilingual>().notNull(),
    dailyRatePaise: paise().notNull(),
    depositPaise: paise().notNull(),
    district: text().notNull(),
    images: text().array().notNull(),
    driverIncluded: boolean().notNull(),
    fuelIncluded: boolean().notNull(),
    active: boolean().notNull(),
    version: integer().notNull().default(1),
  },
  (t) => [
    check('rental_listings_type', isOneOf(t.equipmentType, EquipmentType.options)),
    check('rental_listings_amounts', sql`${t.dailyRatePaise} > 0 and ${t.depositPaise} >= 0`),
    index('rental_listings_by_supplier').on(t.supplierId),
    index('rental_listings_by_district').on(t.district, t.id),
    index('rental_listings_by_type').on(t.equipmentType, t.id),
  ],
);

export function depositOwed(
  t: Record<'status' | 'depositPaise' | 'depositReturnedAt', Column>,
): SQL {
  return sql`${t.status} = 'returned' and ${t.depositPaise} > 0 and ${t.depositReturnedAt} is null`;
}

export const rentalNumbers = pgSequence('rental_numbers', { startWith: 1001 });

/** The constraint against double booking is in the migration of hand-written constraints. */
export const rentals = pgTable(
  'rentals',
  {
    ...primaryId,
    /** Null once the buyer has deleted their account. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    number: text()
      .notNull()
      .unique()
      .default(sql`'R' || nextval('rental_numbers')`),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    status: text({ enum: rentalStatuses }).notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    days: integer().notNull(),
    /** The terms as they stood at the request. Editing the listing leaves them alone. */
    dailyRatePaise: paise().notNull(),
    depositPaise: paise().notNull(),
    totalPaise: paise().notNull(),
    driverIncluded: boolean().notNull(),
    fuelIncluded: boolean().notNull(),
    addressSnapshot: jsonb().$type<AddressSnapshot>(),
    depositReturnedAt: moment(),
    createdAt: moment().notNull(),
  },
  (t) => [
    check('rentals_status', isOneOf(t.status, rentalStatuses)),
    check('rentals_days', sql`${t.days} = ${t.endDate} - ${t.startDate} + 1`),
    check('rentals_length', sql`${t.days} between 1 and ${sql.raw(String(MAX_RENTAL_DAYS))}`),
    check(
      'rentals_total',
      sql`${t.totalPaise} = ${t.days} * ${t.dailyRatePaise} + ${t.depositPaise}`,
    ),
    check('rentals_deposit', sql`${t.depositReturnedAt} is null or ${t.status} = 'returned'`),
    index('rentals_by_user').on(t.userId, t.id),
    index('rentals_by_listing').on(t.listingId, t.status),
    index('rentals_by_status').on(t.status, t.startDate, t.id),
    index('rentals_deposit_owed').on(t.startDate, t.id).where(depositOwed(t)),
  ],
);
export type RentalRow = typeof rentals.$inferSelect;

export const rentalEvents = pgTable(
  'rental_events',
  {
    position: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    rentalId: uuid()
      .notNull()
      .references(() => rentals.id),
    status: text({ enum: rentalStatuses }).notNull(),
    reason: text({ enum: rentalReasons }),
    note: text(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    at: moment().notNull(),
  },
  (t) => [
    check('rental_events_status', isOneOf(t.status, rentalStatuses)),
    check('rental_events_reason', isOneOf(t.reason, rentalReasons)),
    index('rental_events_by_rental').on(t.rentalId, t.position),
    index('rental_events_by_author')
      .on(t.authorId)
      .where(sql`${t.authorId} is not null`),
  ],
);
