import { DAY } from '@halbeej/core/values/time';
import { openSheet, paymentFor } from '@halbeej/server/payments/open';
import { settlePayment } from '@halbeej/server/payments/settle';
import type { Shop } from '@halbeej/server/shop';
import { saveCard } from '@halbeej/server/uic/cards';
import { creditRecharge, rechargePayable, startRecharge } from '@halbeej/server/uic/recharging';
import { PaymentsStandIn } from '../standIns/payments';

const DEMO_CARD = '640218735521';

const pastRecharges = [
  { daysAgo: 41, amountPaise: 1_000_00 },
  { daysAgo: 12, amountPaise: 500_00 },
];

export async function addUic(today: Shop, userId: string): Promise<void> {
  if (!today.services.uic) return;
  await saveCard(today, userId, DEMO_CARD);
  // A credited recharge is never refunded, so the provider that took its money need not be kept.
  const payments = new PaymentsStandIn();
  for (const { daysAgo, amountPaise } of pastRecharges) {
    const then = new Date(+today.now() - daysAgo * DAY);
    const shop = { ...today, now: () => then, services: { ...today.services, payments } };
    const id = await startRecharge(shop, { userId, key: undefined, recharge: { amountPaise } });
    const { sheet } = await openSheet(shop, userId, id);
    await payments.capture(String(sheet.reference));
    await settlePayment(shop, rechargePayable, await paymentFor(shop.db, userId, id));
    await creditRecharge(shop, id);
  }
}
