import type { Page, PageQuery } from '@halbeej/core/api/paging';
import type { RechargeView, StaffRecharge } from '@halbeej/core/uic/api';
import { MINUTE } from '@halbeej/core/values/time';
import { and, desc, eq, getTableColumns, isNotNull, lte, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import { users } from '../accounts/tables';
import { refunds } from '../payments/tables';
import type { Db } from '../platform/database';
import { before, toPage } from '../platform/paging';
import { found } from '../platform/refusal';
import { recharges, uics } from './tables';

type RechargeReply = z.input<typeof StaffRecharge>;

const STUCK_IF_UNCREDITED_FOR = 15 * MINUTE;

const awaitsCredit = isNotNull(recharges.nextCheckAt);

/** A recharge is refunded in full or not at all, so it joins at most one refund. */
function newest(db: Db, filter: SQL | undefined, limit: number): Promise<RechargeReply[]> {
  return db
    .select({
      ...getTableColumns(recharges),
      last4: uics.last4,
      refund: refunds,
      buyer: { name: users.name, phone: users.phone },
    })
    .from(recharges)
    .leftJoin(uics, eq(uics.id, recharges.uicId))
    .leftJoin(refunds, eq(refunds.subjectId, recharges.id))
    .leftJoin(users, eq(users.id, recharges.userId))
    .where(filter)
    .orderBy(desc(recharges.id))
    .limit(limit);
}

export async function readRecharge(db: Db, id: string): Promise<RechargeReply> {
  return found(await newest(db, eq(recharges.id, id), 1));
}

export async function listRecharges(
  db: Db,
  which: RechargeView | { userId: string },
  { cursor, limit }: PageQuery,
): Promise<Page<RechargeReply>> {
  const filter = and(
    typeof which === 'object' ? eq(recharges.userId, which.userId) : undefined,
    which === 'waiting' ? awaitsCredit : undefined,
    before(recharges.id, cursor),
  );
  return toPage(await newest(db, filter, limit + 1), limit);
}

export async function countStuckRecharges(db: Db, now: Date): Promise<number> {
  const paidBy = new Date(+now - STUCK_IF_UNCREDITED_FOR);
  return db.$count(recharges, and(awaitsCredit, lte(recharges.paidAt, paidBy)));
}

/** While this holds the account cannot be deleted. Ask with the buyer locked. */
export async function hasPendingRecharge(db: Db, userId: string): Promise<boolean> {
  const pending = and(eq(recharges.userId, userId), eq(recharges.status, 'pending'));
  return (await db.$count(recharges, pending)) > 0;
}
