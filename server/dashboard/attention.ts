import {
  type AttentionKind,
  attentionKinds,
  MAX_ATTENTION_COUNT,
} from '@halbeej/core/dashboard/api';
import { istDate } from '@halbeej/core/values/time';
import { type SQL, sql } from 'drizzle-orm';
import { productFlags } from '../catalogue/staffList';
import { products } from '../catalogue/tables';
import { waitingInvoices } from '../invoices/tables';
import { countBoard } from '../orders/board';
import { orders } from '../orders/tables';
import { countStuckRefunds } from '../payments/owedRefunds';
import type { Db } from '../platform/database';
import { inRentalQueue } from '../rentals/reading';
import { rentals } from '../rentals/tables';
import { isPastDeadline } from '../tickets/reading';
import { isWaiting, tickets } from '../tickets/tables';
import { countStuckRecharges } from '../uic/reading';

type Counter = (db: Db, now: Date) => Promise<number>;

/** Counts up to the limit. The condition needs an index, or its table would be read whole. */
function countRows(db: Db, fromWhere: SQL): Promise<number> {
  return db.$count(sql`(select from ${fromWhere} limit ${MAX_ATTENTION_COUNT}) as few`);
}

const counters: Record<AttentionKind, Counter> = {
  overdue_orders: async (db, now) => (await countBoard(db, now)).overdue,
  late_tickets: (db, now) => countRows(db, sql`${tickets} where ${isPastDeadline(now)}`),
  stuck_refunds: countStuckRefunds,
  stuck_recharges: countStuckRecharges,
  new_orders: (db) => countRows(db, sql`${orders} where ${orders.status} = 'placed'`),
  flagged_rentals: (db) => countRows(db, sql`${rentals} where ${inRentalQueue.flagged}`),
  rental_requests: (db) => countRows(db, sql`${rentals} where ${inRentalQueue.requested}`),
  waiting_tickets: (db) => countRows(db, sql`${tickets} where ${isWaiting}`),
  overdue_machines: (db, now) =>
    countRows(
      db,
      sql`${rentals} where ${inRentalQueue.in_use} and ${rentals.endDate} < ${istDate(now)}`,
    ),
  owed_deposits: (db) => countRows(db, sql`${rentals} where ${inRentalQueue.deposit_owed}`),
  waiting_invoices: (db) => countRows(db, sql`${waitingInvoices}`),
  low_stock: (db) => countRows(db, sql`${products} where ${productFlags.low_stock}`),
  no_gst: (db) => countRows(db, sql`${products} where ${productFlags.no_gst}`),
  missing_hindi: (db) => countRows(db, sql`${products} where ${productFlags.missing_hindi}`),
};

/** One after another, so that a dashboard never takes all of the pool's connections from buyers. */
export async function countAttention(db: Db, now: Date): Promise<Record<AttentionKind, number>> {
  const counts = {} as Record<AttentionKind, number>;
  for (const kind of attentionKinds) {
    counts[kind] = Math.min(await counters[kind](db, now), MAX_ATTENTION_COUNT);
  }
  return counts;
}
