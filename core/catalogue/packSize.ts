import { toAsciiDigits } from '../values/digits';
import type { Language } from '../values/language';
import { groupDigits } from '../values/money';
import type { Quantity } from './productInput';

interface Measure extends Quantity, Record<Language, string> {
  spellings: string[];
}

function measure(amount: number, unit: Quantity['unit'], names: string): Measure {
  const spellings = names.split(' ');
  const [en = '', hi = ''] = spellings;
  return { amount, unit, en, hi, spellings: spellings.map((name) => name.toLowerCase()) };
}

// Each list starts with the English and the Hindi name that the app shows.
const gram = measure(1, 'g', 'g ग्राम gm gms gr gram grams');
const kilo = measure(1000, 'g', 'kg किलो kgs kilo kilos kilogram kilograms किलोग्राम किग्रा');
const millilitre = measure(1, 'ml', 'ml मिली millilitre millilitres मिलीलीटर एमएल');
const litre = measure(1000, 'ml', 'L लीटर lt lit ltr ltrs litre litres liter liters');
const piece = measure(1, 'piece', 'pcs नग pc piece pieces unit units nos पीस');
const measures = [
  gram,
  kilo,
  measure(100_000, 'g', 'quintal क्विंटल quintals qtl'),
  millilitre,
  litre,
  piece,
  measure(1, 'piece', 'seeds बीज seed'),
  measure(1, 'piece', 'plant पौधा sapling plantlet'),
  measure(1, 'piece', 'plants पौधे saplings plantlets'),
];

/** The measure that prices are compared in, and the one for amounts smaller than that. */
const shownIn: Record<Quantity['unit'], [large: Measure, small: Measure]> = {
  g: [kilo, gram],
  ml: [litre, millilitre],
  piece: [piece, piece],
};

export function measureNamed(word: string): Measure | undefined {
  return measures.find(({ spellings }) => spellings.includes(word.toLowerCase()));
}

const NUMBER = String.raw`(?:[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}|\d+)(?:\.\d+)?|\.\d+`;
const WORD = String.raw`[^\s\d.,(×*]+`;
const CONTAINER = 'bag|sack|pack|packet|pouch|bottle|can|tin|box|बोरी|बैग|पैक|पैकेट|बोतल|डिब्बा';
const packPattern = new RegExp(
  String.raw`^(?:(\d+) ?[x×*] ?)?(${NUMBER}) ?(${WORD}?)\.?(?: (?:${CONTAINER})s?)?` +
    String.raw`(?: ?[x×*] ?(\d+)|,? \(?pack of (\d+)\)?)?$`,
  'i',
);

/** How much a pack holds, from text such as `500gm`, `१ लीटर` or `2 x 250 ml`. Null if in doubt. */
export function parsePackSize(text: string): Quantity | null {
  const tidy = toAsciiDigits(text).trim().replace(/\s+/g, ' ');
  const [, before = 1, number = '', word = '', after = 1, packOf = 1] =
    packPattern.exec(tidy) ?? [];
  const named = measureNamed(word);
  if (!named) return null;
  const packs = Number(before) * Number(after) * Number(packOf);
  const amount = toThousandths(Number(number.replaceAll(',', '')) * named.amount * packs) / 1000;
  return amount > 0 ? { amount, unit: named.unit } : null;
}

/** Amounts are added and compared as whole thousandths, where 0.1 + 0.2 is exactly 0.3. */
export function toThousandths(amount: number): number {
  return Math.round(amount * 1000);
}

/** A pack size as staff wrote it, with its unit in Hindi for those who read Hindi. */
export function packSizeIn(text: string, language: Language): string {
  if (language === 'en') return text;
  return text.replace(/(\d) ?([a-z]+)/gi, (written, digit: string, word: string) => {
    const named = measureNamed(word);
    return named ? `${digit} ${named.hi}` : written;
  });
}

/** `750 g`, `2.5 kg` or `1,200 L`. */
export function formatQuantity({ amount, unit }: Quantity, language: Language): string {
  const [large, small] = shownIn[unit];
  const shown = amount < large.amount ? small : large;
  const [whole, fraction] = String(toThousandths(amount / shown.amount) / 1000).split('.');
  return `${groupDigits(Number(whole))}${fraction ? `.${fraction}` : ''} ${shown[language]}`;
}

/** What a kilogram, a litre or one piece costs in a pack of this size. */
export function unitPricePaise(pricePaise: number, { amount, unit }: Quantity): number {
  return Math.round((pricePaise * shownIn[unit][0].amount) / amount);
}
