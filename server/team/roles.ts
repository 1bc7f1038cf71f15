import type { Member, RoleGrant } from '@halbeej/core/team/api';
import { desc, eq, ne, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { editUser, upsertUser } from '../accounts/users';
import { type Author, recordChanges } from '../history/record';
import type { Db, Tx } from '../platform/database';
import { Refusal } from '../platform/refusal';

export function listTeam(db: Db): Promise<Member[]> {
  return db
    .select()
    .from(users)
    .where(ne(users.role, 'buyer'))
    .orderBy(desc(users.role), users.name, users.id);
}

/**
 * Refuses if this account is the only staff. Call it in the transaction that demotes or deletes
 * the account, before locking any row: those transactions take turns from here on, so two people
 * who remove each other at once cannot both succeed.
 */
export async function keepLastStaff(tx: Tx, userId: string): Promise<void> {
  await takeTurn(tx);
  if (await isLastStaff(tx, userId)) throw new Refusal('last_staff');
}

export async function isLastStaff(db: Db, userId: string): Promise<boolean> {
  const staff = await db.select().from(users).where(eq(users.role, 'staff')).limit(2);
  return staff.length === 1 && staff[0]?.id === userId;
}

async function takeTurn(tx: Tx): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('team'))`);
}

export async function setRole(tx: Tx, author: Author, grant: RoleGrant): Promise<Member> {
  await takeTurn(tx);
  const { id, role, name } = await upsertUser(tx, grant.phone, author.at);
  if (role !== grant.role) {
    await keepLastStaff(tx, id);
    await recordChanges(tx, author, [
      { kind: 'role', subjectId: id, before: role, after: grant.role },
    ]);
  }
  return editUser(tx, id, { role: grant.role, name: name || (grant.name ?? '') });
}
