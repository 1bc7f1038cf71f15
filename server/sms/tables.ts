import { date, integer, pgTable } from 'drizzle-orm/pg-core';

export const smsDays = pgTable('sms_days', {
  day: date().primaryKey(),
  sent: integer().notNull(),
});
