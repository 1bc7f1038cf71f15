import { createReadStream } from 'node:fs';
import { ShopDetailsInput } from '@halbeej/core/shop/api';
import { loadPinDirectory } from '@halbeej/server/places/pinDirectory';
import { saveSettings } from '@halbeej/server/settings/settings';
import type { Shop } from '@halbeej/server/shop';

/** All invented, though each number is well formed. */
const details = ShopDetailsInput.parse({
  legalName: 'HalBeej Krishi Seva Pvt Ltd',
  address: '14 Galla Mandi Road, Sitapur, Uttar Pradesh 261001',
  gstin: '09ZZZCH0000Z1ZH',
  licences: {
    seeds: 'UP/STP/SEED/0412',
    fertilizers: 'UP/STP/FERT/1187',
    pesticides: 'UP/STP/PEST/0736',
  },
  grievanceOfficer: {
    name: 'Meera Srivastava',
    phone: '18000004253',
    email: 'grievance@halbeej.example',
  },
  supportPhone: '18000004252',
  supportHours: { en: 'Every day, 8 am to 8 pm', hi: 'रोज़, सुबह 8 से रात 8 बजे' },
});

export async function addSettings(shop: Shop): Promise<void> {
  await saveSettings(shop.db, { ...details, version: 0 });
  await loadPinDirectory(shop, createReadStream(new URL('pins.csv', import.meta.url)));
}
