import type { Page } from '@halbeej/core/api/paging';
import { districtsNamed } from '@halbeej/core/rentals/districts';
import { EquipmentType } from '@halbeej/core/rentals/equipment';
import type {
  ListedListing,
  ListingDetail,
  ListingFilters,
  ListingQuery,
  StaffListing,
} from '@halbeej/core/rentals/listings';
import { booked } from '@halbeej/core/rentals/status';
import { istDate } from '@halbeej/core/values/time';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  notInArray,
  type SQL,
  sql,
} from 'drizzle-orm';
import { farmProfiles } from '../accounts/tables';
import { listAddresses } from '../addresses/addressBook';
import { isOneOf } from '../platform/columns';
import { type Db, prepared } from '../platform/database';
import { before, toPage } from '../platform/paging';
import { found } from '../platform/refusal';
import { listings, rentals, suppliers } from './tables';

export const itsSupplier = eq(suppliers.id, listings.supplierId);
const isForRent = sql`${listings.active} and ${suppliers.verified}`;

export function findListings(db: Db, which: SQL | undefined, limit = 1): Promise<StaffListing[]> {
  const { name, verified } = suppliers;
  return db
    .select({ ...getTableColumns(listings), supplier: { name, verified } })
    .from(listings)
    .innerJoin(suppliers, itsSupplier)
    .where(which)
    .orderBy(desc(listings.id))
    .limit(limit);
}

export async function readListing(db: Db, id: string, now: Date): Promise<ListingDetail> {
  const listing = found(await findListings(db, and(eq(listings.id, id), isForRent)));
  const { listingId, status, startDate, endDate } = rentals;
  const taken = await db
    .select({ startDate, endDate })
    .from(rentals)
    .where(and(eq(listingId, id), isOneOf(status, booked), gt(endDate, istDate(now))))
    .orderBy(startDate);
  return { ...listing, taken };
}

const kindsOffered = prepared((db) =>
  db
    .selectDistinct({ type: listings.equipmentType, district: listings.district })
    .from(listings)
    .innerJoin(suppliers, itsSupplier)
    .where(isForRent)
    .orderBy(listings.district)
    .prepare('kinds_offered'),
);

export async function readFilters(db: Db): Promise<ListingFilters> {
  const offered = await kindsOffered(db).execute();
  return {
    equipmentTypes: EquipmentType.options.filter((type) =>
      offered.some((one) => one.type === type),
    ),
    districts: [...new Set(offered.map(({ district }) => district))],
  };
}

/** That of the farm profile, or else of the default address. */
async function ownDistrict(db: Db, userId: string): Promise<string | undefined> {
  const [farm] = await db.select().from(farmProfiles).where(eq(farmProfiles.userId, userId));
  return farm?.district || (await listAddresses(db, userId))[0]?.district;
}

/** Walks the farmer's own district and then the others. The cursor's district tells which walk it is in. */
export async function browseListings(
  db: Db,
  userId: string | undefined,
  { district, equipmentType, cursor, limit }: ListingQuery,
): Promise<Page<ListedListing>> {
  const own = userId && (await ownDistrict(db, userId));
  const known = own || district ? (await readFilters(db)).districts : [];
  const home = own ? districtsNamed(own, known) : [];
  const isHome = inArray(listings.district, home);
  const wanted = and(
    isForRent,
    district ? inArray(listings.district, districtsNamed(district, known)) : undefined,
    equipmentType ? sql`${listings.equipmentType} = ${equipmentType}` : undefined,
  );

  const afterCursor = before(listings.id, cursor);
  const startsAtHome =
    home.length > 0 &&
    (!cursor || (await db.$count(listings, and(eq(listings.id, cursor), isHome))) > 0);
  const near = startsAtHome
    ? await findListings(db, and(wanted, isHome, afterCursor), limit + 1)
    : [];
  const far = await findListings(
    db,
    and(wanted, notInArray(listings.district, home), startsAtHome ? undefined : afterCursor),
    limit + 1 - near.length,
  );
  const rows = [...near, ...far].map((row) => ({ ...row, isNear: home.includes(row.district) }));
  return toPage(rows, limit);
}
