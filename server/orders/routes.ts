import { orderRoutes } from '@halbeej/core/orders/api';
import { boardRoutes } from '@halbeej/core/orders/board';
import { phoneOrderRoutes } from '@halbeej/core/orders/phoneOrder';
import { assignTo } from '../delivery/couriers';
import { serve, type Subject } from '../http/endpoint';
import { countBoard, listBoard, readStaffOrder } from './board';
import { cancelOwnOrder } from './cancel';
import { checkOut } from './checkout';
import { changeEach, saveLots, staffMove } from './fulfilment';
import { changeOrder } from './move';
import { findCaller, placeByPhone, quoteByPhone } from './phoneOrder';
import { listOrders, readOrder } from './read';

export const ordersSubject: Subject = {
  endpoints: [
    serve(orderRoutes.place, async ({ shop, user, headers, body }) => {
      const key = headers['idempotency-key'];
      const id = await checkOut(shop, { userId: user.id, key, order: body });
      return readOrder(shop.db, user.id, id);
    }),
    serve(orderRoutes.list, ({ shop, user, query }) => listOrders(shop.db, user.id, query)),
    serve(orderRoutes.read, ({ shop, user, params }) => readOrder(shop.db, user.id, params.id)),
    serve(orderRoutes.cancel, async ({ shop, user, params }) => {
      await changeOrder(shop, user.id, params.id, cancelOwnOrder);
      return readOrder(shop.db, user.id, params.id);
    }),

    serve(boardRoutes.list, ({ shop, query }) => listBoard(shop.db, query, shop.now())),
    serve(boardRoutes.counts, ({ shop }) => countBoard(shop.db, shop.now())),
    serve(boardRoutes.read, ({ shop, params }) => readStaffOrder(shop.db, params.id, shop.now())),
    serve(boardRoutes.move, async ({ shop, user, params, body }) => {
      await changeOrder(shop, user.id, params.id, staffMove(body));
      return readStaffOrder(shop.db, params.id, shop.now());
    }),
    serve(boardRoutes.saveLots, async ({ shop, user, params, body }) => {
      await changeOrder(shop, user.id, params.id, saveLots(body));
      return readStaffOrder(shop.db, params.id, shop.now());
    }),
    serve(boardRoutes.moveMany, ({ shop, user, body }) =>
      changeEach(shop, user.id, body.ids, staffMove(body)),
    ),
    serve(boardRoutes.assign, ({ shop, user, body }) =>
      changeEach(shop, user.id, body.ids, assignTo(body.courierId)),
    ),

    serve(phoneOrderRoutes.caller, ({ shop, query }) => findCaller(shop.db, query.phone)),
    serve(phoneOrderRoutes.quote, ({ shop, body }) =>
      quoteByPhone(shop.db, body.items, shop.now()),
    ),
    serve(phoneOrderRoutes.place, async ({ shop, user, headers, body }) => {
      const id = await placeByPhone(shop, user.id, headers['idempotency-key'], body);
      return readStaffOrder(shop.db, id, shop.now());
    }),
  ],
};
