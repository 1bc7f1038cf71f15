import * as z from 'zod';
import { ById, Instant, Version } from '../api/fields';
import { pageOf, PageQuery } from '../api/paging';
import { route } from '../api/route';
import { ProductCard } from '../catalogue/card';
import { Bilingual } from '../values/language';
import { OfferInput } from './offerInput';

export const Offer = z.object({
  id: z.string(),
  title: Bilingual,
  bannerImage: z.string().nullable(),
  /** The picture of one of its products, for a banner that has none of its own. */
  productImage: z.string().nullable(),
  shopWide: z.boolean(),
  couponCode: z.string().nullable(),
  usesPerBuyer: z.number().nullable(),
  discountPct: z.number(),
  startsAt: Instant,
  endsAt: Instant,
  isDealOfDay: z.boolean(),
});
export type Offer = z.output<typeof Offer>;

const StaffOfferRow = Offer.extend({ version: z.number(), productCount: z.number() });
export type StaffOfferRow = z.output<typeof StaffOfferRow>;

export const StaffOffer = Offer.extend({
  version: z.number(),
  productIds: z.array(z.string()),
  products: z.array(z.object({ id: z.string(), name: Bilingual, packSize: z.string() })),
});
export type StaffOffer = z.output<typeof StaffOffer>;

const OfferPhase = z.enum(['live', 'upcoming', 'ended']);
export type OfferPhase = z.output<typeof OfferPhase>;

export const offerRoutes = {
  list: route({
    method: 'GET',
    path: '/offers',
    access: 'public',
    summary: 'Live offers, newest first',
    query: PageQuery,
    reply: pageOf(Offer.extend({ productIds: z.array(z.string()) })),
  }),
  read: route({
    method: 'GET',
    path: '/offers/:id',
    access: 'public',
    summary: 'An offer that is live or has ended',
    params: ById,
    reply: Offer,
  }),
  products: route({
    method: 'GET',
    path: '/offers/:id/products',
    access: 'public',
    summary: 'The products of an offer',
    params: ById,
    query: PageQuery,
    reply: pageOf(ProductCard),
  }),
  deals: route({
    method: 'GET',
    path: '/deals',
    access: 'public',
    summary: "Today's deals",
    query: PageQuery,
    reply: pageOf(ProductCard),
  }),
};

export const staffOfferRoutes = {
  list: route({
    method: 'GET',
    path: '/staff/offers',
    access: 'staff',
    summary: 'All offers, newest first',
    query: PageQuery.extend({ phase: OfferPhase.optional() }),
    reply: pageOf(StaffOfferRow),
  }),
  read: route({
    method: 'GET',
    path: '/staff/offers/:id',
    access: 'staff',
    summary: 'An offer with its products',
    params: ById,
    reply: StaffOffer,
  }),
  create: route({
    method: 'POST',
    path: '/staff/offers',
    access: 'staff',
    summary: 'Add an offer. A deal of the day ends at midnight IST of its first day',
    body: OfferInput,
    reply: StaffOffer,
  }),
  edit: route({
    method: 'PUT',
    path: '/staff/offers/:id',
    access: 'staff',
    summary: 'Change an offer, unless it changed after this version was read',
    params: ById,
    body: OfferInput.safeExtend({ version: Version }),
    reply: StaffOffer,
  }),
  end: route({
    method: 'POST',
    path: '/staff/offers/:id/end',
    access: 'staff',
    summary: 'End an offer now',
    params: ById,
    reply: StaffOffer,
  }),
};
