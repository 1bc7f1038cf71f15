import type { Page } from '@halbeej/core/api/paging';
import type { SearchedPage, SupplierEdit, SupplierInput } from '@halbeej/core/rentals/suppliers';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Author } from '../history/record';
import { type Db, only, type Tx } from '../platform/database';
import { before, toPage } from '../platform/paging';
import { found, Refusal } from '../platform/refusal';
import { lockListings } from './lock';
import { mentions } from './mentions';
import { rejectRequests } from './move';
import { listings, rentals, type SupplierRow, suppliers } from './tables';

export async function listSuppliers(
  db: Db,
  { search, cursor, limit }: SearchedPage,
): Promise<Page<SupplierRow>> {
  const { id, name, district, phone } = suppliers;
  const rows = await db
    .select()
    .from(suppliers)
    .where(and(mentions(search, name, district, phone), before(id, cursor)))
    .orderBy(desc(id))
    .limit(limit + 1);
  return toPage(rows, limit);
}

export async function readSupplier(db: Db, id: string): Promise<SupplierRow> {
  return found(await db.select().from(suppliers).where(eq(suppliers.id, id)));
}

export async function addSupplier(db: Db, input: SupplierInput, now: Date): Promise<SupplierRow> {
  const values = { ...input, verifiedAt: input.verified ? now : null };
  return only(await db.insert(suppliers).values(values).returning());
}

export async function editSupplier(
  tx: Tx,
  id: string,
  { version, ...input }: SupplierEdit,
  author: Author,
): Promise<SupplierRow> {
  const thisOne = eq(suppliers.id, id);
  const old = found(await tx.select().from(suppliers).where(thisOne).for('no key update'));
  if (old.version !== version) throw new Refusal('stale_edit');
  if (old.verified && !input.verified) await rejectTheirRequests(tx, id, author);
  const verifiedAt = input.verified ? (old.verifiedAt ?? author.at) : null;
  const values = { ...input, verifiedAt, version: version + 1 };
  return only(await tx.update(suppliers).set(values).where(thisOne).returning());
}

async function rejectTheirRequests(tx: Tx, supplierId: string, author: Author): Promise<void> {
  const theirs = eq(listings.supplierId, supplierId);
  // Machines with no request are locked too, so that one arriving now cannot slip through.
  await lockListings(tx, theirs);
  const machines = tx.select({ id: listings.id }).from(listings).where(theirs);
  await rejectRequests(tx, inArray(rentals.listingId, machines), 'supplier_unverified', author);
}
