import { addressRoutes } from '@halbeej/core/addresses/api';
import { serve, type Subject } from '../http/endpoint';
import { listAddresses, removeAddress, saveAddress } from './addressBook';

export const addressesSubject: Subject = {
  endpoints: [
    serve(addressRoutes.list, async ({ shop, user }) => ({
      items: await listAddresses(shop.db, user.id),
      nextCursor: null,
    })),
    serve(addressRoutes.add, ({ shop, user, body }) =>
      shop.transaction((tx) => saveAddress(tx, user.id, body)),
    ),
    serve(addressRoutes.edit, ({ shop, user, params, body }) =>
      shop.transaction((tx) => saveAddress(tx, user.id, body, params.id)),
    ),
    serve(addressRoutes.remove, async ({ shop, user, params }) => {
      await shop.transaction((tx) => removeAddress(tx, user.id, params.id));
      return {};
    }),
  ],
};
