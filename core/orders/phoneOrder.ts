import * as z from 'zod';
import { Phone } from '../accounts/api';
import { Address, AddressInput } from '../addresses/api';
import { Id, Idempotent } from '../api/fields';
import { route } from '../api/route';
import { PricedCart } from '../cart/api';
import { ExpectedTotal } from './api';
import { StaffOrder } from './board';

// Plants are ordered by the acre. Together these limits keep any total a safe integer.
const MAX_PHONE_QTY = 5000;
export const MAX_PHONE_LINES = 15;

const PhoneItems = z
  .array(z.object({ productId: Id, qty: z.int().min(1).max(MAX_PHONE_QTY) }))
  .min(1)
  .max(MAX_PHONE_LINES)
  .refine((items) => new Set(items.map((item) => item.productId)).size === items.length, {
    error: 'A product may be listed only once.',
  });

export const PhoneOrder = z.object({
  /** The farmer's number. The order goes to its account, which is made if it is new. */
  phone: Phone,
  address: AddressInput.omit({ isDefault: true }),
  items: PhoneItems,
  expectedTotalPaise: ExpectedTotal,
});
export type PhoneOrder = z.output<typeof PhoneOrder>;

export const phoneOrderRoutes = {
  caller: route({
    method: 'GET',
    path: '/staff/callers',
    access: 'staff',
    summary: 'The name and addresses of the farmer who is calling; blank for a new number',
    query: z.object({ phone: Phone }),
    reply: z.object({ name: z.string(), addresses: z.array(Address) }),
  }),
  quote: route({
    method: 'POST',
    path: '/staff/orders/quote',
    access: 'staff',
    summary: 'What a phone order would cost',
    body: PhoneOrder.pick({ items: true }),
    reply: PricedCart,
  }),
  place: route({
    method: 'POST',
    path: '/staff/orders',
    access: 'staff',
    summary: 'Enter a phone order, paid on delivery whatever its total',
    headers: Idempotent,
    body: PhoneOrder,
    reply: StaffOrder,
  }),
};
