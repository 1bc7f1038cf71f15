import { type Address, type AddressInput, MAX_ADDRESSES } from '@halbeej/core/addresses/api';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { lockUser } from '../accounts/lock';
import type { Db, Tx } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import { addresses } from './tables';

function owned(userId: string, id: string): SQL | undefined {
  return and(eq(addresses.userId, userId), eq(addresses.id, id));
}

export function listAddresses(db: Db, userId: string): Promise<Address[]> {
  return db
    .select()
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(desc(addresses.isDefault), desc(addresses.id));
}

/** Adds an address, or changes the one with `id`. A buyer with addresses has exactly one default. */
export async function saveAddress(
  tx: Tx,
  userId: string,
  input: AddressInput,
  id?: string,
): Promise<Address> {
  await lockUser(tx, userId);
  const others = (await listAddresses(tx, userId)).filter((address) => address.id !== id);
  if (!id && others.length >= MAX_ADDRESSES) throw new Refusal('too_many_addresses');

  const isDefault = input.isDefault || !others.some((address) => address.isDefault);
  if (isDefault) {
    await tx.update(addresses).set({ isDefault: false }).where(eq(addresses.userId, userId));
  }
  const values = { ...input, landmark: input.landmark || null, userId, isDefault };
  return found(
    await (id
      ? tx.update(addresses).set(values).where(owned(userId, id)).returning()
      : tx.insert(addresses).values(values).returning()),
  );
}

export async function removeAddress(tx: Tx, userId: string, id: string): Promise<void> {
  await lockUser(tx, userId);
  found(await tx.delete(addresses).where(owned(userId, id)).returning());
  const [first] = await listAddresses(tx, userId);
  if (first) await tx.update(addresses).set({ isDefault: true }).where(owned(userId, first.id));
}
