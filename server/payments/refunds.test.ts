import { DAY, HOUR, MINUTE } from '@halbeej/core/values/time';
import { describe, expect, it } from 'vitest';
import { deliveredOrder, placeOrder, placePaidOrder } from '../../test/support/orders';
import { payingShop } from '../../test/support/payingShop';
import { newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';
import { lockOrder } from '../orders/move';
import { refundOrder } from '../orders/refund';

const server = await payingShop();
const { payments, staff, shop } = server;
const buyer = await newPerson(server);
const urea = await newProduct(server, { pricePaise: 100_000 });

async function cancelledOrder() {
  const order = await placePaidOrder(buyer, payments, [urea]);
  const { refunds } = await buyer.post(`/orders/${order.id}/cancel`);
  return { ...order, refundId: refunds[0].id };
}

const refundsOf = async ({ id }: { id: string }) => (await buyer.get(`/orders/${id}`)).refunds;
const owed = async (show: string) => (await staff.get(`/staff/refunds?show=${show}`)).items;

describe('a refund', () => {
  it('shows on the order before the provider is asked, and then with its reference', async () => {
    const order = await cancelledOrder();
    expect(await refundsOf(order)).toMatchObject([{ amountPaise: 100_000, status: 'pending' }]);
    await server.runJobs();
    expect(await refundsOf(order)).toMatchObject([
      { status: 'processed', reference: expect.stringMatching(/^RF/) },
    ]);
    expect((await server.noticesAbout(order)).slice(-2)).toEqual([
      '₹1,000 is on its way back to you',
      '₹1,000 has been refunded',
    ]);
  });

  it("is paid once when the provider's reply is lost", async () => {
    const order = await cancelledOrder();
    payments.faults.loseNextReply('refund');
    await server.runJobs();
    expect(await refundsOf(order)).toMatchObject([{ status: 'pending' }]);

    await server.passTime(MINUTE);
    expect(await refundsOf(order)).toMatchObject([{ status: 'processed' }]);
    expect(server.paidOutOn(order)).toEqual([100_000]);
  });

  it('is finished by the sweep while its job is held by a server that has stalled', async () => {
    const order = await cancelledOrder();
    const hung = payments.faults.hangNext('refund');
    const stalled = server.runJobs();
    await hung.reached;

    await server.sql(`select graphile_worker.add_job('send_refund_sweep')`);
    await server.passTime(3 * MINUTE);
    expect(await refundsOf(order)).toMatchObject([{ status: 'processed' }]);

    const notices = await server.noticesAbout(order);
    hung.release();
    await stalled;
    expect(server.paidOutOn(order)).toEqual([100_000]);
    expect(await server.noticesAbout(order)).toEqual(notices);
  });

  it('is shown to staff as stuck after an hour of silence, but cannot be paid by hand', async () => {
    const order = await cancelledOrder();
    payments.faults.isDown = true;
    await server.runJobs();
    expect(await owed('stuck')).toEqual([]);
    await server.passTime(HOUR);
    expect(await owed('stuck')).toMatchObject([
      { orderNumber: order.number, buyer: { phone: buyer.phone } },
    ]);
    const byHand = await staff.try.post(`/staff/refunds/${order.refundId}/paid`, {
      reference: 'UTR1',
    });
    expect(byHand.code).toBe('refund_moved');

    payments.faults.isDown = false;
    expect((await staff.post(`/staff/refunds/${order.refundId}/retry`)).status).toBe('processed');
    expect(await owed('stuck')).toEqual([]);
  });

  it('that the bank takes days over is followed to its end', async () => {
    payments.refundOutcome = 'pending';
    const order = await cancelledOrder();
    await server.passTime(5 * DAY);
    expect([await owed('stuck'), await owed('under_way')]).toMatchObject([
      [],
      [{ id: order.refundId }],
    ]);

    payments.refundOutcome = 'processed';
    await server.passTime(DAY);
    expect(await refundsOf(order)).toMatchObject([{ status: 'processed' }]);
  });

  it('that the provider refused is paid once when two staff send it again together', async () => {
    payments.refundOutcome = 'failed';
    const order = await cancelledOrder();
    await server.runJobs();
    expect(await owed('stuck')).toMatchObject([{ status: 'failed' }]);

    payments.refundOutcome = 'processed';
    const retry = () => staff.post(`/staff/refunds/${order.refundId}/retry`);
    await server.raceAt({ table: 'users', id: buyer.id }, [retry, retry]);
    await server.passTime(DAY);
    expect(server.paidOutOn(order)).toEqual([100_000]);
  });

  it('that the provider refused and staff paid by hand is never sent again', async () => {
    payments.refundOutcome = 'failed';
    const order = await cancelledOrder();
    await server.runJobs();

    payments.refundOutcome = 'processed';
    await server.raceAt({ table: 'users', id: buyer.id }, [
      () => staff.post(`/staff/refunds/${order.refundId}/paid`, { reference: 'UTR 4471' }),
      () => staff.post(`/staff/refunds/${order.refundId}/retry`),
    ]);
    await server.passTime(DAY);
    expect(await refundsOf(order)).toMatchObject([{ status: 'processed', reference: 'UTR 4471' }]);
    expect(server.paidOutOn(order)).toEqual([]);
  });
});

describe('refunding part of an order', () => {
  const refund = ({ id }: { id: string }, amountPaise: number, reference?: string) =>
    shop.transaction(async (tx) =>
      refundOrder(
        tx,
        await lockOrder(tx, id),
        { id: staff.id, at: shop.now() },
        { amountPaise, reference },
      ),
    );

  it('leaves only the rest for a cancellation to give back', async () => {
    const order = await placePaidOrder(buyer, payments, [urea]);
    await refund(order, 30_000);
    await expect(refund(order, 70_001)).rejects.toMatchObject({ code: 'refund_too_large' });
    await buyer.post(`/orders/${order.id}/cancel`);
    await server.runJobs();
    expect(server.paidOutOn(order)).toEqual([30_000, 70_000]);
  });

  it('paid in cash needs the cash to have come, and a reference', async () => {
    await expect(refund(await placeOrder(buyer, [urea]), 1, 'UTR1')).rejects.toMatchObject({
      code: 'refund_too_large',
    });
    const order = await deliveredOrder(buyer, staff, [urea]);
    await expect(refund(order, 25_000)).rejects.toMatchObject({ code: 'refund_reference_needed' });
    await refund(order, 25_000, 'UTR2');
    expect(await refundsOf(order)).toMatchObject([
      { amountPaise: 25_000, status: 'processed', reference: 'UTR2' },
    ]);
    expect((await staff.get(`/staff/orders/${order.id}`)).refundablePaise).toBe(75_000);
  });
});
