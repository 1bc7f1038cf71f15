import { sql } from 'drizzle-orm';
import { newId } from '../platform/columns';
import type { Tx } from '../platform/database';
import { changes } from './tables';

/** Who acts, and when. The id is null for the server's own doing. */
export interface Author {
  id: string | null;
  at: Date;
}

export type Change = Omit<typeof changes.$inferInsert, 'id' | 'authorId' | 'at'>;

/** The rows travel as one parameter, since an import makes more than a statement can bind. */
export async function recordChanges(tx: Tx, author: Author, made: Change[]): Promise<void> {
  if (made.length === 0) return;
  const rows = made.map(({ subjectId, ...change }) => ({
    ...change,
    id: newId(),
    subject_id: subjectId,
    author_id: author.id,
    at: author.at,
  }));
  await tx
    .insert(changes)
    .select(sql`select * from json_populate_recordset(null::${changes}, ${JSON.stringify(rows)})`);
}
