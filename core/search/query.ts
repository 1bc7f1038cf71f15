import { fillers } from './glossary';
import { meaningsOf, namesStarting, namesWith } from './meanings';
import { isNumber, wordsOf } from './split';
import { tag } from './terms';
import { withShortUnits } from './units';
import { oncePerWord, slipKeys, toWord, type Word } from './word';

export interface QueryWord {
  word: Word;
  /** This word run together with its neighbours: "phool gobhi" may be फूलगोभी, "d a p" DAP. */
  compounds: Word[];
  /** The last word may be half typed. */
  isOpen: boolean;
}

/** A query of more words than this was pasted, so its spaces are where they belong. */
const LONGEST_TYPED = 12;

/** The words of a query that a product must match. */
export function parseQuery(query: string): QueryWord[] {
  const typed = withShortUnits(wordsOf(query));
  const compoundsAt = (at: number): Word[] =>
    [-2, -1, 0]
      .flatMap((back) => [2, 3].map((length) => [at + back, at + back + length] as const))
      .filter(([start, end]) => start >= 0 && end > at && end <= typed.length)
      .map(([start, end]) => typed.slice(start, end))
      .filter((run) => !run.some(isNumber))
      .filter((run) =>
        run.length === 2
          ? !run.some((text) => fillers.has(text))
          : run.every((text) => text.length <= 2),
      )
      .map((run) => toWord(run.join('')));

  const words = typed.map((text, at) => ({
    word: toWord(text),
    compounds: typed.length <= LONGEST_TYPED ? compoundsAt(at) : [],
    isOpen: at === typed.length - 1 && !isNumber(text),
  }));
  const telling = words.filter(({ word }) => !fillers.has(word.text));
  return telling.length > 0 ? telling : words;
}

export const guessKeys = oncePerWord((word) => [...word.nearKeys, ...slipKeys(word)]);

const SHORTEST_HALF = 3;

/** The ways to read a word as two whose space was missed. */
export function halvesOf({ text }: Word): [string, string][] {
  if (isNumber(text)) return [];
  return [...text]
    .map((_, at): [string, string] => [text.slice(0, at), text.slice(at)])
    .filter((halves) => halves.every((half) => half.length >= SHORTEST_HALF));
}

const keysOfMeanings = oncePerWord((word) =>
  meaningsOf(word).flatMap(({ phrases, crop }) => [
    ...phrases.flat().flatMap(({ base, soundKeys }) => [base, ...soundKeys]),
    ...(crop ? [tag('crop', crop)] : []),
  ]),
);

/** Which of the shop's words to fetch, so that a query is never compared with them all. */
export interface Lookup {
  keys: string[];
  textStart: string | null;
  soundStart: string | null;
}

export function lookupForMatches(query: QueryWord[]): Lookup {
  const open = query.find(({ isOpen }) => isOpen)?.word;
  const words = query.flatMap(({ word, compounds }) => [word, ...compounds]);
  return {
    keys: [
      ...words.flatMap((word) => word.nearKeys),
      ...[...words, ...(open ? namesStarting(open) : [])].flatMap(keysOfMeanings),
    ],
    textStart: open?.text ?? null,
    soundStart: open?.startKey ?? null,
  };
}

export function lookupForGuesses(unmatched: Word[]): Lookup {
  const keys = unmatched.flatMap((word) => {
    const own = guessKeys(word);
    const names = new Set(namesWith(own).map((name) => name.word));
    return [...own, ...[...names].flatMap(keysOfMeanings), ...halvesOf(word).flat()];
  });
  return { keys, textStart: null, soundStart: null };
}
