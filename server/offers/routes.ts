import { offerRoutes, staffOfferRoutes } from '@halbeej/core/offers/api';
import { serve, type Subject } from '../http/endpoint';
import { createOffer, editOffer, endOffer } from './editing';
import { offerPreviewEndpoint } from './preview';
import { withProductIds } from './productIds';
import {
  listDeals,
  listLiveOffers,
  listOfferProducts,
  listStaffOffers,
  readOffer,
  readStaffOffer,
} from './reading';
import { dropPastPrices } from './reprice';

export const offersSubject: Subject = {
  endpoints: [
    serve(offerRoutes.list, async ({ shop, query }) => {
      const { items, nextCursor } = await listLiveOffers(shop.db, shop.now(), query);
      return { items: await withProductIds(shop.db, items), nextCursor };
    }),
    serve(offerRoutes.read, ({ shop, params }) => readOffer(shop.db, shop.now(), params.id)),
    serve(offerRoutes.products, ({ shop, params, query }) =>
      listOfferProducts(shop.db, shop.now(), params.id, query),
    ),
    serve(offerRoutes.deals, ({ shop, query }) => listDeals(shop.db, shop.now(), query)),

    serve(staffOfferRoutes.list, ({ shop, query }) => listStaffOffers(shop.db, shop.now(), query)),
    serve(staffOfferRoutes.read, ({ shop, params }) => readStaffOffer(shop.db, params.id)),
    serve(staffOfferRoutes.create, ({ shop, body }) =>
      shop.transaction(async (tx) => readStaffOffer(tx, await createOffer(tx, shop.now(), body))),
    ),
    serve(staffOfferRoutes.edit, ({ shop, params, body }) =>
      shop.transaction(async (tx) => {
        await editOffer(tx, shop.now(), params.id, body);
        return readStaffOffer(tx, params.id);
      }),
    ),
    serve(staffOfferRoutes.end, ({ shop, params }) =>
      shop.transaction(async (tx) => {
        await endOffer(tx, shop.now(), params.id);
        return readStaffOffer(tx, params.id);
      }),
    ),
    offerPreviewEndpoint,
  ],
  jobs: [{ name: 'drop_past_prices', schedule: '0 21 * * *', run: dropPastPrices }],
};
