import * as z from 'zod';
import { pageOf, PageQuery } from '../api/paging';
import { route } from '../api/route';
import { ProductCard } from '../catalogue/card';
import { Offer } from '../offers/api';
import { orderStatuses } from '../orders/status';
import { Crop } from '../values/farming';

/** The weightiest part of a recommendation's score. */
const Reason = z.union([
  z.object({ kind: z.literal('crop'), crop: Crop }),
  z.object({ kind: z.enum(['bought_often', 'soil', 'category', 'deal', 'new']) }),
]);
export type Reason = z.output<typeof Reason>;

export const Recommendation = ProductCard.extend({ reason: Reason });
export type Recommendation = z.output<typeof Recommendation>;

export const Home = z.object({
  banners: z.array(Offer),
  deals: z.array(ProductCard),
  recommended: z.array(Recommendation),
  buyAgain: z.array(ProductCard),
  newArrivals: z.array(ProductCard),
  /** Crops that the shop has something for, the buyer's own first. */
  crops: z.array(Crop),
  /** The open order that is nearest to the door. */
  orderOnItsWay: z
    .object({
      id: z.string(),
      number: z.string(),
      status: z.enum(orderStatuses),
      etaDate: z.string(),
    })
    .nullable(),
  district: z.string(),
  /** Whether the buyer has named a crop or a soil. */
  knowsFarm: z.boolean(),
});
export type Home = z.output<typeof Home>;

export const homeRoutes = {
  home: route({
    method: 'GET',
    path: '/home',
    access: 'optional',
    summary: 'All that the Home screen shows',
    reply: Home,
  }),
  recommendations: route({
    method: 'GET',
    path: '/recommendations',
    access: 'optional',
    summary: 'The ten products in stock that best fit my farm and what I have bought',
    query: PageQuery,
    reply: pageOf(Recommendation),
  }),
};
