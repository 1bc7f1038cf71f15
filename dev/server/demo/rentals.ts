import type { RentalMove } from '@halbeej/core/rentals/status';
import { DAY, istDate } from '@halbeej/core/values/time';
import { upsertUser } from '@halbeej/server/accounts/users';
import { saveAddress } from '@halbeej/server/addresses/addressBook';
import { addListing } from '@halbeej/server/rentals/listings';
import { moveByStaff, recordDepositReturn } from '@halbeej/server/rentals/move';
import { requestRental } from '@halbeej/server/rentals/request';
import { addSupplier } from '@halbeej/server/rentals/suppliers';
import type { Shop } from '@halbeej/server/shop';
import { fieldScene } from './art/fieldScene';
import { storeDrawing } from './art/store';
import { fleet, type FleetMachine, type FleetName, owners } from './fleet';

/** Days count from today. */
interface Story {
  who: 'buyer' | 'savitri' | 'harpal';
  machine: FleetName;
  asked: number;
  days: [first: number, last: number];
  steps: [step: RentalMove | 'deposit', day: number][];
}

// The buyer's news is older than their orders, since the inbox lists it in the order written.
// prettier-ignore
const stories: Story[] = [
  { who: 'buyer', machine: 'seedDrill', asked: -38, days: [-34, -33], steps: [['confirmed', -37], ['in_use', -34], ['returned', -33], ['deposit', -32]] },
  { who: 'buyer', machine: 'rotavator', asked: -31, days: [5, 6], steps: [['confirmed', -30]] },
  { who: 'savitri', machine: 'thresher', asked: -8, days: [-3, -1], steps: [['confirmed', -7], ['in_use', -3], ['returned', -1]] },
  { who: 'harpal', machine: 'pump', asked: -5, days: [-1, 3], steps: [['confirmed', -4], ['in_use', -1]] },
  { who: 'savitri', machine: 'tractor', asked: -3, days: [8, 10], steps: [['confirmed', -2]] },
  { who: 'harpal', machine: 'trolley', asked: -1, days: [12, 14], steps: [] },
  { who: 'buyer', machine: 'trolley', asked: 0, days: [14, 15], steps: [] },
];

async function addMachine(
  shop: Shop,
  { id: supplierId, district }: { id: string; district: string },
  { type, en, hi, rate, deposit, includes, scene }: FleetMachine,
): Promise<string> {
  const picture = await storeDrawing(shop.db, fieldScene(...scene));
  const { id } = await shop.transaction((tx) =>
    addListing(tx, {
      supplierId,
      district,
      equipmentType: type,
      title: { en, hi },
      dailyRatePaise: rate * 100,
      depositPaise: deposit * 100,
      images: [picture],
      driverIncluded: includes.includes('driver'),
      fuelIncluded: includes.includes('fuel'),
      active: true,
    }),
  );
  return id;
}

async function addNeighbour(
  shop: Shop,
  name: string,
  phone: string,
  line: string,
): Promise<string> {
  const { id } = await upsertUser(shop.db, phone, shop.now(), { name, role: 'buyer' });
  const place = { line, pin: '261131', district: 'Sitapur', state: 'Uttar Pradesh' } as const;
  await shop.transaction((tx) => saveAddress(tx, id, { ...place, name, phone, isDefault: true }));
  return id;
}

export async function addRentals(shop: Shop, staffId: string, buyerId: string): Promise<void> {
  const now = +shop.now();
  const on = (day: number): Date => new Date(now + day * DAY);
  const listingIds = {} as Record<FleetName, string>;
  for (const { machines, ...owner } of owners) {
    const supplier = await addSupplier(shop.db, owner, on(-60));
    for (const name of machines) listingIds[name] = await addMachine(shop, supplier, fleet[name]);
  }
  const farmers = {
    buyer: buyerId,
    savitri: await addNeighbour(shop, 'Savitri Devi', '+919000000111', 'Binaura'),
    harpal: await addNeighbour(shop, 'Harpal Singh', '+919000000112', 'Arjunpur'),
  };

  for (const { who, machine, asked, days, steps } of stories) {
    const request = {
      listingId: listingIds[machine],
      startDate: istDate(on(days[0])),
      endDate: istDate(on(days[1])),
    };
    await shop.transaction(async (tx) => {
      const id = await requestRental(tx, farmers[who], request, on(asked));
      for (const [step, day] of steps) {
        if (step === 'deposit') await recordDepositReturn(tx, id, on(day));
        else await moveByStaff(tx, id, { status: step }, { id: staffId, at: on(day) });
      }
    });
  }
}
