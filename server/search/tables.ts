import type { Category } from '@halbeej/core/catalogue/categories';
import { sql } from 'drizzle-orm';
import { customType, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../platform/columns';

/** Terms are stored as they are, since PostgreSQL's parser breaks up grades and Devanagari. */
export const termList = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Every search reads a GIN index's pending list whole, so it is kept as short as it can be. */
export const shortPendingList = { gin_pending_list_limit: 64 };

export type ProductCounts = Partial<Record<Category, number>>;

/**
 * Every term of the products on sale. A term can have several rows, whose counts add up: a writer
 * that finds a row locked adds its own, so that an edit never waits for an import.
 */
export const searchTerms = pgTable(
  'search_terms',
  {
    ...primaryId,
    term: text().notNull(),
    counts: jsonb().$type<ProductCounts>().notNull(),
    startKey: text(),
    /** For a brand's tag, the brand as staff wrote it. */
    brand: text(),
  },
  (t) => [
    index('search_terms_by_term').on(sql`${t.term} collate "C"`),
    index('search_terms_by_start').on(sql`${t.startKey} collate "C"`),
  ],
);

/**
 * What a term is looked up by: its spelling, its sounds, and these with a letter left out. They
 * are apart from its counts, so that they are indexed once and not at each recount.
 */
export const searchKeys = pgTable(
  'search_keys',
  {
    termId: uuid()
      .primaryKey()
      .references(() => searchTerms.id, { onDelete: 'cascade' }),
    keys: text().array().notNull(),
  },
  (t) => [
    index('search_keys_by_key')
      .using('gin', sql`${t.keys} collate "C"`)
      .with({ fastupdate: false }),
  ],
);
