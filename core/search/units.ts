import { measureNamed } from '../catalogue/packSize';
import { isNumber } from './split';

/** After a number, kilo, kgs and किलो all become kg. Elsewhere a gram may be a pulse. */
export function withShortUnits(words: string[]): string[] {
  return words.map((word, at) => {
    const measure = isNumber(words[at - 1] ?? '') ? measureNamed(word) : undefined;
    return measure?.en.toLowerCase() ?? word;
  });
}
