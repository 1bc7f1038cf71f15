import type { PaymentsStandIn } from '@halbeej/dev-server/standIns/payments';
import type { Person } from './people';

/** A recharge whose payment sheet is open, with the provider's `reference` for it. */
export async function openRecharge(buyer: Person, amountPaise = 500_00) {
  const recharge = await buyer.post('/uic/recharge', { amountPaise });
  const { sheet } = await buyer.post(`/payments/${recharge.id}/sheet`);
  return { ...recharge, reference: sheet.reference };
}

/** The operator hears of it when the server's jobs next run. */
export async function paidRecharge(buyer: Person, payments: PaymentsStandIn, amountPaise?: number) {
  const recharge = await openRecharge(buyer, amountPaise);
  await payments.capture(recharge.reference);
  await buyer.post(`/payments/${recharge.id}/report`, { outcome: 'success' });
  return recharge;
}
