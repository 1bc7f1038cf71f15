import type { Page } from '@halbeej/core/api/paging';
import type { ListingEdit, ListingInput, StaffListing } from '@halbeej/core/rentals/listings';
import type { SearchedPage } from '@halbeej/core/rentals/suppliers';
import { and, eq, ne, sql } from 'drizzle-orm';
import { requirePictures } from '../catalogue/pictures';
import { type Author, type Change, recordChanges } from '../history/record';
import { newId } from '../platform/columns';
import type { Db, Tx } from '../platform/database';
import { before, toPage } from '../platform/paging';
import { found, Refusal } from '../platform/refusal';
import { findListings } from './browsing';
import { lockListings } from './lock';
import { mentions } from './mentions';
import { readSupplier } from './suppliers';
import { listings, rentals, suppliers } from './tables';

export async function listStaffListings(
  db: Db,
  { search, cursor, limit }: SearchedPage,
): Promise<Page<StaffListing>> {
  const { id, title, district } = listings;
  const matches = mentions(
    search,
    sql`${title} ->> 'en'`,
    sql`${title} ->> 'hi'`,
    district,
    suppliers.name,
  );
  return toPage(await findListings(db, and(matches, before(id, cursor)), limit + 1), limit);
}

export async function readStaffListing(db: Db, id: string): Promise<StaffListing> {
  return found(await findListings(db, eq(listings.id, id)));
}

/** The district takes the capitals that other listings gave it, so that the filter names it once. */
async function checkedValues(tx: Tx, id: string, input: ListingInput): Promise<ListingInput> {
  await readSupplier(tx, input.supplierId);
  await requirePictures(tx, input.images);
  const inDistrict = sql`lower(${listings.district}) = lower(${input.district})`;
  const [neighbour] = await findListings(tx, and(inDistrict, ne(listings.id, id)));
  return { ...input, district: neighbour?.district ?? input.district };
}

export async function addListing(tx: Tx, input: ListingInput): Promise<StaffListing> {
  const id = newId();
  await tx.insert(listings).values({ ...(await checkedValues(tx, id, input)), id });
  return readStaffListing(tx, id);
}

function priceChanges(old: StaffListing, edited: ListingInput): Change[] {
  const prices = [
    ['daily_rate', old.dailyRatePaise, edited.dailyRatePaise],
    ['deposit', old.depositPaise, edited.depositPaise],
  ] as const;
  return prices.flatMap(([kind, before, after]) =>
    before === after ? [] : { kind, subjectId: old.id, before: `${before}`, after: `${after}` },
  );
}

export async function editListing(
  tx: Tx,
  id: string,
  { version, ...input }: ListingEdit,
  author: Author,
): Promise<StaffListing> {
  await lockListings(tx, eq(listings.id, id));
  const old = await readStaffListing(tx, id);
  if (old.version !== version) throw new Refusal('stale_edit');
  if (
    old.supplierId !== input.supplierId &&
    (await tx.$count(rentals, eq(rentals.listingId, id)))
  ) {
    throw new Refusal('listing_has_rentals');
  }
  const values = { ...(await checkedValues(tx, id, input)), version: version + 1 };
  await tx.update(listings).set(values).where(eq(listings.id, id));
  await recordChanges(tx, author, priceChanges(old, input));
  return readStaffListing(tx, id);
}
