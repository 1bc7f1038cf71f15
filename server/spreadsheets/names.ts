import { categoryLabels } from '@halbeej/core/catalogue/categories';
import { columnLabels } from '@halbeej/core/spreadsheets/columns';
import { cropLabels, soilLabels } from '@halbeej/core/values/farming';
import { keysOf, type Vocabulary } from '@halbeej/core/values/vocabulary';

/** Text as it is compared: letter case, spacing and invisible marks make no difference. */
export function folded(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** A label's letters alone, without a currency, and with Hindi's optional marks levelled. */
export function bare(label: string): string {
  return folded(label.slice(0, 100))
    .replace(/(?<![a-z])(?:in )?(?:rs|inr|rupees|₹)(?![a-z])/g, '')
    .replace(/ँ|न्(?=द)/g, 'ं')
    .replace(/[^\p{L}\p{M}\p{N}]|\u093c/gu, '');
}

/** Each key's bare names, the surest first. */
function namesOf<Key extends string>(
  labels: Vocabulary<Key>,
  others: Partial<Record<NoInfer<Key>, string>> = {},
): [Key, string[]][] {
  return keysOf(labels).map((key) => [
    key,
    [key, labels[key].en, labels[key].hi, ...(others[key]?.split(',') ?? [])].map(bare),
  ]);
}

function finder<Key>(names: [Key, string[]][]): (text: string) => Key | undefined {
  const keys = new Map(names.flatMap(([key, all]) => all.map((name) => [name, key] as const)));
  return (text) => keys.get(bare(text)) ?? keys.get(`${bare(text)}s`);
}

export const columnNames = namesOf(columnLabels, {
  sku: 'variant sku, sku code, item code, product code, code, कोड',
  name_en:
    'english name, product name, item name, name, title, product title, product, item, particulars, name of item, नाम, सामान, सामान का नाम, उत्पाद',
  name_hi: 'hindi name, name in hindi, hindi, हिन्दी नाम',
  category: 'primary category, categories, product type, type, product category, group, श्रेणी',
  brand: 'brand name, vendor, company, make, manufacturer, कंपनी',
  origin_country: 'origin, country, made in, देश',
  pack_size: 'pack, packing, size, option1 value, पैक, पैकिंग',
  price: 'selling price, sale price, variant price, unit price, rate, कीमत, मूल्य, रेट, भाव',
  mrp: 'maximum retail price, variant compare at price, compare at price, एमआरपी',
  stock: 'variant inventory qty, inventory quantity, closing stock, stock qty, qty, quantity',
  hsn: 'hsn/sac',
  gst_rate: 'gst, tax rate, जीएसटी',
  description_en: 'description, body html, product description, description clean, विवरण',
  description_hi: 'hindi description',
  maker: 'manufacturer, importer, निर्माता',
  family: 'family key, handle, url handle',
  active_ingredient_en: 'active ingredient, technical name',
  active: 'published',
});

export const columnNamed = finder(columnNames);
export const cropNamed = finder(namesOf(cropLabels, { rice: 'paddy', millet: 'bajra' }));
export const soilNamed = finder(namesOf(soilLabels, { alluvial: 'दोमट, जलोढ़' }));
export const categoryNamed = finder(
  namesOf(categoryLabels, {
    fertilizers: 'fertilisers, crop nutrition, plant nutrition, उर्वरक',
    pesticides: 'insecticides, fungicides, herbicides, weedicides, crop protection',
    machinery: 'machines, implements, farm equipment, equipment, मशीन, मशीनरी, कृषि यंत्र',
    tissue_culture: 'टिशू कल्चर',
  }),
);
