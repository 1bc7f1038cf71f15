import * as z from 'zod';
import { bilingualInput, ById, Done, Id } from '../api/fields';
import { pageOf } from '../api/paging';
import { route } from '../api/route';
import { Bilingual } from '../values/language';

/** Every phone keeps the whole FAQ, so it comes in one reply. */
export const MAX_FAQ_ENTRIES = 100;

export const FaqInput = z.object({
  topic: bilingualInput(60),
  question: bilingualInput(200),
  answer: bilingualInput(1000),
});
export type FaqInput = z.output<typeof FaqInput>;

const FaqEntry = z.object({
  id: z.string(),
  topic: Bilingual,
  question: Bilingual,
  answer: Bilingual,
  order: z.int(),
  version: z.int(),
});
export type FaqEntry = z.output<typeof FaqEntry>;

const EveryId = z.array(Id).max(MAX_FAQ_ENTRIES);
const FaqOrder = z.object({ openedIds: EveryId, ids: EveryId });
export type FaqOrder = z.output<typeof FaqOrder>;

export const faqRoutes = {
  list: route({
    method: 'GET',
    path: '/faq',
    access: 'public',
    summary: 'The whole FAQ, in order',
    reply: pageOf(FaqEntry),
  }),
  add: route({
    method: 'POST',
    path: '/staff/faq',
    access: 'staff',
    summary: 'Add an entry at the end of the FAQ',
    body: FaqInput,
    reply: FaqEntry,
  }),
  edit: route({
    method: 'PUT',
    path: '/staff/faq/:id',
    access: 'staff',
    summary: 'Change an entry, naming the version that was opened',
    params: ById,
    body: FaqInput.extend({ version: z.int() }),
    reply: FaqEntry,
  }),
  remove: route({
    method: 'DELETE',
    path: '/staff/faq/:id',
    access: 'staff',
    summary: 'Remove an entry',
    params: ById,
    reply: Done,
  }),
  reorder: route({
    method: 'POST',
    path: '/staff/faq/order',
    access: 'staff',
    summary: 'Put every entry in a new order, naming the order that was opened',
    body: FaqOrder,
    reply: Done,
  }),
};
