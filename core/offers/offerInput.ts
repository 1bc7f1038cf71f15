import * as z from 'zod';
import { because, bilingualInput, Id, InstantInput } from '../api/fields';
import { TypedCoupon } from '../cart/api';
import { PicturePath } from '../media/api';
import { nextIstMidnight } from '../values/time';

const MAX_OFFER_PRODUCTS = 2000;

export const OfferInput = z
  .object({
    title: bilingualInput(120),
    bannerImage: PicturePath.nullish(),
    productIds: z.array(Id).max(MAX_OFFER_PRODUCTS).default([]),
    /** Covers every product. An empty `productIds` never does. */
    shopWide: z.boolean().default(false),
    couponCode: TypedCoupon,
    usesPerBuyer: z.int().min(1).max(1000).nullish(),
    discountPct: z.int().min(1).max(90),
    startsAt: InstantInput,
    /** The first moment at which the offer no longer applies. */
    endsAt: InstantInput,
    isDealOfDay: z.boolean().default(false),
  })
  .refine((offer) => Date.parse(offer.startsAt) < Date.parse(offer.endsAt), {
    path: ['endsAt'],
    ...because('ends_before_start'),
  })
  .refine((offer) => offer.shopWide || offer.productIds.length > 0, {
    path: ['productIds'],
    ...because('required'),
  });
export type OfferInput = z.output<typeof OfferInput>;

/** A deal of the day ends at midnight IST of the day on which buyers first see it. */
export function dealEnd(startsAt: Date, now: Date): Date {
  return nextIstMidnight(startsAt > now ? startsAt : now);
}
