import { upsertUser } from '@halbeej/server/accounts/users';
import { saveAddress } from '@halbeej/server/addresses/addressBook';
import type { Shop } from '@halbeej/server/shop';

/** All invented. */
const farmers: [name: string, line: string, pin: string, district: string, landmark?: string][] = [
  ['Savitri Devi', 'Rampur, Khairabad', '261131', 'Sitapur', 'Opposite the panchayat office'],
  ['राजेश वर्मा', 'Laharpur', '261135', 'Sitapur', 'नहर की पुलिया के पास'],
  ['Gurpreet Singh', 'Maholia, Biswan', '261201', 'Sitapur', 'Farmhouse past the sugar mill'],
  ['Mohammad Arif', 'Laharpur', '261135', 'Sitapur'],
  ['सुनीता मौर्य', 'Sidhauli', '261303', 'Sitapur', 'पानी की टंकी के पीछे'],
  ['Dinesh Kumar Rawat', 'Mahmudabad', '261203', 'Sitapur', 'Beside the cold store'],
  ['Pooja Kushwaha', 'Rampur, Khairabad', '261131', 'Sitapur'],
  ['हरिशंकर तिवारी', 'Behta, Hardoi', '241001', 'Hardoi', 'शिव मंदिर के सामने'],
  ['Nasreen Bano', 'Banki', '225001', 'Barabanki', 'Near the railway crossing'],
  ['Vijay Pal', 'Maholia, Biswan', '261201', 'Sitapur'],
  ['छोटेलाल निषाद', 'Sidhauli', '261303', 'Sitapur', 'आटा चक्की के बगल में'],
];

/** Gives their ids. */
export function addFarmers(shop: Shop): Promise<string[]> {
  return shop.transaction(async (tx) => {
    const ids = [];
    for (const [index, [name, line, pin, district, landmark]] of farmers.entries()) {
      const phone = `+91${9_000_000_301 + index}`;
      const { id } = await upsertUser(tx, phone, shop.now(), { name });
      const place = { line, pin, district, landmark, state: 'Uttar Pradesh' } as const;
      await saveAddress(tx, id, { ...place, name, phone, isDefault: true });
      ids.push(id);
    }
    return ids;
  });
}
