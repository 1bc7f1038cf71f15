import type { FarmProfile, SavedFarm } from '@halbeej/core/accounts/api';
import { eq } from 'drizzle-orm';
import { type Db, only } from '../platform/database';
import { found } from '../platform/refusal';
import { farmProfiles, users } from './tables';

export type UserRow = typeof users.$inferSelect;
type UserChanges = Partial<Pick<UserRow, 'name' | 'role' | 'language' | 'notificationsOn'>>;

/** The account with this phone, made if it is new, with the changes applied either way. */
export async function upsertUser(
  db: Db,
  phone: string,
  now: Date,
  changes: UserChanges = {},
): Promise<UserRow> {
  return only(
    await db
      .insert(users)
      .values({ phone, createdAt: now, ...changes })
      .onConflictDoUpdate({ target: users.phone, set: { phone, ...changes } })
      .returning(),
  );
}

export async function readUser(db: Db, id: string): Promise<UserRow> {
  return found(await db.select().from(users).where(eq(users.id, id)));
}

export async function editUser(db: Db, id: string, changes: UserChanges): Promise<UserRow> {
  if (Object.keys(changes).length === 0) return readUser(db, id);
  return found(await db.update(users).set(changes).where(eq(users.id, id)).returning());
}

export async function readFarm(db: Db, userId: string): Promise<SavedFarm> {
  const [farm] = await db.select().from(farmProfiles).where(eq(farmProfiles.userId, userId));
  return farm ?? { userId, crops: [], soilType: null, landAcres: null, district: '' };
}

export async function saveFarm(db: Db, userId: string, farm: FarmProfile): Promise<SavedFarm> {
  return only(
    await db
      .insert(farmProfiles)
      .values({ userId, ...farm })
      .onConflictDoUpdate({ target: farmProfiles.userId, set: farm })
      .returning(),
  );
}
