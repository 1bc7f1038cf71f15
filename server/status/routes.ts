import { statusRoutes } from '@halbeej/core/status/api';
import { serve, type Subject } from '../http/endpoint';

export const statusSubject: Subject = {
  endpoints: [
    serve(statusRoutes.health, async ({ shop }) => {
      await shop.pool.query('select 1');
      return { status: 'ok' as const };
    }),
    serve(statusRoutes.openApi, async ({ request }) => request.server.swagger()),
  ],
};
