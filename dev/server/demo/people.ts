import type { Role } from '@halbeej/core/accounts/api';
import { saveFarm, upsertUser, type UserRow } from '@halbeej/server/accounts/users';
import { saveAddress } from '@halbeej/server/addresses/addressBook';
import type { Shop } from '@halbeej/server/shop';
import { testLogins } from './logins';

export async function addPeople(shop: Shop): Promise<Record<Role, UserRow>> {
  const add = (role: Role): Promise<UserRow> =>
    upsertUser(shop.db, testLogins[role].phone, shop.now(), { name: testLogins[role].name, role });
  const [staff, courier, buyer] = await Promise.all([add('staff'), add('courier'), add('buyer')]);

  const district = 'Sitapur';
  await saveFarm(shop.db, buyer.id, {
    crops: ['wheat'],
    soilType: 'alluvial',
    landAcres: 4,
    district,
  });
  await shop.transaction((tx) =>
    saveAddress(tx, buyer.id, {
      ...testLogins.buyer,
      pin: '261131',
      line: 'Rampur, Khairabad',
      district,
      state: 'Uttar Pradesh',
      landmark: 'Behind the primary school',
      isDefault: true,
    }),
  );
  return { staff, courier, buyer };
}
