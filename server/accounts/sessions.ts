import { hash, randomBytes } from 'node:crypto';
import type { Role } from '@halbeej/core/accounts/api';
import type { Access } from '@halbeej/core/api/route';
import { DAY } from '@halbeej/core/values/time';
import { eq, sql } from 'drizzle-orm';
import type { Caller } from '../http/endpoint';
import { type Db, prepared } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Shop } from '../shop';
import { sessions, users } from './tables';

export const sessionLifetime: Record<Role, number> = {
  buyer: 30 * DAY,
  courier: 7 * DAY,
  staff: 7 * DAY,
};

function sessionIdOf(token: string): string {
  return hash('sha256', token, 'base64url');
}

export async function startSession(db: Db, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ id: sessionIdOf(token), userId, createdAt: now });
  return token;
}

export async function endSession(db: Db, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

const sessionById = prepared((db) =>
  db
    .select({ id: users.id, role: users.role, startedAt: sessions.createdAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('session_by_id'),
);

/** Applies a route's access rule. The role is read afresh, so a change of role holds at once. */
export async function admit(
  shop: Shop,
  access: Access,
  authorization?: string,
): Promise<Caller | null> {
  if (access === 'public' || (access === 'optional' && !authorization)) return null;

  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw new Refusal('signed_out');
  const sessionId = sessionIdOf(token);
  const [session] = await sessionById(shop.db).execute({ sessionId });
  if (!session) throw new Refusal('signed_out');

  const { id, role, startedAt } = session;
  if (+shop.now() - +startedAt > sessionLifetime[role]) throw new Refusal('signed_out');
  const needsRole = access === 'staff' || access === 'courier';
  if (needsRole && role !== access && role !== 'staff') throw new Refusal('forbidden');
  return { id, role, sessionId };
}
