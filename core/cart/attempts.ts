import * as z from 'zod';
import { Idempotent } from '../api/fields';
import { route } from '../api/route';
import { orderStatuses } from '../orders/status';

export const attemptRoutes = {
  read: route({
    method: 'GET',
    path: '/order-attempts/:key',
    access: 'user',
    summary:
      'The order that was made under my Idempotency-Key, if any, for when its reply was lost',
    params: z.object({ key: Idempotent.shape['idempotency-key'].unwrap() }),
    reply: z.object({
      order: z.object({ id: z.string(), status: z.enum(orderStatuses) }).nullable(),
    }),
  }),
};
