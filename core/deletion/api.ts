import * as z from 'zod';
import { User } from '../accounts/api';
import { route } from '../api/route';

const Numbered = z.object({ id: z.string(), number: z.string() });

/** Something that must end before the account can go. */
const Blocker = z.discriminatedUnion('kind', [
  Numbered.extend({ kind: z.enum(['parcel_on_road', 'payment_pending']) }),
  z.object({
    kind: z.enum([
      'machine_in_use',
      'recharge_pending',
      'parcels_to_deliver',
      'cash_in_hand',
      'last_staff',
    ]),
  }),
]);
export type Blocker = z.output<typeof Blocker>;

const DeletionPreview = z.object({
  blockers: z.array(Blocker),
  /** These would be cancelled. */
  orders: z.array(Numbered.extend({ refundPaise: z.number() })),
  rentals: z.array(Numbered),
  /** These would be withdrawn. */
  tickets: z.array(Numbered),
  /** Refunds already under way, which are still paid. */
  owedPaise: z.number(),
});
export type DeletionPreview = z.output<typeof DeletionPreview>;

export const deletionRoutes = {
  preview: route({
    method: 'GET',
    path: '/me/deletion',
    access: 'user',
    summary: 'What deleting my account would cancel, and what stands in its way',
    reply: DeletionPreview,
  }),
  deleteMe: route({
    method: 'DELETE',
    path: '/me',
    access: 'user',
    summary: 'Delete my account, which is given one last time',
    reply: User,
  }),
};
