import { describe, expect, it } from 'vitest';
import { lockUser } from '../accounts/lock';
import {
  advanceOrder,
  placeOrder,
  placePaidOrder,
  readyToOrder,
  startPaying,
} from '../../test/support/orders';
import { payingShop } from '../../test/support/payingShop';
import { newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';
import { cancelAllOrders } from './cancel';

const server = await payingShop();
const { payments, staff } = server;

const newBuyers = (count: number) =>
  Promise.all(Array.from({ length: count }, () => newPerson(server)));
const stockRow = ({ id }: { id: string }) => ({ table: 'stock_levels', column: 'product_id', id });

describe('buyers racing for scarce stock', () => {
  it('who were both quoted the last unit get one order and one adjusted cart', async () => {
    const [seed, last] = [await newProduct(server), await newProduct(server, { stock: 1 })];
    const calls = await Promise.all(
      (await newBuyers(2)).map(async (buyer) => {
        const body = await readyToOrder(buyer, [seed, last]);
        return () => buyer.try.post('/orders', body);
      }),
    );

    const [winner, loser] = await server.raceAt(stockRow(last), calls);

    expect([winner?.status, loser?.status]).toEqual([200, 409]);
    expect(loser?.body.error.details.items).toMatchObject([{ productId: seed.id }]);
    expect(await server.stockOf(seed)).toEqual({ onHand: 99, held: 0 });
  });

  it.each([
    { buyers: 20, units: 5, online: 0 },
    { buyers: 50, units: 10, online: 25 },
  ])(
    '$buyers for $units units, $online online, get exactly $units orders',
    async ({ buyers, units, online }) => {
      const urea = await newProduct(server, { stock: units });
      const racers = await Promise.all(
        (await newBuyers(buyers)).map(async (buyer, index) => {
          const paymentMethod = online && index % 2 ? 'online' : 'cod';
          return { buyer, body: await readyToOrder(buyer, [urea], { paymentMethod }) };
        }),
      );

      const outcomes = await Promise.all(
        racers.map(async ({ buyer, body }) => {
          const { status, body: order } = await buyer.try.post('/orders', body);
          if (status !== 200) return status;
          if (order.paymentId) {
            const { sheet } = await buyer.post(`/payments/${order.id}/sheet`);
            await buyer.post('/dev/payments', { ...sheet, action: 'capture' });
          }
          return (await buyer.get(`/orders/${order.id}`)).status;
        }),
      );

      expect(outcomes.filter((outcome) => outcome === 'placed')).toHaveLength(units);
      expect(outcomes.filter((outcome) => outcome === 409)).toHaveLength(buyers - units);
      expect(await server.stockOf(urea)).toEqual({ onHand: 0, held: 0 });
    },
  );
});

describe('carts that list the same products in opposite orders', () => {
  it('never deadlock through 200 rounds of ordering, paying, failing and cancelling', async () => {
    const [seed, urea] = [
      await newProduct(server, { stock: 500 }),
      await newProduct(server, { stock: 500 }),
    ];
    await Promise.all(
      (await newBuyers(10)).map(async (buyer, index) => {
        const goods = index % 2 ? [seed, urea] : [urea, seed];
        for (let lap = 0; lap < 5; lap++) {
          await placeOrder(buyer, goods);
          await buyer.post(`/orders/${(await placeOrder(buyer, goods)).id}/cancel`);
          await buyer.post(`/orders/${(await placePaidOrder(buyer, payments, goods)).id}/cancel`);
          await buyer.post(`/payments/${(await startPaying(buyer, goods)).id}/report`, {
            outcome: 'failed',
          });
        }
      }),
    );
    expect([await server.stockOf(seed), await server.stockOf(urea)]).toEqual(
      Array(2).fill({ onHand: 450, held: 0 }),
    );
  });

  it("do not deadlock with all of a buyer's orders being cancelled at once", async () => {
    const [seed, urea] = [await newProduct(server), await newProduct(server)];
    const [leaver, other] = [await newPerson(server), await newPerson(server)];
    const shipped = await advanceOrder(leaver, staff, await placeOrder(leaver, [seed]), 'shipped');
    await placePaidOrder(leaver, payments, [urea]);
    await placeOrder(leaver, [seed]);
    const body = await readyToOrder(other, [seed, urea]);

    await server.raceAt(stockRow(urea), [
      () =>
        server.shop.transaction(async (tx) => {
          await lockUser(tx, leaver.id);
          await cancelAllOrders(tx, leaver.id, server.shop.now());
        }),
      () => other.post('/orders', body),
    ]);

    expect((await leaver.get('/orders')).items).toMatchObject([
      { status: 'cancelled', refunds: [] },
      { status: 'cancelled', refunds: [{ amountPaise: 19_900 }] },
      { id: shipped.id, status: 'shipped' },
    ]);
  });
});

describe('cancelling a paid order', () => {
  async function confirmedOrder() {
    const [buyer, seed] = [await newPerson(server), await newProduct(server)];
    const order = await placePaidOrder(buyer, payments, [seed]);
    await advanceOrder(buyer, staff, order, 'confirmed');
    const moves = {
      cancel: () => buyer.try.post(`/orders/${order.id}/cancel`),
      ship: () => staff.try.post(`/staff/orders/${order.id}/status`, { status: 'shipped' }),
    };
    return { buyer, seed, order, moves };
  }

  it.each([
    { first: 'cancel', second: 'cancel', onHand: 100, paidOut: [19_900] },
    { first: 'cancel', second: 'ship', onHand: 100, paidOut: [19_900] },
    { first: 'ship', second: 'cancel', onHand: 99, paidOut: [] },
  ] as const)(
    'has one winner when $first and $second come together',
    async ({ first, second, onHand, paidOut }) => {
      const { buyer, seed, order, moves } = await confirmedOrder();
      const replies = await server.raceAt({ table: 'users', id: buyer.id }, [
        moves[first],
        moves[second],
      ]);
      await server.runJobs();

      expect(replies.map((reply) => reply.status)).toEqual([200, 409]);
      expect(await server.stockOf(seed)).toEqual({ onHand, held: 0 });
      expect(server.paidOutOn(order)).toEqual(paidOut);
    },
  );
});
