import { notificationRoutes } from '@halbeej/core/notifications/api';
import { serve, type Subject } from '../http/endpoint';
import { forgetDevice, registerDevice } from './devices';
import { countUnread, listInbox, markRead } from './inbox';
import { SEND_PUSH, sendPush } from './push';

export const notificationsSubject: Subject = {
  endpoints: [
    serve(notificationRoutes.inbox, ({ shop, user, query }) => listInbox(shop.db, user.id, query)),
    serve(notificationRoutes.unread, async ({ shop, user }) => ({
      count: await countUnread(shop.db, user.id),
    })),
    serve(notificationRoutes.markRead, async ({ shop, user, body }) => {
      await markRead(shop.db, user.id, body);
      return {};
    }),
    serve(notificationRoutes.registerDevice, async ({ shop, user, body }) => {
      await shop.transaction((tx) => registerDevice(tx, user, body.token));
      return {};
    }),
    serve(notificationRoutes.forgetDevice, async ({ shop, body }) => {
      await forgetDevice(shop.db, body.token);
      return {};
    }),
  ],
  jobs: [{ name: SEND_PUSH, run: sendPush }],
};
