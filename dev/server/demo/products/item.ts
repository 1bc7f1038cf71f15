import type { Category } from '@halbeej/core/catalogue/categories';
import { NewProduct, type Quantity, type Toxicity } from '@halbeej/core/catalogue/productInput';
import type { Crop, Soil } from '@halbeej/core/values/farming';
import type { Bilingual } from '@halbeej/core/values/language';
import type { Machine } from '../art/machines';
import type { Motif } from '../art/motifs';
import type { PackShape } from '../art/packs';
import { type BrandKey, brands } from './brands';

/** Both languages in one string, as `'English | हिंदी'`, or English alone. */
export type Text = string;

type Pack = [size: string, rupees: number, mrpRupees: number, stock?: number];

export interface PackLook {
  shape: PackShape;
  motif: Motif;
  title: string;
  subtitle: string;
  /** In place of the brand's own. */
  colour?: string;
}

/** One thing that the shop sells. Each of its packs becomes a product. */
export interface Item {
  code: string;
  category: Category;
  brand: BrandKey;
  name: Text;
  about: Text;
  packs: [Pack, ...Pack[]];
  specs: [key: Text, value: Text][];
  tax: [hsn: string, gstRatePct: number];
  look: PackLook | { machine: Machine; colour?: string };
  crops?: Crop[];
  soils?: Soil[];
  dose?: Quantity;
  ingredient?: Text;
  toxicity?: Toxicity;
}

export type Listed = Pick<Item, 'code' | 'brand' | 'name' | 'about' | 'packs' | 'look'>;

const USUAL_STOCK = 240;

export const grams = (amount: number): Quantity => ({ amount, unit: 'g' });
export const kg = (amount: number): Quantity => grams(amount * 1000);
export const ml = (amount: number): Quantity => ({ amount, unit: 'ml' });

export function bilingual(text: Text): Bilingual {
  const [en = '', hi] = text.split(' | ');
  return { en, hi };
}

export function toProduct(item: Item, [size, rupees, mrpRupees, stock]: Pack): NewProduct {
  const brand = brands[item.brand];
  const [hsn, gstRatePct] = item.tax;
  const isFamily = item.packs.length > 1;
  return NewProduct.parse({
    sku: isFamily ? `${item.code}-${size.replace(' ', '').toUpperCase()}` : item.code,
    category: item.category,
    name: bilingual(item.name),
    description: bilingual(item.about),
    brand: brand.name,
    maker: brand.maker,
    originCountry: brand.country,
    packSize: size,
    familyKey: isFamily ? item.code : null,
    pricePaise: rupees * 100,
    mrpPaise: mrpRupees * 100,
    stock: stock ?? USUAL_STOCK,
    specs: item.specs.map(([key, value]) => ({ key: bilingual(key), value: bilingual(value) })),
    suitableCrops: item.crops,
    suitableSoils: item.soils,
    dosePerAcre: item.dose,
    activeIngredient: item.ingredient && bilingual(item.ingredient),
    toxicity: item.toxicity,
    hsn,
    gstRatePct,
  });
}
