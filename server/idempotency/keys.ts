import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { newId } from '../platform/columns';
import { only, prepared, type Tx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { idempotencyKeys } from './tables';

interface Attempt {
  userId: string;
  key: string | undefined;
  /** What is being made and from which input, such as `['order', body]`. */
  request: unknown;
  now: Date;
}

const claim = prepared((db) =>
  db
    .insert(idempotencyKeys)
    .values({
      userId: sql.placeholder('userId'),
      key: sql.placeholder('key'),
      requestHash: sql.placeholder('requestHash'),
      recordId: sql.placeholder('id'),
      createdAt: sql.placeholder('now'),
    })
    // An update that changes nothing makes PostgreSQL wait for a running twin and return its row.
    .onConflictDoUpdate({
      target: [idempotencyKeys.userId, idempotencyKeys.key],
      set: { recordId: sql`${idempotencyKeys.recordId}` },
    })
    .returning({ id: idempotencyKeys.recordId, requestHash: idempotencyKeys.requestHash })
    .prepare('claim_key'),
);

/**
 * The id for the record that this request makes. When `isRepeat`, that record exists already and
 * the caller replies with it as it stands. A refusal rolls the claim back, freeing the key.
 */
export async function claimKey(
  tx: Tx,
  { userId, key, request, now }: Attempt,
): Promise<{ id: string; isRepeat: boolean }> {
  const id = newId();
  if (!key) return { id, isRepeat: false };
  const requestHash = hash('sha256', JSON.stringify(request), 'base64url');
  const first = only(await claim(tx).execute({ userId, key, requestHash, id, now }));
  if (first.requestHash !== requestHash) throw new Refusal('idempotency_key_reused');
  return { id: first.id, isRepeat: first.id !== id };
}
