import { catalogueRoutes, staffProductRoutes } from '@halbeej/core/catalogue/api';
import { serve, type Subject } from '../http/endpoint';
import { claimKey } from '../idempotency/keys';
import { readProduct } from './detail';
import { createProduct, editProducts } from './editing';
import { listStaffProducts, readStaffProduct } from './staffList';
import { applyStockMovements } from './stockMovements';

export const catalogueSubject: Subject = {
  endpoints: [
    serve(catalogueRoutes.product, ({ shop, params }) =>
      readProduct(shop.db, shop.now(), params.id),
    ),

    serve(staffProductRoutes.list, ({ shop, query }) =>
      listStaffProducts(shop.db, shop.now(), query),
    ),
    serve(staffProductRoutes.read, ({ shop, params }) =>
      readStaffProduct(shop.db, shop.now(), params.id),
    ),
    serve(staffProductRoutes.create, ({ shop, user, body }) =>
      shop.transaction(async (tx) => {
        const at = shop.now();
        return readStaffProduct(tx, at, await createProduct(tx, { id: user.id, at }, body));
      }),
    ),
    serve(staffProductRoutes.edit, ({ shop, user, params: { id }, body }) =>
      shop.transaction(async (tx) => {
        const at = shop.now();
        await editProducts(tx, { id: user.id, at }, [{ ...body, id }]);
        return readStaffProduct(tx, at, id);
      }),
    ),
    serve(staffProductRoutes.moveStock, ({ shop, user, params: { id }, headers, body }) =>
      shop.transaction(async (tx) => {
        const at = shop.now();
        const movement = { ...body, productId: id };
        const { isRepeat } = await claimKey(tx, {
          userId: user.id,
          key: headers['idempotency-key'],
          request: ['stock', movement],
          now: at,
        });
        if (!isRepeat) await applyStockMovements(tx, { id: user.id, at }, [movement]);
        return readStaffProduct(tx, at, id);
      }),
    ),
  ],
};
