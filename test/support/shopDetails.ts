import type { ShopDetails } from '@halbeej/core/shop/api';
import type { Person } from './people';

/** A made-up seller in Uttar Pradesh. */
export const aShop = {
  legalName: 'Sitapur Krishi Kendra',
  address: '14 Mandi Road, Sitapur 261001',
  gstin: '09AAACH1234A1ZB',
  licences: { seeds: 'UP/S/221', fertilizers: 'UP/F/87', pesticides: '' },
  grievanceOfficer: { name: 'Meena Verma', phone: '+919811100022', email: 'meena@example.com' },
  supportPhone: '18001230000',
  supportHours: { en: 'Every day, 8 am to 8 pm', hi: 'रोज़, सुबह 8 से रात 8 बजे तक' },
};

export async function saveShopDetails(staff: Person, changes: Partial<ShopDetails> = {}) {
  const { version } = await staff.get('/shop');
  return staff.put('/staff/shop', { ...aShop, ...changes, version });
}
