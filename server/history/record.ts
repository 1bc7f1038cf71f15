import type { Tx } from '../platform/database';
import { changes } from './tables';

/** Who acts, and when. The id is null for the server's own doing. */
export interface Author {
  id: string | null;
  at: Date;
}

export type Change = Omit<typeof changes.$inferInsert, 'id' | 'authorId' | 'at'>;

export async function recordChanges(tx: Tx, author: Author, made: Change[]): Promise<void> {
  if (made.length === 0) return;
  await tx
    .insert(changes)
    .values(made.map((change) => ({ ...change, authorId: author.id, at: author.at })));
}
