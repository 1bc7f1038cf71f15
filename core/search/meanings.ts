import type { Crop } from '../values/farming';
import { glossary } from './glossary';
import { soundsLikeStart, soundsSame } from './likeness';
import { wordsOf } from './split';
import { oncePerWord, slipKeys, toWord, type Word } from './word';

interface Meaning {
  /** Each way to say it, as the words that a product must all have. */
  phrases: Word[][];
  crop?: Crop;
}

interface Name {
  word: Word;
  meaning: Meaning;
}

const runTogether = (name: string): Word => toWord(wordsOf(name).join(''));

function phrasesOf(name: string): Word[][] {
  const words = wordsOf(name).map(toWord);
  return words.length > 1 ? [words, [runTogether(name)]] : [words];
}

interface Index {
  names: Word[];
  byKey: Map<string, Name[]>;
}

function indexGlossary(): Index {
  const index: Index = { names: [], byKey: new Map() };
  for (const { names, narrower, crop } of glossary) {
    const meaning = { phrases: [...names, ...narrower].flatMap(phrasesOf), crop };
    for (const word of names.map(runTogether)) {
      index.names.push(word);
      for (const key of [...word.nearKeys, ...slipKeys(word)]) {
        index.byKey.set(key, [...(index.byKey.get(key) ?? []), { word, meaning }]);
      }
    }
  }
  return index;
}

// Built by the first search, so that the app does not pay for it at launch.
let built: Index | undefined;
const index = (): Index => (built ??= indexGlossary());

/** The glossary's names that have any of these keys. */
export function namesWith(keys: string[]): Name[] {
  return keys.flatMap((key) => index().byKey.get(key) ?? []);
}

/** The glossary's names that a half-typed word may become, so that "tamat" finds "Tomato". */
export const namesStarting = oncePerWord((typed): Word[] => {
  if (typed.startKey === null) return [];
  return index().names.filter(
    (name) => name.text.startsWith(typed.text) || soundsLikeStart(typed, name),
  );
});

export const meaningsOf = oncePerWord((word): Meaning[] => {
  const names = namesWith(word.nearKeys).filter((name) => isSpellingOf(name.word, word));
  return [...new Set(names.map((name) => name.meaning))];
});

const SHORT_NAME = 5;
const LONG_SPELLING = 6;

/** Roman letters often leave out the h of भ or छ, which a long word can spare: phool gobi. */
function lacksOnlyBreath(word: Word, name: Word): boolean {
  if (word.isDevanagari || word.text.length < LONG_SPELLING) return false;
  const keys = ({ soundKeys }: Word): string[] => soundKeys.map((key) => key.replace(/H/g, ''));
  return keys(word).some((key) => key.length >= SHORT_NAME && keys(name).includes(key));
}

/** A short English name must be spelt right, since "rise" is not rice. */
export function isSpellingOf(name: Word, word: Word): boolean {
  const isStrict = !name.isDevanagari && !word.isDevanagari && name.text.length <= SHORT_NAME;
  if (isStrict) return name.base === word.base;
  return soundsSame(name, word) || (name.isDevanagari && lacksOnlyBreath(word, name));
}
