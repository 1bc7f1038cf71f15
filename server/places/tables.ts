import type { PinArea } from '@halbeej/core/places/api';
import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../platform/columns';

export const zones = pgTable(
  'zones',
  {
    ...primaryId,
    name: text().notNull(),
    days: integer().notNull(),
    version: integer().notNull().default(1),
  },
  (t) => [check('zones_days', sql`${t.days} >= 0`)],
);

export const zonePrefixes = pgTable(
  'zone_prefixes',
  {
    prefix: text().primaryKey(),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id, { onDelete: 'cascade' }),
  },
  (t) => [
    check('zone_prefixes_digits', sql`${t.prefix} ~ '^[1-9][0-9]{0,5}$'`),
    index('zone_prefixes_by_zone').on(t.zoneId),
  ],
);

/** India Post's directory, gathered by PIN as it is read. */
export const pins = pgTable('pins', {
  pin: text().primaryKey(),
  areas: jsonb().$type<PinArea[]>().notNull(),
});
