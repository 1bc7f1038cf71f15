import type { PaymentMethod } from '@halbeej/core/orders/api';
import { fulfilmentSteps } from '@halbeej/core/orders/status';
import type { PaymentsStandIn } from '@halbeej/dev-server/standIns/payments';
import { anAddress, type Person } from './people';

/** Products to buy, one of each unless `qty` says otherwise: `[seed, { ...urea, qty: 3 }]`. */
type Goods = { id: string; qty?: number }[];

interface Choices {
  paymentMethod?: PaymentMethod;
  couponCode?: string;
  address?: Partial<typeof anAddress & { landmark: string }>;
}

/** Fills the buyer's cart, and gives the body of `POST /orders` for it. */
export async function readyToOrder(buyer: Person, goods: Goods, choices: Choices = {}) {
  const { paymentMethod = 'cod', couponCode, address } = choices;
  const items = goods.map(({ id, qty = 1 }) => ({ productId: id, qty }));
  const cart = await buyer.put('/cart', { items, couponCode });
  const [saved] = address ? [] : (await buyer.get('/addresses')).items;
  const { id } = saved ?? (await buyer.post('/addresses', { ...anAddress, ...address }));
  return { addressId: id, paymentMethod, expectedTotalPaise: cart.totalPaise };
}

export async function placeOrder(buyer: Person, goods: Goods, choices?: Choices) {
  return buyer.post('/orders', await readyToOrder(buyer, goods, choices));
}

/** An online order whose payment sheet is open, with the provider's `reference` for it. */
export async function startPaying(buyer: Person, goods: Goods, choices?: Choices) {
  const order = await placeOrder(buyer, goods, { ...choices, paymentMethod: 'online' });
  const { sheet } = await buyer.post(`/payments/${order.id}/sheet`);
  return { ...order, reference: sheet.reference };
}

export async function placePaidOrder(
  buyer: Person,
  payments: PaymentsStandIn,
  goods: Goods,
  choices?: Choices,
) {
  const { id, reference } = await startPaying(buyer, goods, choices);
  await payments.capture(reference);
  await buyer.post(`/payments/${id}/report`, { outcome: 'success' });
  return { ...(await buyer.get(`/orders/${id}`)), reference };
}

/** Has staff take an order, step by step, as far as `status`. Gives it as its buyer then sees it. */
export async function advanceOrder(
  buyer: Person,
  staff: Person,
  { id }: { id: string },
  status: (typeof fulfilmentSteps)[number],
) {
  let order = await buyer.get(`/orders/${id}`);
  while (order.status !== status) {
    const next = fulfilmentSteps[fulfilmentSteps.indexOf(order.status) + 1];
    await staff.post(`/staff/orders/${id}/status`, {
      status: next,
      otp: order.deliveryOtp ?? undefined,
    });
    order = await buyer.get(`/orders/${id}`);
  }
  return order;
}

export async function deliveredOrder(
  buyer: Person,
  staff: Person,
  goods: Goods,
  choices?: Choices,
) {
  return advanceOrder(buyer, staff, await placeOrder(buyer, goods, choices), 'delivered');
}

export function wrongCode(code: string) {
  return code === '0000' ? '1111' : '0000';
}
