import * as z from 'zod';
import { accountRefusals } from '../accounts/refusals';
import { cartRefusals } from '../cart/refusals';
import { catalogueRefusals } from '../catalogue/refusals';
import { orderRefusals } from '../orders/refusals';
import { rentalRefusals } from '../rentals/refusals';
import { reviewRefusals } from '../reviews/refusals';
import { shopRefusals } from '../shop/refusals';
import { spreadsheetRefusals } from '../spreadsheets/refusals';
import { supportRefusals } from '../support/refusals';
import { uicRefusals } from '../uic/refusals';
import type { RefusalTable } from './refusalTable';

export const generalRefusals = {
  malformed: [400, 'The request is not valid.'],
  signed_out: [401, 'Sign in to continue.'],
  forbidden: [403, 'This account may not do that.'],
  not_found: [404, 'Nothing was found.'],
  stale_edit: [409, 'Someone else changed this after it was opened.'],
  too_large: [413, 'The request is too large.'],
  idempotency_key_reused: [422, 'This Idempotency-Key was used for a different request.'],
  too_often: [429, 'Too many requests. Try again shortly.'],
  server_error: [500, 'Something went wrong on the server.'],
  busy: [503, 'The shop is busy. Try again shortly.'],
} as const satisfies RefusalTable;

export const refusals = {
  ...generalRefusals,
  ...accountRefusals,
  ...cartRefusals,
  ...catalogueRefusals,
  ...orderRefusals,
  ...rentalRefusals,
  ...reviewRefusals,
  ...shopRefusals,
  ...spreadsheetRefusals,
  ...supportRefusals,
  ...uicRefusals,
};
export type RefusalCode = keyof typeof refusals;

export const RefusalReply = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: z.unknown().optional() }),
});
export type RefusalReply = z.output<typeof RefusalReply>;
