import { AddressSnapshot } from '@halbeej/core/addresses/api';
import type { PricedCart } from '@halbeej/core/cart/api';
import type { PaymentMethod } from '@halbeej/core/orders/api';
import { sql } from 'drizzle-orm';
import { products } from '../catalogue/tables';
import type { Author } from '../history/record';
import { notify } from '../notifications/notify';
import { openPayment } from '../payments/open';
import { estimateDelivery } from '../places/estimate';
import { newId } from '../platform/columns';
import { only, prepared, type Tx, unseen } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { changeStock } from '../stock/units';
import { orderNotice } from './notices';
import { orderEvents, orderLines, orders } from './tables';

const given = sql.placeholder;

// The order, its lines and its first event go in one round trip.
const insertOrder = prepared((db) => {
  const lines = db.$with('lines', {}).as(sql`
    insert into ${orderLines} (order_id, product_id, name, pack_size, image, qty, price_paise,
      sale_price_paise, hsn, gst_rate_pct)
    select ${given('id')}, line."productId", line.name, line."packSize", line.image, line.qty,
      line."pricePaise", line."salePricePaise", ${products.hsn}, ${products.gstRatePct}
    from jsonb_to_recordset(${given('lines')}) as line ("productId" uuid, name jsonb,
      "packSize" text, image text, qty int, "pricePaise" bigint, "salePricePaise" bigint)
    join ${products} on ${products.id} = line."productId"
      and ${products.id} = any(${unseen('productIds', 'uuid[]')})
    order by ${products.id}`);
  const event = db.$with('event').as(
    db.insert(orderEvents).values({
      id: given('eventId'),
      orderId: given('id'),
      status: given('status'),
      authorId: given('authorId'),
      at: given('now'),
    }),
  );
  return db
    .with(lines, event)
    .insert(orders)
    .values({
      id: given('id'),
      userId: given('userId'),
      status: given('status'),
      paymentMethod: given('paymentMethod'),
      paymentId: given('paymentId'),
      subtotalPaise: given('subtotalPaise'),
      discountPaise: given('discountPaise'),
      deliveryPaise: given('deliveryPaise'),
      totalPaise: given('totalPaise'),
      couponCode: given('couponCode'),
      addressSnapshot: given('addressSnapshot'),
      etaDate: given('etaDate'),
      byPhone: given('byPhone'),
      createdAt: given('now'),
    })
    .returning({ number: orders.number })
    .prepare('insert_order');
});

interface Sale {
  id: string;
  userId: string;
  quote: PricedCart;
  address: AddressSnapshot;
  paymentMethod: PaymentMethod;
  byPhone: boolean;
}

/**
 * Makes the order for a quote, under the buyer's lock. The stock is taken last, so the caller
 * should commit at once; if it has gone since the quote, this throws `StockRanOut`.
 */
export async function createOrder(
  tx: Tx,
  author: Author,
  { quote, address, ...sale }: Sale,
): Promise<void> {
  const { id, userId, paymentMethod } = sale;
  const { items, totalPaise } = quote;
  const now = author.at;
  const { etaDate } = await estimateDelivery(tx, address.pin, now);
  if (!etaDate) throw new Refusal('address_not_served');

  const paymentId =
    paymentMethod === 'online'
      ? await openPayment(
          tx,
          { userId, purpose: 'order', subjectId: id, amountPaise: totalPaise },
          now,
        )
      : null;
  const { number } = only(
    await insertOrder(tx).execute({
      ...quote,
      ...sale,
      status: paymentId ? 'pending_payment' : 'placed',
      addressSnapshot: AddressSnapshot.parse(address),
      lines: JSON.stringify(items),
      productIds: items.map((item) => item.productId),
      eventId: newId(),
      authorId: author.id,
      paymentId,
      etaDate,
      now,
    }),
  );
  if (!paymentId)
    await notify(tx, userId, orderNotice({ ...sale, number, totalPaise }, 'placed'), now);
  await changeStock(tx, paymentId ? 'hold' : 'sell', items);
}
