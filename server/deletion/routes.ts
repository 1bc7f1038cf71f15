import { deletionRoutes } from '@halbeej/core/deletion/api';
import { serve, type Subject } from '../http/endpoint';
import { deleteAccount } from './erase';
import { previewDeletion } from './preview';

export const deletionSubject: Subject = {
  endpoints: [
    serve(deletionRoutes.preview, ({ shop, user }) => previewDeletion(shop.db, user.id)),
    serve(deletionRoutes.deleteMe, ({ shop, user }) =>
      shop.transaction((tx) => deleteAccount(tx, user.id, shop.now())),
    ),
  ],
};
