import type { Crop } from '../values/farming';
import { glossary } from './glossary';
import { slipKeys, soundsLikeStart, toWord, type Word } from './likeness';
import { wordsOf } from './words';

export interface Meaning {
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
export function namesStarting(typed: Word): Word[] {
  if (typed.startKey === null) return [];
  return index().names.filter(
    (name) => name.text.startsWith(typed.text) || soundsLikeStart(typed, name),
  );
}
