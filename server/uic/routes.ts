import { uicRoutes } from '@halbeej/core/uic/api';
import { serve, type Subject } from '../http/endpoint';
import { recheckJobs } from '../platform/rechecks';
import { saveCard, showCard } from './cards';
import { listRecharges, readRecharge } from './reading';
import { CREDIT_RECHARGE, creditRecharge, startRecharge } from './recharging';
import { recharges } from './tables';

export const uicSubject: Subject = {
  endpoints: [
    serve(uicRoutes.read, ({ shop, user }) => showCard(shop, user.id)),
    serve(uicRoutes.save, ({ shop, user, body }) => saveCard(shop, user.id, body.number)),
    serve(uicRoutes.recharge, async ({ shop, user, headers, body }) => {
      const request = { userId: user.id, key: headers['idempotency-key'], recharge: body };
      return readRecharge(shop.db, await startRecharge(shop, request));
    }),
    serve(uicRoutes.history, ({ shop, user, query }) =>
      listRecharges(shop.db, { userId: user.id }, query),
    ),
    serve(uicRoutes.staffList, ({ shop, query }) => listRecharges(shop.db, query.show, query)),
    serve(uicRoutes.retry, async ({ shop, params }) => {
      await creditRecharge(shop, params.id);
      return readRecharge(shop.db, params.id);
    }),
  ],
  jobs: recheckJobs(CREDIT_RECHARGE, recharges, creditRecharge),
};
