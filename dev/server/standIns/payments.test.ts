import { MINUTE } from '@halbeej/core/values/time';
import { expect, it } from 'vitest';
import { apiClient } from '../../../test/support/client';
import { emptyShop } from '../../../test/support/emptyShop';
import { readyToOrder } from '../../../test/support/orders';
import { newPerson } from '../../../test/support/people';
import { newProduct } from '../../../test/support/products';
import { startTestServer } from '../../../test/support/server';
import { databaseMemory } from './memory';
import { PaymentsStandIn } from './payments';

const { databaseUrl } = await emptyShop();

async function start() {
  const payments = new PaymentsStandIn(await databaseMemory(databaseUrl));
  return { payments, ...(await startTestServer(databaseUrl, { payments })) };
}

it('a payment taken just before a restart still places its order, once', async ({
  onTestFinished,
}) => {
  const before = await start();
  const buyer = await newPerson(before);
  const body = await readyToOrder(buyer, [await newProduct(before)], { paymentMethod: 'online' });
  const key = { 'idempotency-key': 'before-the-restart' };
  const { id } = await buyer.post('/orders', body, key);
  await before.payments.capture((await buyer.post(`/payments/${id}/sheet`)).sheet.reference);
  await before.close();

  const after = await start();
  onTestFinished(() => after.close());
  await after.passTime(MINUTE);
  expect(await apiClient(after.app, buyer.token).post('/orders', body, key)).toMatchObject({
    id,
    status: 'placed',
  });
});
