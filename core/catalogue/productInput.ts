import * as z from 'zod';
import { because, bilingualInput, freeText, Paise, requiredText, Version } from '../api/fields';
import { PicturePath } from '../media/api';
import { Crop, Soil } from '../values/farming';
import { Category } from './categories';

export const MAX_STOCK = 10_000_000;

/** The colour of the diamond on an Indian pesticide label, from most to least toxic. */
export const Toxicity = z.enum(['red', 'yellow', 'blue', 'green']);
export type Toxicity = z.output<typeof Toxicity>;

/** An amount of product in its smallest unit. */
export const Quantity = z.object({
  amount: z.number().positive().max(100_000_000),
  unit: z.enum(['g', 'ml', 'piece']),
});
export type Quantity = z.output<typeof Quantity>;

/** Plain text stands for English alone. */
const SpecText = z.union([bilingualInput(200), requiredText(200).transform((en) => ({ en }))]);

export const ProductFields = z.object({
  sku: freeText(64).nullish(),
  category: Category,
  name: bilingualInput(300),
  description: z
    .object({ en: freeText(10_000), hi: freeText(10_000).nullish() })
    .default({ en: '' }),
  brand: requiredText(100),
  /** The maker or importer named on the pack. */
  maker: freeText(300).default(''),
  originCountry: freeText(60).default(''),
  packSize: freeText(100).default(''),
  /** Shared by the packs of one item. */
  familyKey: freeText(300).nullish(),
  pricePaise: Paise.min(1),
  mrpPaise: Paise.min(1),
  images: z.array(PicturePath).max(10).default([]),
  specs: z
    .array(z.object({ key: SpecText, value: SpecText }))
    .max(40)
    .default([]),
  suitableCrops: z.array(Crop).max(50).default([]),
  suitableSoils: z.array(Soil).max(10).default([]),
  dosePerAcre: Quantity.nullish(),
  activeIngredient: bilingualInput(200).nullish(),
  toxicity: Toxicity.nullish(),
  hsn: z
    .string()
    .regex(/^\d{4}(\d\d){0,2}$/, because('bad_hsn'))
    .nullish(),
  gstRatePct: z.number().min(0).max(40).multipleOf(0.01).nullish(),
  callToOrder: z.boolean().default(false),
  active: z.boolean().default(true),
});
export type ProductFields = z.output<typeof ProductFields>;

const withinMrp = z.refine<ProductFields>((product) => product.pricePaise <= product.mrpPaise, {
  path: ['pricePaise'],
  ...because('price_above_mrp'),
});

export const NewProduct = ProductFields.extend({
  stock: z.int().min(0).max(MAX_STOCK).default(0),
}).check(withinMrp);
export type NewProduct = z.output<typeof NewProduct>;

/** It has no stock: that changes by movements, so an edit cannot bring sold units back. */
export const ProductEdit = ProductFields.extend({ version: Version }).check(withinMrp);
export type ProductEdit = z.output<typeof ProductEdit>;
