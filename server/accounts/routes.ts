import { accountRoutes } from '@halbeej/core/accounts/api';
import { serve, type Subject } from '../http/endpoint';
import { endSession } from './sessions';
import { requestCode, verifyCode } from './signIn';
import { editUser, readFarm, readUser, saveFarm } from './users';

export const accountsSubject: Subject = {
  endpoints: [
    serve(accountRoutes.requestCode, ({ shop, body }) => requestCode(shop, body)),
    serve(accountRoutes.verifyCode, ({ shop, body }) => verifyCode(shop, body)),
    serve(accountRoutes.signOut, async ({ shop, user }) => {
      await endSession(shop.db, user.sessionId);
      return {};
    }),
    serve(accountRoutes.me, ({ shop, user }) => readUser(shop.db, user.id)),
    serve(accountRoutes.editMe, ({ shop, user, body }) => editUser(shop.db, user.id, body)),
    serve(accountRoutes.farm, ({ shop, user }) => readFarm(shop.db, user.id)),
    serve(accountRoutes.saveFarm, ({ shop, user, body }) => saveFarm(shop.db, user.id, body)),
  ],
};
