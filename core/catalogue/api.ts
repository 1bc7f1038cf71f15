import * as z from 'zod';
import { ById, freeText, Idempotent, Instant } from '../api/fields';
import { pageOf, PageQuery } from '../api/paging';
import { route } from '../api/route';
import { Soil } from '../values/farming';
import { Bilingual } from '../values/language';
import { ProductCard } from './card';
import { Category } from './categories';
import { NewProduct, ProductEdit, Quantity, Toxicity } from './productInput';
import { StockMovement } from './stockMovement';

const Details = z.object({
  sku: z.string().nullable(),
  description: Bilingual,
  maker: z.string(),
  originCountry: z.string(),
  images: z.array(z.string()),
  specs: z.array(z.object({ key: Bilingual, value: Bilingual })),
  suitableSoils: z.array(Soil),
  dosePerAcre: Quantity.nullable(),
  activeIngredient: Bilingual.nullable(),
  toxicity: Toxicity.nullable(),
  active: z.boolean(),
  createdAt: Instant,
});

export const Product = ProductCard.extend({
  ...Details.shape,
  /** How many reviews gave 1 to 5 stars. */
  starCounts: z.array(z.number()),
  /** The same item in other sizes. */
  otherPacks: z.array(ProductCard),
});
export type Product = z.output<typeof Product>;

export const StaffProductRow = ProductCard.extend({
  sku: z.string().nullable(),
  active: z.boolean(),
  hsn: z.string().nullable(),
  gstRatePct: z.number().nullable(),
  /** Units in the shop, those held for open payments included. */
  onHand: z.number(),
});
export type StaffProductRow = z.output<typeof StaffProductRow>;

export const StaffProduct = StaffProductRow.extend({
  ...Details.shape,
  familyKey: z.string().nullable(),
  version: z.number(),
});
export type StaffProduct = z.output<typeof StaffProduct>;

export const ProductFlag = z.enum(['low_stock', 'missing_hindi', 'no_gst', 'inactive']);
export type ProductFlag = z.output<typeof ProductFlag>;

const StaffProductQuery = PageQuery.extend({
  /** Words to find, as typed, in the SKU, brand, name or pack size. */
  query: freeText(300).optional(),
  category: Category.optional(),
  flag: ProductFlag.optional(),
});
export type StaffProductQuery = z.output<typeof StaffProductQuery>;

export const catalogueRoutes = {
  product: route({
    method: 'GET',
    path: '/products/:id',
    access: 'public',
    summary: 'A product on sale, with its other pack sizes',
    params: ById,
    reply: Product,
  }),
};

export const staffProductRoutes = {
  list: route({
    method: 'GET',
    path: '/staff/products',
    access: 'staff',
    summary: 'All products, newest first',
    query: StaffProductQuery,
    reply: pageOf(StaffProductRow),
  }),
  read: route({
    method: 'GET',
    path: '/staff/products/:id',
    access: 'staff',
    summary: 'A product with every field that staff edit',
    params: ById,
    reply: StaffProduct,
  }),
  create: route({
    method: 'POST',
    path: '/staff/products',
    access: 'staff',
    summary: 'Add a product',
    body: NewProduct,
    reply: StaffProduct,
  }),
  edit: route({
    method: 'PUT',
    path: '/staff/products/:id',
    access: 'staff',
    summary: 'Change a product, but not its stock, unless it changed after this version was read',
    params: ById,
    body: ProductEdit,
    reply: StaffProduct,
  }),
  moveStock: route({
    method: 'POST',
    path: '/staff/products/:id/stock',
    access: 'staff',
    summary: 'Add or remove units, with a reason',
    params: ById,
    headers: Idempotent,
    body: StockMovement,
    reply: StaffProduct,
  }),
};
