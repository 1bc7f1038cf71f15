import { notificationRoutes } from '@halbeej/core/notifications/api';
import { api, read, readPages, write } from '../api';

const count = [{ type: 'Notifications', id: 'count' }] as const;

const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    inbox: readPages(build, notificationRoutes.inbox, {
      providesTags: ['Notifications'],
      extraOptions: { keep: 'personal' },
    }),
    unread: read(build, notificationRoutes.unread, { providesTags: count }),
    // The list is left as it is, so that what was new stays marked for the rest of the visit.
    markRead: write(build, notificationRoutes.markRead, { invalidatesTags: count }),
    registerDevice: write(build, notificationRoutes.registerDevice),
    forgetDevice: write(build, notificationRoutes.forgetDevice),
  }),
});

export const selectUnread = notificationsApi.endpoints.unread.select();

export const {
  useInboxInfiniteQuery,
  useUnreadQuery,
  useMarkReadMutation,
  useRegisterDeviceMutation,
  useForgetDeviceMutation,
} = notificationsApi;
