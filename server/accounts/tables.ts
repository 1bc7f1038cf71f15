import { roles } from '@halbeej/core/accounts/api';
import { type Crop, Soil } from '@halbeej/core/values/farming';
import { languages } from '@halbeej/core/values/language';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isOneOf, moment, primaryId } from '../platform/columns';

export const users = pgTable(
  'users',
  {
    ...primaryId,
    phone: text().notNull().unique(),
    name: text().notNull().default(''),
    role: text({ enum: roles }).notNull().default('buyer'),
    language: text({ enum: languages }).notNull().default('en'),
    notificationsOn: boolean().notNull().default(true),
    createdAt: moment().notNull(),
  },
  (t) => [
    check('users_phone', sql`${t.phone} ~ '^[+]91[6-9][0-9]{9}$'`),
    check('users_role', isOneOf(t.role, roles)),
    check('users_language', isOneOf(t.language, languages)),
    index('users_team')
      .on(t.role)
      .where(sql`${t.role} <> 'buyer'`),
  ],
);

/** The owner column of rows that go when the account is deleted. */
export const ownedByUser = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'sessions',
  {
    /** The token's hash. */
    id: text().primaryKey(),
    ...ownedByUser,
    createdAt: moment().notNull(),
  },
  (t) => [index('sessions_by_user').on(t.userId)],
);

/** One row a phone, under a keyed hash: its limits outlive the account without naming anyone. */
export const signInCodes = pgTable('sign_in_codes', {
  phoneHash: text().primaryKey(),
  codeHash: text(),
  /** When the codes of the last hour were sent, oldest first. */
  sentAt: moment().array().notNull(),
  failures: integer().notNull().default(0),
  lockedUntil: moment(),
});

export const farmProfiles = pgTable(
  'farm_profiles',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    crops: text().array().$type<Crop[]>().notNull(),
    soilType: text().$type<Soil>(),
    landAcres: doublePrecision(),
    district: text().notNull(),
  },
  (t) => [
    check('farm_profiles_soil', isOneOf(t.soilType, Soil.options)),
    check('farm_profiles_acres', sql`${t.landAcres} > 0`),
  ],
);
