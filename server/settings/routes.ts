import { type ShopProfile, shopRoutes } from '@halbeej/core/shop/api';
import { serve, type Subject } from '../http/endpoint';
import { retryWaitingInvoices } from '../invoices/waiting';
import type { Shop } from '../shop';
import { readSettings, saveSettings, type Settings } from './settings';

function profileOf({ services }: Shop, settings: Settings): ShopProfile {
  const { payments, uic, push } = services;
  return { ...settings, features: { onlinePayment: !!payments, uic: !!uic, push: !!push } };
}

export const settingsSubject: Subject = {
  endpoints: [
    serve(shopRoutes.profile, async ({ shop }) => profileOf(shop, await readSettings(shop.db))),
    serve(shopRoutes.edit, ({ shop, body }) =>
      shop.transaction(async (tx) => {
        const saved = await saveSettings(tx, body);
        await retryWaitingInvoices(tx);
        return profileOf(shop, saved);
      }),
    ),
  ],
};
