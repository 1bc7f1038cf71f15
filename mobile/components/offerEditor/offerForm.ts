import { CalendarDate } from '@halbeej/core/api/fields';
import type { Offer, StaffOffer } from '@halbeej/core/offers/api';
import { OfferInput } from '@halbeej/core/offers/offerInput';
import { istDate, istDayStart, plusDays } from '@halbeej/core/values/time';
import type { Control } from 'react-hook-form';
import * as z from 'zod';

type Span = Pick<Offer, 'startsAt' | 'endsAt'>;

/** Here `startsAt` and `endsAt` are the first and the last day, in India. */
export type OfferValues = Omit<StaffOffer, 'id' | 'products' | 'discountPct'> & {
  discountPct: number | null;
  savedSpan: Span | null;
};
export type OfferControl = Control<OfferValues, unknown, OfferInput>;

export function daysOf({ startsAt, endsAt }: Span): Span {
  const lastMoment = Math.max(Date.parse(startsAt), Date.parse(endsAt) - 1);
  return { startsAt: istDate(new Date(startsAt)), endsAt: istDate(new Date(lastMoment)) };
}

/** Blank while the day is not a date. */
export function startOfDay(day: string, daysLater = 0): string {
  return CalendarDate.safeParse(day).success
    ? istDayStart(plusDays(day, daysLater)).toISOString()
    : '';
}

function spanOf({ startsAt, endsAt, isDealOfDay, savedSpan }: OfferValues): Span {
  const saved = savedSpan && daysOf(savedSpan);
  // An offer that was ended at noon must not come back because its title was corrected.
  if (savedSpan && saved?.startsAt === startsAt && saved.endsAt === endsAt) return savedSpan;
  return { startsAt: startOfDay(startsAt), endsAt: startOfDay(isDealOfDay ? startsAt : endsAt, 1) };
}

export const OfferForm = z.preprocess((values: OfferValues) => {
  const hasCoupon = !values.isDealOfDay && values.couponCode;
  return {
    ...values,
    ...spanOf(values),
    ...(!hasCoupon && { couponCode: null, usesPerBuyer: null }),
  };
}, OfferInput);

export function newOfferValues(now: Date): OfferValues {
  return {
    title: { en: '', hi: '' },
    bannerImage: null,
    productImage: null,
    productIds: [],
    shopWide: false,
    couponCode: '',
    usesPerBuyer: null,
    discountPct: null,
    startsAt: istDate(now),
    endsAt: plusDays(istDate(now), 6),
    isDealOfDay: false,
    savedSpan: null,
    version: 0,
  };
}

export function offerValues(offer: StaffOffer): OfferValues {
  const { title, startsAt, endsAt } = offer;
  return {
    ...offer,
    ...daysOf(offer),
    title: { en: title.en, hi: title.hi ?? '' },
    savedSpan: { startsAt, endsAt },
  };
}
