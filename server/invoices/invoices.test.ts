import { seriesOf } from '@halbeej/core/invoices/numbering';
import { totalsOf } from '@halbeej/core/invoices/tax';
import { DAY } from '@halbeej/core/values/time';
import { PaymentsStandIn } from '@halbeej/dev-server/standIns/payments';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { untilBlocked } from '../../test/support/locks';
import { advanceOrder, placeOrder, placePaidOrder } from '../../test/support/orders';
import { newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';
import { aShop, saveShopDetails } from '../../test/support/shopDetails';
import { refundOrder } from '../orders/refund';
import { orders as orderTable } from '../orders/tables';
import { documentsOf, invoiceOrder } from './issue';

const payments = new PaymentsStandIn();
const server = await emptyShop({ payments });
payments.mount(server.app);
const { shop } = server;
const staff = await newPerson(server, 'staff');
const buyer = await newPerson(server);
const spray = await newProduct(server, { pricePaise: 11_800, hsn: '3808', gstRatePct: 18 });
beforeEach(async () => {
  await saveShopDetails(staff);
});

type Known = { id: string };
const documents = ({ id }: Known) => documentsOf(shop.db, id);
const serialOf = async (order: Known) => Number((await documents(order))[0]?.number.slice(-6));
const confirmed = async () =>
  advanceOrder(buyer, staff, await placeOrder(buyer, [spray]), 'confirmed');
const shipped = async (product: Known = spray, address?: object) =>
  advanceOrder(
    buyer,
    staff,
    await placePaidOrder(buyer, payments, [product], { address }),
    'shipped',
  );
const move = ({ id }: Known, status: string) =>
  staff.post(`/staff/orders/${id}/status`, { status, reason: 'buyer_asked' });
const refund = ({ id }: Known, amountPaise: number) =>
  shop.transaction(async (tx) => {
    const [order] = await tx.select().from(orderTable).where(eq(orderTable.id, id));
    await refundOrder(tx, order!, { id: staff.id, at: shop.now() }, { amountPaise });
  });

async function editProduct({ id }: Known, changes: object) {
  await staff.put(`/staff/products/${id}`, {
    ...(await staff.get(`/staff/products/${id}`)),
    ...changes,
  });
  await server.runJobs();
}

test('shipping issues one invoice for the whole total, with the lot that was packed', async () => {
  const order = await confirmed();
  await staff.put(`/staff/orders/${order.id}/lots`, {
    lots: [{ productId: spray.id, lotNumber: 'L-7' }],
  });
  expect(await documents(order)).toEqual([]);
  await advanceOrder(buyer, staff, order, 'out_for_delivery');
  await staff.post(`/courier/parcels/${order.id}/fail`, { reason: 'nobody_home' });
  expect(await documents(order)).toMatchObject([
    {
      totalPaise: order.totalPaise,
      placeOfSupply: 'Uttar Pradesh',
      lines: [
        { hsn: '3808', lotNumber: 'L-7', taxablePaise: 10_000, cgstPaise: 900, sgstPaise: 900 },
        { totalPaise: 4900, taxablePaise: 4152, cgstPaise: 374, sgstPaise: 374 },
      ],
    },
  ]);
});

test('a parcel to another state carries IGST', async () => {
  const [invoice] = await documents(await shipped(spray, { state: 'Bihar' }));
  expect(totalsOf(invoice!.lines)).toMatchObject({ igstPaise: 2547, cgstPaise: 0, sgstPaise: 0 });
});

test('orders shipped at once get consecutive numbers', async () => {
  const last = await serialOf(await shipped());
  const orders = [];
  while (orders.length < 8) orders.push(await confirmed());
  await Promise.all(orders.map((order) => move(order, 'shipped')));
  const serials = await Promise.all(orders.map(serialOf));
  expect(serials.map((serial) => serial - last).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test('a shipment that rolls back hands its number to the one waiting behind it', async () => {
  const last = await serialOf(await shipped());
  const [failing, next] = [await confirmed(), await confirmed()];
  let rival;
  const attempt = shop.transaction(async (tx) => {
    await invoiceOrder(tx, failing.id, shop.now());
    rival = move(next, 'shipped');
    await untilBlocked(server);
    throw new Error('Lost');
  });
  await expect(attempt).rejects.toThrow('Lost');
  await rival;
  expect(await serialOf(next)).toBe(last + 1);
});

test('a new financial year starts again at 1', async () => {
  await shipped();
  server.clock.advance(366 * DAY);
  const [invoice] = await documents(await shipped());
  expect(invoice?.number).toBe(`${seriesOf('invoice', shop.now())}/000001`);
});

test('later edits change neither the seller nor the rate of what was sold', async () => {
  const product = await newProduct(server, { hsn: '3105', gstRatePct: 5 });
  const order = await placeOrder(buyer, [product]);
  await editProduct(product, { gstRatePct: 12 });
  await advanceOrder(buyer, staff, order, 'shipped');
  await saveShopDetails(staff, { legalName: 'New Owners Ltd' });
  const [invoice] = await documents(order);
  expect([invoice?.seller.legalName, invoice?.lines[0]?.gstRatePct]).toEqual([aShop.legalName, 5]);
});

test('a part refund and then a cancellation credit the invoice exactly once', async () => {
  const order = await shipped();
  await refund(order, 3333);
  await move(order, 'cancelled');
  const [invoice, ...notes] = await documents(order);
  expect(notes.map((note) => note.totalPaise)).toEqual([3333, order.totalPaise - 3333]);
  expect(totalsOf(notes.flatMap((note) => note.lines))).toEqual(totalsOf(invoice!.lines));
  expect((await staff.get('/staff/invoices?limit=1')).items).toMatchObject([
    { kind: 'credit_note', number: expect.stringMatching(/^CN/), orderNumber: order.number },
  ]);
});

test('a refund made before shipping is credited along with the invoice', async () => {
  const order = await placePaidOrder(buyer, payments, [spray]);
  await refund(order, 2000);
  await advanceOrder(buyer, staff, order, 'shipped');
  expect((await documents(order)).map((each) => each.totalPaise)).toEqual([order.totalPaise, 2000]);
});

test('an invoice waits for both the rate and the HSN, and its refund waits with it', async () => {
  const product = await newProduct(server);
  const order = await shipped(product);
  await refund(order, 5000);
  await editProduct(product, { gstRatePct: 0 });
  expect(await buyer.get(`/orders/${order.id}/invoices`)).toMatchObject({
    items: [],
    isWaiting: true,
  });
  expect(await staff.get('/staff/invoices/waiting')).toMatchObject({
    orders: 1,
    lacksSeller: false,
    products: [{ id: product.id, orders: 1 }],
  });

  await editProduct(product, { hsn: '1001' });
  expect(await buyer.get(`/orders/${order.id}/invoices`)).toMatchObject({
    isWaiting: false,
    items: [
      { kind: 'invoice', totalPaise: order.totalPaise },
      { kind: 'credit_note', totalPaise: 5000 },
    ],
  });
});

test("invoices wait for the seller's details, and one cancelled meanwhile is never issued", async () => {
  await saveShopDetails(staff, { gstin: '' });
  const [first, cancelled, second] = [await shipped(), await shipped(), await shipped()];
  await move(cancelled, 'cancelled');
  expect(await staff.get('/staff/invoices/waiting')).toEqual({
    orders: 2,
    lacksSeller: true,
    products: [],
  });

  await saveShopDetails(staff);
  await server.runJobs();
  expect((await serialOf(second)) - (await serialOf(first))).toBe(1);
  expect(await documents(cancelled)).toEqual([]);
});

test('only the buyer and staff can open an invoice', async () => {
  const order = await shipped();
  const [invoice] = await documents(order);
  const people = [
    buyer,
    staff,
    await newPerson(server),
    await newPerson(server, 'courier'),
    server.guest,
  ];
  for (const path of [`/orders/${order.id}/invoices`, `/invoices/${invoice?.id}/pdf`]) {
    const replies = await Promise.all(people.map((person) => person.try.get(path)));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 404, 404, 401]);
  }
});
