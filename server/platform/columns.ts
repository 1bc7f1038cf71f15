import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  type PgBigInt53BuilderInitial,
  type PgTimestampBuilderInitial,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';

/** Ids grow with time, so "newest first" is an index walk and a cursor is just an id. */
export function newId(): string {
  return v7();
}

export const primaryId = { id: uuid().primaryKey().$defaultFn(newId) };

export function paise(): PgBigInt53BuilderInitial<''> {
  return bigint({ mode: 'number' });
}

/** Moments have no database default: they come from the shop's clock. */
export function moment(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** The body of a check constraint that holds a column to a list of keys from `core`. */
export function isOneOf(column: SQLWrapper, keys: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(keys.map((key) => `'${key}'`).join(', '))})`;
}
