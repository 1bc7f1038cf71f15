import { placeRoutes } from '@halbeej/core/places/api';
import { serve, type Subject } from '../http/endpoint';
import { estimateDelivery } from './estimate';
import { areasOfPin } from './pinDirectory';
import { addZone, editZone, listZones, removeZone } from './zones';

export const placesSubject: Subject = {
  endpoints: [
    serve(placeRoutes.estimate, ({ shop, query }) =>
      estimateDelivery(shop.db, query.pin ?? '', shop.now()),
    ),
    serve(placeRoutes.pin, async ({ shop, params: { pin } }) => ({
      pin,
      areas: await areasOfPin(shop.db, pin),
    })),
    serve(placeRoutes.zones, async ({ shop }) => ({
      items: await listZones(shop.db),
      nextCursor: null,
    })),
    serve(placeRoutes.addZone, ({ shop, body }) => shop.transaction((tx) => addZone(tx, body))),
    serve(placeRoutes.editZone, ({ shop, params, body }) =>
      shop.transaction((tx) => editZone(tx, { ...body, ...params })),
    ),
    serve(placeRoutes.removeZone, async ({ shop, params }) => {
      await removeZone(shop.db, params.id);
      return {};
    }),
  ],
};
