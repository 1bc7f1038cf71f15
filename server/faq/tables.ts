import type { Bilingual } from '@halbeej/core/values/language';
import { integer, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { primaryId } from '../platform/columns';

export const faqEntries = pgTable('faq_entries', {
  ...primaryId,
  topic: jsonb().$type<Bilingual>().notNull(),
  question: jsonb().$type<Bilingual>().notNull(),
  answer: jsonb().$type<Bilingual>().notNull(),
  order: integer().notNull(),
  /** Raised when the words change, and not when the entry moves. */
  version: integer().notNull().default(1),
});
