import { importStages } from '@halbeej/core/spreadsheets/api';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

/** Written outside the import's transaction, so that every server process sees it at once. */
export const importProgress = pgTable('import_progress', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  stage: text({ enum: importStages }).notNull(),
  done: integer().notNull(),
  total: integer().notNull(),
});
