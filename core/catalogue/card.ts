import * as z from 'zod';
import { Instant } from '../api/fields';
import { Crop } from '../values/farming';
import { Bilingual } from '../values/language';
import { Category } from './categories';

/** A product as lists show it. It holds enough to open its page and to search it offline. */
export const ProductCard = z.object({
  id: z.string(),
  category: Category,
  name: Bilingual,
  brand: z.string(),
  packSize: z.string(),
  image: z.string().nullable(),
  /** Before any offer. */
  pricePaise: z.number(),
  mrpPaise: z.number(),
  /** After the best automatic offer: the price shown. */
  salePricePaise: z.number(),
  offerEndsAt: Instant.nullable(),
  /** Set while the product is a deal of the day. */
  dealEndsAt: Instant.nullable(),
  /** Units on hand less those held by open payments. */
  stock: z.number(),
  callToOrder: z.boolean(),
  suitableCrops: z.array(Crop),
  ratingAvg: z.number().nullable(),
  ratingCount: z.number(),
});
export type ProductCard = z.output<typeof ProductCard>;
