import { cartRoutes } from '@halbeej/core/cart/api';
import { attemptRoutes } from '@halbeej/core/cart/attempts';
import { serve, type Subject } from '../http/endpoint';
import { orderMadeUnder } from './attempts';
import { replaceCart, showCart } from './savedCart';

export const cartSubject: Subject = {
  endpoints: [
    serve(cartRoutes.read, ({ shop, user }) => showCart(shop.db, user.id, shop.now())),
    serve(cartRoutes.replace, ({ shop, user, body }) =>
      replaceCart(shop.db, user.id, body, shop.now()),
    ),
    serve(attemptRoutes.read, async ({ shop, user, params }) => ({
      order: await orderMadeUnder(shop.db, user.id, params.key),
    })),
  ],
};
