import { soundsSame } from '../search/likeness';
import { wordsOf } from '../search/split';
import { toWord, type Word } from '../search/word';

function asOneWord(name: string): Word {
  return toWord(wordsOf(name).join(''));
}

/** The districts that a typed name means: by its spelling or, failing that, by its sound. */
export function districtsNamed(typed: string, districts: string[]): string[] {
  const wanted = asOneWord(typed);
  const spelt = districts.filter(
    (district) => district === typed || (wanted.text && asOneWord(district).text === wanted.text),
  );
  if (spelt.length > 0 || !wanted.text) return spelt;
  return districts.filter((district) => soundsSame(asOneWord(district), wanted));
}
