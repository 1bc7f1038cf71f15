import { homeRoutes } from '@halbeej/core/home/api';
import { serve, type Subject } from '../http/endpoint';
import { toPage } from '../platform/paging';
import { readBuyer } from './buyer';
import { readHome } from './page';
import { recommend } from './recommendations';

export const homeSubject: Subject = {
  endpoints: [
    serve(homeRoutes.home, async ({ shop, user }) => {
      const now = shop.now();
      return readHome(shop.db, now, await readBuyer(shop.db, now, user?.id));
    }),
    serve(homeRoutes.recommendations, async ({ shop, user, query }) => {
      const now = shop.now();
      const items = await recommend(shop.db, now, await readBuyer(shop.db, now, user?.id));
      const seen = items.findIndex(({ id }) => id === query.cursor) + 1;
      return toPage(items.slice(seen), query.limit);
    }),
  ],
};
