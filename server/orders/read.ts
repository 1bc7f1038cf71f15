import type { Page, PageQuery } from '@halbeej/core/api/paging';
import type { Order } from '@halbeej/core/orders/api';
import { onTheRoad } from '@halbeej/core/orders/status';
import { and, desc, eq, getTableColumns, lt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { MAX as LAST_ID } from 'uuid';
import type * as z from 'zod';
import { users } from '../accounts/tables';
import { refunds } from '../payments/tables';
import { type Db, prepared } from '../platform/database';
import { jsonRows } from '../platform/json';
import { toPage } from '../platform/paging';
import { found } from '../platform/refusal';
import { orderEvents, orderLines, type OrderRow, orders } from './tables';

export type OrderReply = z.input<typeof Order>;

export function contactOf(userId: SQLWrapper): SQL<Order['courier']> {
  const contact = sql`json_build_object('name', ${users.name}, 'phone', ${users.phone})`;
  return sql`(select ${contact} from ${users} where ${eq(users.id, userId)})`;
}

const eventFields = { status: orderEvents.status, at: orderEvents.at, reason: orderEvents.reason };
const eventsOfOrder = sql`${orderEvents} where ${eq(orderEvents.orderId, orders.id)}
  order by ${orderEvents.position}`;

export const eventsWithAuthors = jsonRows(
  {
    ...eventFields,
    by: sql<string | null>`(select coalesce(nullif(${users.name}, ''), ${users.phone})
      from ${users} where ${eq(users.id, orderEvents.authorId)})`,
  },
  eventsOfOrder,
);

/** An order with its lines, events and refunds, in one round trip. */
export const wholeOrder = {
  ...getTableColumns(orders),
  courier: contactOf(orders.courierId),
  items: jsonRows(
    {
      productId: orderLines.productId,
      name: orderLines.name,
      packSize: orderLines.packSize,
      image: orderLines.image,
      qty: orderLines.qty,
      pricePaise: orderLines.pricePaise,
      salePricePaise: orderLines.salePricePaise,
      lotNumber: orderLines.lotNumber,
    },
    sql`${orderLines} where ${eq(orderLines.orderId, orders.id)} order by ${orderLines.productId}`,
  ),
  events: jsonRows(eventFields, eventsOfOrder),
  refunds: jsonRows(
    {
      id: refunds.id,
      amountPaise: refunds.amountPaise,
      status: refunds.status,
      reason: refunds.reason,
      reference: refunds.reference,
      createdAt: refunds.createdAt,
    },
    sql`${refunds} where ${eq(refunds.subjectId, orders.id)} order by ${refunds.id}`,
  ),
};

type WholeOrder = OrderRow & Pick<OrderReply, 'courier' | 'items' | 'events' | 'refunds'>;

function paymentState({ paymentMethod, status, refunds }: WholeOrder): Order['paymentState'] {
  if (status === 'pending_payment') return 'checking';
  if (status === 'payment_failed') return refunds.length > 0 ? 'paid_late' : 'not_charged';
  if (paymentMethod === 'online' || status === 'delivered') return 'paid';
  return status === 'cancelled' ? 'not_charged' : 'due_on_delivery';
}

export function toReply(order: WholeOrder): OrderReply {
  return {
    ...order,
    paymentState: paymentState(order),
    courier: onTheRoad.includes(order.status) ? order.courier : null,
  };
}

const isMine = eq(orders.userId, sql.placeholder('userId'));

const oneOfMine = prepared((db) =>
  db
    .select(wholeOrder)
    .from(orders)
    .where(and(isMine, eq(orders.id, sql.placeholder('id'))))
    .prepare('my_order'),
);

const pageOfMine = prepared((db) =>
  db
    .select(wholeOrder)
    .from(orders)
    .where(and(isMine, lt(orders.id, sql.placeholder('cursor'))))
    .orderBy(desc(orders.id))
    .limit(sql.placeholder('rows'))
    .prepare('my_orders'),
);

export async function readOrder(db: Db, userId: string, id: string): Promise<OrderReply> {
  return toReply(found(await oneOfMine(db).execute({ userId, id })));
}

export async function listOrders(
  db: Db,
  userId: string,
  { cursor = LAST_ID, limit }: PageQuery,
): Promise<Page<OrderReply>> {
  const rows = await pageOfMine(db).execute({ userId, cursor, rows: limit + 1 });
  return toPage(rows.map(toReply), limit);
}
