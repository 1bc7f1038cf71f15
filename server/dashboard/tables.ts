import { date, index, integer, pgTable } from 'drizzle-orm/pg-core';
import { paise } from '../platform/columns';

/**
 * A day's rows add up to its sales. Triggers on `orders` only ever append here, so checkouts never
 * wait on a shared counter, and a job folds each day's rows into one.
 */
export const salesTally = pgTable(
  'sales_tally',
  { day: date().notNull(), orders: integer().notNull(), salesPaise: paise().notNull() },
  (t) => [index('sales_tally_by_day').on(t.day)],
);
