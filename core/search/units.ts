import { parsePackSize } from '../catalogue/packSize';
import { isNumber } from './split';

const shortNames: Record<string, string> = { '1g': 'g', '1000g': 'kg', '1ml': 'ml', '1000ml': 'l' };

/** After a number, kilo, kgs and किलो all become kg. Elsewhere a gram may be a pulse. */
export function withShortUnits(words: string[]): string[] {
  return words.map((word, at) => {
    const measure = isNumber(words[at - 1] ?? '') && parsePackSize(`1 ${word}`);
    return (measure && shortNames[measure.amount + measure.unit]) || word;
  });
}
