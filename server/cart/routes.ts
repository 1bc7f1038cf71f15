import { cartRoutes } from '@halbeej/core/cart/api';
import { serve, type Subject } from '../http/endpoint';
import { replaceCart, showCart } from './savedCart';

export const cartSubject: Subject = {
  endpoints: [
    serve(cartRoutes.read, ({ shop, user }) => showCart(shop.db, user.id, shop.now())),
    serve(cartRoutes.replace, ({ shop, user, body }) =>
      replaceCart(shop.db, user.id, body, shop.now()),
    ),
  ],
};
