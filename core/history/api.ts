import * as z from 'zod';
import { Id, Instant } from '../api/fields';
import { pageOf, PageQuery } from '../api/paging';
import { route } from '../api/route';
import { Bilingual } from '../values/language';
import { changeKinds } from './kinds';

/** `price` covers the MRP too, and a rental listing's rate and deposit. */
export const historyTopics = ['price', 'stock', 'order', 'role'] as const;
export type HistoryTopic = (typeof historyTopics)[number];

export const HistoryEntry = z.object({
  id: z.string(),
  kind: z.enum([...changeKinds, 'order']),
  subjectId: z.string(),
  /** The product's or listing's name, the order's number, or the account's name. Null once that is deleted. */
  subject: Bilingual.nullable(),
  packSize: z.string().nullish(),
  /** Paise, units, a role or a status, as the kind implies. An order's move has only `after`. */
  before: z.string().nullish(),
  after: z.string(),
  reason: z.string().nullable(),
  note: z.string().nullish(),
  /** Null for the server's own doing and for deleted accounts. */
  by: z.string().nullable(),
  at: Instant,
});
export type HistoryEntry = z.output<typeof HistoryEntry>;

const HistoryQuery = PageQuery.extend({
  kind: z.enum(historyTopics).optional(),
  productId: Id.optional(),
});
export type HistoryQuery = z.output<typeof HistoryQuery>;

export const historyRoutes = {
  list: route({
    method: 'GET',
    path: '/staff/history',
    access: 'staff',
    summary: 'Who changed prices, stock, roles and order statuses, newest first',
    query: HistoryQuery,
    reply: pageOf(HistoryEntry),
  }),
};
