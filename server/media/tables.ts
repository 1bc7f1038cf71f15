import { customType, pgTable, text } from 'drizzle-orm/pg-core';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const pictures = pgTable('pictures', {
  hash: text().primaryKey(),
  thumbnail: bytes().notNull(),
  detail: bytes().notNull(),
});
