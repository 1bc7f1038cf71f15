import { deliveryRoutes } from '@halbeej/core/delivery/api';
import { type Caller, serve, type Subject } from '../http/endpoint';
import { changeOrder, type OrderChange } from '../orders/move';
import { recheckJobs } from '../platform/rechecks';
import { Refusal } from '../platform/refusal';
import type { Shop } from '../shop';
import { reissueCode, TEXT_DELIVERY_CODE, textCode } from './code';
import { listCouriers, readRound, receiveCash } from './couriers';
import { bringBack, deliver, setOut } from './handover';
import { unsentCodes } from './tables';

/** Staff may handle any parcel, and a courier only their own. */
async function changeParcel(
  { shop, user, params }: { shop: Shop; user: Caller; params: { id: string } },
  change: OrderChange,
): Promise<Record<string, never>> {
  await changeOrder(shop, user.id, params.id, (tx, order, author) => {
    if (user.role !== 'staff' && order.courierId !== user.id) throw new Refusal('not_found');
    return change(tx, order, author);
  });
  return {};
}

export const deliverySubject: Subject = {
  endpoints: [
    serve(deliveryRoutes.round, ({ shop, user }) => readRound(shop.db, user.id, shop.now())),
    serve(deliveryRoutes.setOut, (call) => changeParcel(call, setOut)),
    serve(deliveryRoutes.deliver, (call) => changeParcel(call, deliver(call.body.otp))),
    serve(deliveryRoutes.fail, (call) => changeParcel(call, bringBack(call.body.reason))),
    serve(deliveryRoutes.reissueCode, (call) => changeParcel(call, reissueCode)),
    serve(deliveryRoutes.couriers, async ({ shop }) => ({
      items: await listCouriers(shop.db),
      nextCursor: null,
    })),
    serve(deliveryRoutes.receiveCash, async ({ shop, user, params, body }) => {
      const author = { id: user.id, at: shop.now() };
      await shop.transaction((tx) => receiveCash(tx, author, params.id, body.amountPaise));
      return {};
    }),
  ],
  jobs: recheckJobs(TEXT_DELIVERY_CODE, unsentCodes, textCode),
};
