import { teamRoutes } from '@halbeej/core/team/api';
import { serve, type Subject } from '../http/endpoint';
import { listTeam, setRole } from './roles';

export const teamSubject: Subject = {
  endpoints: [
    serve(teamRoutes.list, async ({ shop }) => ({
      items: await listTeam(shop.db),
      nextCursor: null,
    })),
    serve(teamRoutes.setRole, ({ shop, user, body }) =>
      shop.transaction((tx) => setRole(tx, { id: user.id, at: shop.now() }, body)),
    ),
  ],
};
