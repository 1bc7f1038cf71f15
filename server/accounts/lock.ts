import { eq, sql } from 'drizzle-orm';
import { prepared, type Tx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { users } from './tables';

const lock = prepared((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
);

/** Makes one buyer's own actions, deleting the account among them, take turns. Take it first. */
export async function lockUser(tx: Tx, userId: string): Promise<void> {
  const [user] = await lock(tx).execute({ userId });
  if (!user) throw new Refusal('signed_out');
}
