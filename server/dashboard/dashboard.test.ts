import { DAY, istDate, MINUTE, nextIstMidnight } from '@halbeej/core/values/time';
import { expect, test } from 'vitest';
import { advanceOrder, placeOrder, placePaidOrder, startPaying } from '../../test/support/orders';
import { payingShop } from '../../test/support/payingShop';
import { newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';
import { saveShopDetails } from '../../test/support/shopDetails';
import { foldSalesJob } from './sales';

// One shop's first days, in order.
const server = await payingShop();
const staff = await newPerson(server, 'staff');
const buyer = await newPerson(server);
const dashboard = () => staff.get('/staff/dashboard');
const aSeed = () => newProduct(server, { pricePaise: 60_000, hsn: '1001', gstRatePct: 0 });

test('an empty shop has no sales, nothing waiting, and every first step to take', async () => {
  const { days, months, attention, stepsDone } = await dashboard();
  expect([days.length, months.length]).toEqual([30, 12]);
  expect(days.at(-1)).toEqual({ from: istDate(server.shop.now()), orders: 0, salesPaise: 0 });
  expect(new Set(Object.values(attention))).toEqual(new Set([0]));
  expect(new Set(Object.values(stepsDone))).toEqual(new Set([false]));
});

test('sales count what was placed, and not what is unpaid or cancelled', async () => {
  const seed = await aSeed();
  const cash = await placeOrder(buyer, [seed]);
  const paid = await placePaidOrder(buyer, server.payments, [{ ...seed, qty: 2 }]);
  await buyer.post(`/orders/${(await placeOrder(buyer, [seed])).id}/cancel`);
  await startPaying(await newPerson(server), [seed]);
  await advanceOrder(buyer, staff, cash, 'delivered');

  const { days, months, latestOrders } = await dashboard();
  const sold = { orders: 2, salesPaise: 180_000 };
  expect([days.at(-1), months.at(-1)]).toMatchObject([sold, sold]);
  expect(latestOrders).toMatchObject([{ id: paid.id }, { id: cash.id, buyerName: 'Ramesh Yadav' }]);
});

test('it counts what needs attention', async () => {
  await newProduct(server, { name: { en: 'Urea' }, stock: 2 });
  const paid = await placePaidOrder(buyer, server.payments, [await aSeed()]);
  await buyer.post(`/orders/${paid.id}/cancel`);
  expect((await dashboard()).attention).toMatchObject({
    new_orders: 1,
    waiting_invoices: 1,
    low_stock: 1,
    missing_hindi: 1,
    no_gst: 1,
    overdue_orders: 0,
    stuck_refunds: 0,
  });
  server.clock.advance(20 * DAY);
  expect((await dashboard()).attention).toMatchObject({ overdue_orders: 1, stuck_refunds: 1 });
});

test('the day turns at midnight in India, and a cancellation comes off the day of the sale', async () => {
  const seed = await aSeed();
  const now = server.shop.now();
  server.clock.advance(+nextIstMidnight(now) - +now + 3 * DAY - MINUTE);
  const late = await placeOrder(buyer, [seed]);
  server.clock.advance(2 * MINUTE);
  await placeOrder(buyer, [seed]);
  expect((await dashboard()).days.slice(-2)).toMatchObject([{ orders: 1 }, { orders: 1 }]);
  await buyer.post(`/orders/${late.id}/cancel`);
  const before = await dashboard();
  expect(before.days.slice(-2)).toMatchObject([{ orders: 0, salesPaise: 0 }, { orders: 1 }]);

  await foldSalesJob.run(server.shop);
  expect(await dashboard()).toEqual(before);
  expect(await server.sql('select day from sales_tally group by day having count(*) > 1')).toEqual(
    [],
  );
});

test('a courier is listed for as long as they hold cash', async () => {
  const courier = await newPerson(server, 'courier', 'Raju');
  const order = await placeOrder(buyer, [await aSeed()]);
  await staff.post('/staff/orders/courier', { ids: [order.id], courierId: courier.id });
  await advanceOrder(buyer, staff, order, 'delivered');
  expect((await dashboard()).cash).toMatchObject([{ name: 'Raju', cashInHandPaise: 60_000 }]);
  await staff.post(`/staff/couriers/${courier.id}/cash`, { amountPaise: 60_000 });
  expect((await dashboard()).cash).toEqual([]);
});

test('the first steps are ticked off as they are taken', async () => {
  await saveShopDetails(staff);
  await staff.post('/staff/zones', { name: 'Sitapur', prefixes: ['261'], days: 2 });
  expect(new Set(Object.values((await dashboard()).stepsDone))).toEqual(new Set([true]));
});
