import type { StaffProduct } from '@halbeej/core/catalogue/api';
import type { Category } from '@halbeej/core/catalogue/categories';
import { NewProduct, type Quantity } from '@halbeej/core/catalogue/productInput';
import { toAsciiDigits } from '@halbeej/core/values/digits';
import type { Bilingual, Language } from '@halbeej/core/values/language';
import type { Control } from 'react-hook-form';
import * as z from 'zod';

type Texts = Record<Language, string>;

/** The fields that can be blank, or half filled in, while staff type. */
interface Unfinished {
  category: Category | null;
  pricePaise: number | null;
  mrpPaise: number | null;
  stock: number | null;
  specs: { key: Texts; value: Texts }[];
  dosePerAcre: { amount: number | null; unit: Quantity['unit'] };
  activeIngredient: Texts;
  hsn: string;
  version: number;
}
export type ProductValues = Omit<NewProduct, keyof Unfinished> & Unfinished;
export type ProductControl = Control<ProductValues, unknown, NewProduct>;

export const ProductForm = z.preprocess(
  ({ dosePerAcre, activeIngredient, hsn, stock, ...values }: ProductValues) => ({
    ...values,
    stock: stock ?? 0,
    dosePerAcre: dosePerAcre.amount === null ? null : dosePerAcre,
    activeIngredient: (activeIngredient.en + activeIngredient.hi).trim() ? activeIngredient : null,
    hsn: toAsciiDigits(hsn).replace(/\s/g, '') || null,
  }),
  NewProduct,
);

export function textsOf(text?: Bilingual | null): Texts {
  return { en: text?.en ?? '', hi: text?.hi ?? '' };
}

export function productValues(product: Partial<StaffProduct> = {}): ProductValues {
  return {
    sku: product.sku ?? '',
    category: product.category ?? null,
    name: textsOf(product.name),
    description: textsOf(product.description),
    brand: product.brand ?? '',
    maker: product.maker ?? '',
    originCountry: product.originCountry ?? '',
    packSize: product.packSize ?? '',
    familyKey: product.familyKey ?? '',
    pricePaise: product.pricePaise ?? null,
    mrpPaise: product.mrpPaise ?? null,
    stock: null,
    images: product.images ?? [],
    specs: (product.specs ?? []).map(({ key, value }) => ({
      key: textsOf(key),
      value: textsOf(value),
    })),
    suitableCrops: product.suitableCrops ?? [],
    suitableSoils: product.suitableSoils ?? [],
    dosePerAcre: product.dosePerAcre ?? { amount: null, unit: 'g' },
    activeIngredient: textsOf(product.activeIngredient),
    toxicity: product.toxicity ?? null,
    hsn: product.hsn ?? '',
    gstRatePct: product.gstRatePct ?? null,
    callToOrder: product.callToOrder ?? false,
    active: product.active ?? true,
    version: product.version ?? 0,
  };
}

/** The same item, with what belongs to one pack left blank. */
export function anotherPackOf(product: StaffProduct): ProductValues {
  const familyKey = product.familyKey ?? `${product.brand} ${product.name.en}`;
  return {
    ...productValues(product),
    familyKey,
    sku: '',
    packSize: '',
    pricePaise: null,
    mrpPaise: null,
  };
}
