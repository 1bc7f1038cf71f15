import * as z from 'zod';
import { Done, Id, Instant } from '../api/fields';
import { pageOf, PageQuery } from '../api/paging';
import { route } from '../api/route';
import { Bilingual } from '../values/language';
import { noticeKinds } from './kinds';

/** Counting stops here, where a badge reads "99+". */
export const MAX_UNREAD_COUNT = 100;

export const InboxItem = z.object({
  id: z.string(),
  about: z.object({ kind: z.enum(noticeKinds), id: z.string() }),
  title: Bilingual,
  body: Bilingual,
  isRead: z.boolean(),
  createdAt: Instant,
});
export type InboxItem = z.output<typeof InboxItem>;

/** Each field narrows what is marked. `upToId` spares what arrived after the inbox was drawn. */
const Seen = z.object({ upToId: Id.optional(), aboutId: Id.optional() });
export type Seen = z.output<typeof Seen>;

const Device = z.object({ token: z.string().regex(/^[\x21-\x7e]{1,2000}$/) });

export const notificationRoutes = {
  inbox: route({
    method: 'GET',
    path: '/notifications',
    access: 'user',
    summary: 'My inbox, newest first',
    query: PageQuery,
    reply: pageOf(InboxItem),
  }),
  unread: route({
    method: 'GET',
    path: '/notifications/unread',
    access: 'user',
    summary: `How many notifications I have not read, counted up to ${MAX_UNREAD_COUNT}`,
    reply: z.object({ count: z.number() }),
  }),
  markRead: route({
    method: 'POST',
    path: '/notifications/read',
    access: 'user',
    summary: 'Mark my notifications as read: all, those up to one, or those about one record',
    body: Seen,
    reply: Done,
  }),
  registerDevice: route({
    method: 'PUT',
    path: '/me/device',
    access: 'user',
    summary: 'Push my notifications to this phone for as long as this session lasts',
    body: Device,
    reply: Done,
  }),
  forgetDevice: route({
    method: 'POST',
    path: '/devices/forget',
    access: 'public',
    summary: 'Stop pushing to this phone, which may have signed out while it had no signal',
    body: Device,
    reply: Done,
  }),
};
