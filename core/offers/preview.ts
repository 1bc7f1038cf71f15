import * as z from 'zod';
import { Id, InstantInput } from '../api/fields';
import { pageOf } from '../api/paging';
import { route } from '../api/route';
import { ProductCard } from '../catalogue/card';
import { OfferInput } from './offerInput';

const OfferScope = z.object({
  /** The offer being edited, which is no rival of its own. */
  offerId: Id.optional(),
  productIds: OfferInput.shape.productIds,
  shopWide: OfferInput.shape.shopWide,
  startsAt: InstantInput,
});
export type OfferScope = z.output<typeof OfferScope>;

const OfferedProduct = ProductCard.pick({
  id: true,
  name: true,
  packSize: true,
  pricePaise: true,
}).extend({
  /** The best other automatic offer when this one starts, or 0. */
  rivalPct: z.number(),
});
export type OfferedProduct = z.output<typeof OfferedProduct>;

export const offerPreviewRoute = route({
  method: 'POST',
  path: '/staff/offers/preview',
  access: 'staff',
  summary: "What an unsaved offer's prices depend on. A shop-wide offer gets a few examples",
  body: OfferScope,
  reply: pageOf(OfferedProduct),
});
