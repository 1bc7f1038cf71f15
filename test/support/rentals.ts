import type { RentalStatus } from '@halbeej/core/rentals/status';
import { istDate, plusDays } from '@halbeej/core/values/time';
import type { Server } from '@halbeej/server/createServer';
import type { Person } from './people';

type Client = Pick<Person, 'post'>;

export function dayFromNow({ shop }: Server, days: number) {
  return plusDays(istDate(shop.now()), days);
}

export function newSupplier(staff: Client, fields = {}) {
  const supplier = { name: 'Kisan Hire', phone: '+919811122233', district: 'Sitapur' };
  return staff.post('/staff/suppliers', { ...supplier, verified: true, ...fields });
}

/** A tractor at ₹800 a day with a deposit of ₹2,000, from a verified supplier. */
export async function newListing(staff: Client, fields: Record<string, unknown> = {}) {
  return staff.post('/staff/rental-listings', {
    supplierId: fields.supplierId ?? (await newSupplier(staff)).id,
    equipmentType: 'tractor',
    title: { en: 'Red tractor', hi: 'लाल ट्रैक्टर' },
    dailyRatePaise: 80_000,
    depositPaise: 200_000,
    district: 'Sitapur',
    ...fields,
  });
}

/** The first and last day count from today. */
export function askToRent(
  server: Server,
  buyer: Client,
  listing: { id: string },
  first = 1,
  last = first + 2,
) {
  const [startDate, endDate] = [dayFromNow(server, first), dayFromNow(server, last)];
  return buyer.post('/rentals', { listingId: listing.id, startDate, endDate });
}

export async function moveRental(staff: Client, { id }: { id: string }, ...path: RentalStatus[]) {
  let rental;
  for (const status of path) rental = await staff.post(`/staff/rentals/${id}/status`, { status });
  return rental;
}
