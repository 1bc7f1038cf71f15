import * as z from 'zod';
import { Instant } from '../api/fields';
import { route } from '../api/route';
import { orderStatuses } from '../orders/status';

/** Most urgent first. A new kind needs a query on the server, and a row and words in the app. */
export const attentionKinds = [
  'overdue_orders',
  'late_tickets',
  'stuck_refunds',
  'stuck_recharges',
  'flagged_rentals',
  'new_orders',
  'rental_requests',
  'overdue_machines',
  'owed_deposits',
  'waiting_tickets',
  'waiting_invoices',
  'low_stock',
  'no_gst',
  'missing_hindi',
] as const;
export type AttentionKind = (typeof attentionKinds)[number];

/** Counting stops here, so that a large backlog cannot slow the dashboard. */
export const MAX_ATTENTION_COUNT = 100;

export const firstSteps = ['details', 'products', 'zones', 'courier'] as const;
export type FirstStep = (typeof firstSteps)[number];

/** The orders of a day or month that were placed and not cancelled, and their value less refunds. */
const Sales = z.object({ from: z.string(), orders: z.number(), salesPaise: z.number() });
export type Sales = z.output<typeof Sales>;

export const Dashboard = z.object({
  /** The last 30 days, ending today. */
  days: z.array(Sales),
  /** The last 12 months, ending with this one. */
  months: z.array(Sales),
  attention: z.record(z.enum(attentionKinds), z.number()),
  stepsDone: z.record(z.enum(firstSteps), z.boolean()),
  cash: z.array(
    z.object({ id: z.string(), name: z.string(), phone: z.string(), cashInHandPaise: z.number() }),
  ),
  /** The newest few of today's orders. */
  latestOrders: z.array(
    z.object({
      id: z.string(),
      number: z.string(),
      status: z.enum(orderStatuses),
      buyerName: z.string(),
      totalPaise: z.number(),
      createdAt: Instant,
    }),
  ),
});
export type Dashboard = z.output<typeof Dashboard>;

export const dashboardRoutes = {
  read: route({
    method: 'GET',
    path: '/staff/dashboard',
    access: 'staff',
    summary: `Sales, and what needs attention (counted up to ${MAX_ATTENTION_COUNT})`,
    reply: Dashboard,
  }),
};
