import { parsePackSize } from '@halbeej/core/catalogue/packSize';
import { type NewProduct, Toxicity } from '@halbeej/core/catalogue/productInput';
import type { Fault } from '@halbeej/core/spreadsheets/causes';
import type { Column } from '@halbeej/core/spreadsheets/columns';
import { toAsciiDigits } from '@halbeej/core/values/digits';
import type { Language } from '@halbeej/core/values/language';
import { formatRupees, parseRupees } from '@halbeej/core/values/money';
import { compile } from 'html-to-text';
import { bare, categoryNamed, cropNamed, soilNamed } from './names';
import { withEnglishSpecs, withHindiSpecs, writeSpecs } from './specLines';

export type Draft = Partial<NewProduct>;

/** How a column is written in an export, and read back. */
interface Field {
  write(product: Draft): string;
  /** What the text changes in the product, or null if it is not understood. */
  read(text: string, product: Draft): Draft | null;
  cause?: Fault['cause'];
}

function field<Key extends keyof Draft>(
  key: Key,
  parse: (text: string) => Draft[Key] | null,
  format: (value: NonNullable<Draft[Key]>) => string = String,
): Field {
  return {
    write: ({ [key]: value }) => (value === null || value === undefined ? '' : format(value)),
    read: (text) => {
      const value = parse(text) ?? null;
      return value === null ? null : { [key]: value };
    },
  };
}

function half(
  key: 'name' | 'description' | 'activeIngredient',
  language: Language,
  clean: (text: string) => string = oneLine,
): Field {
  return {
    write: (product) => product[key]?.[language] ?? '',
    read: (text, product) => ({ [key]: { en: '', ...product[key], [language]: clean(text) } }),
  };
}

function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'table', format: 'dataTable' },
  ],
});

function plainText(text: string): string {
  return /<\/[a-z]\w*>|<(?:br|p|img)\b/i.test(text) ? htmlToText(text) : text;
}

function amount(key: 'pricePaise' | 'mrpPaise'): Field {
  const format = (paise: number): string => formatRupees(paise).replace(/[₹,]/g, '');
  return { ...field(key, (text) => parseRupees(text) || null, format), cause: 'doubtful_amount' };
}

function parseNumber(text: string): number | null {
  const hundredths = parseRupees(text);
  return hundredths === null ? null : hundredths / 100;
}

function parseCount(text: string): number | null {
  const count = parseNumber(text.replace(/(?:nos|pcs|units?|नग)\.?$/i, ''));
  return Number.isInteger(count) ? count : null;
}

// A workbook stores a cell that shows 18% as 0.18, and no GST rate is that small.
const ratesAsFractions = [0.03, 0.05, 0.12, 0.18, 0.28, 0.4];

function parseRate(text: string): number | null {
  if (text.endsWith('%')) return parseNumber(text.slice(0, -1));
  const rate = parseNumber(text);
  return rate && ratesAsFractions.includes(rate) ? Math.round(rate * 100) : rate;
}

/** Spreadsheets drop the zero that starts the codes of plants, pulses and spices: 0601 to 0910. */
function parseHsn(text: string): string {
  const digits = toAsciiDigits(text).replace(/[\s.]/g, '');
  return digits.length % 2 === 1 && /^[6-9][01]/.test(digits) ? `0${digits}` : digits;
}

function flag(key: 'callToOrder' | 'active'): Field {
  const parse = (text: string): boolean | null => {
    if (/^(?:yes|y|true|1|हां)$/.test(bare(text))) return true;
    return /^(?:no|n|false|0|नहीं)$/.test(bare(text)) ? false : null;
  };
  return field(key, parse, (value) => (value ? 'yes' : 'no'));
}

function listOf<Key>(named: (text: string) => Key | undefined): (text: string) => Key[] | null {
  return (text) => {
    const keys = text
      .split(/[,;|\n]/)
      .filter(bare)
      .map(named);
    return keys.every((key) => key !== undefined) ? keys : null;
  };
}

export const fields: Record<Column, Field> = {
  sku: {
    ...field('sku', (text) => (/^\d(?:[.,]\d+)?e\+\d+$/i.test(text) ? null : text)),
    cause: 'rounded_code',
  },
  name_en: half('name', 'en'),
  name_hi: half('name', 'hi'),
  category: { ...field('category', categoryNamed), cause: 'unknown_category' },
  brand: field('brand', oneLine),
  origin_country: field('originCountry', oneLine),
  pack_size: field('packSize', oneLine),
  price: amount('pricePaise'),
  mrp: amount('mrpPaise'),
  stock: { ...field('stock', parseCount), cause: 'doubtful_count' },
  hsn: field('hsn', parseHsn),
  gst_rate: field('gstRatePct', parseRate, (rate) => `${rate}%`),
  description_en: half('description', 'en', plainText),
  description_hi: half('description', 'hi', plainText),
  maker: field('maker', oneLine),
  family: field('familyKey', oneLine),
  crops: field('suitableCrops', listOf(cropNamed), (crops) => crops.join(', ')),
  soils: field('suitableSoils', listOf(soilNamed), (soils) => soils.join(', ')),
  dose_per_acre: field('dosePerAcre', parsePackSize, (dose) => `${dose.amount} ${dose.unit}`),
  active_ingredient_en: half('activeIngredient', 'en'),
  active_ingredient_hi: half('activeIngredient', 'hi'),
  toxicity: field('toxicity', (text) => Toxicity.safeParse(bare(text)).data),
  specs_en: {
    write: ({ specs = [] }) => writeSpecs(specs, 'en'),
    read: (text, { specs = [] }) => ({ specs: withEnglishSpecs(specs, text) }),
  },
  specs_hi: {
    write: ({ specs = [] }) => writeSpecs(specs, 'hi'),
    read: (text, product) => {
      const specs = withHindiSpecs(product.specs ?? [], text);
      return specs && { specs };
    },
  },
  call_to_order: flag('callToOrder'),
  active: flag('active'),
};
