import { eq } from 'drizzle-orm';
import { lockUser } from '../accounts/lock';
import { sessions } from '../accounts/tables';
import type { Caller } from '../http/endpoint';
import type { Db, Tx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { devices } from './tables';

/** A session has one phone and a phone one session: whoever registers it last takes it over. */
export async function registerDevice(
  tx: Tx,
  { id: userId, sessionId }: Caller,
  token: string,
): Promise<void> {
  await lockUser(tx, userId);
  const [session] = await tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('key share');
  if (!session) throw new Refusal('signed_out');

  await tx.delete(devices).where(eq(devices.sessionId, sessionId));
  await tx
    .insert(devices)
    .values({ token, userId, sessionId })
    .onConflictDoUpdate({ target: devices.token, set: { userId, sessionId } });
}

export async function forgetDevice(db: Db, token: string): Promise<void> {
  await db.delete(devices).where(eq(devices.token, token));
}
