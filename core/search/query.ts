import { fillers } from './fillers';
import { meaningsOf, namesStarting, namesWith } from './meanings';
import { isNumber, wordsOf } from './split';
import { tag } from './terms';
import { withShortUnits } from './units';
import { oncePerWord, slipKeys, toWord, type Word } from './word';

export interface QueryWord {
  word: Word;
  /** What it may be part of: "phool gobhi" may be फूलगोभी, "d a p" DAP, and "ka b" ka beej. */
  longerWords: Word[];
  /** The last word may be half typed. */
  isOpen: boolean;
}

/** A query of more words than this was pasted, so its spaces are where they belong. */
const LONGEST_TYPED = 12;

/** Two words make one, even around a filler as in "pani ki motor". Three must be initials. */
function asOneWord(run: string[]): Word[] {
  if (run.length === 3 && run.every((text) => text.length <= 2)) return [toWord(run.join(''))];
  const ends = [run[0]!, run.at(-1)!];
  const isFiller = (text: string): boolean => fillers.has(text);
  return !ends.some(isFiller) && run.slice(1, -1).every(isFiller) ? [toWord(ends.join(''))] : [];
}

const postposition = /^(?:k[aei]|liye|क[ाेी]|लिए)$/;
const afterPostposition = 'liye beej bij khad dawa लिए बीज खाद दवा'.split(' ');

/** A letter or two name nothing, but after "gehu ka" they most likely start one of a few words. */
function likelyLastWord(typed: string[]): string | undefined {
  if (!postposition.test(typed.at(-2) ?? '')) return undefined;
  return afterPostposition.find((text) => text.startsWith(typed.at(-1)!));
}

/** The words of a query that a product must match. */
export function parseQuery(query: string): QueryWord[] {
  const typed = withShortUnits(wordsOf(query));
  const compoundsAt = (at: number): Word[] =>
    [-2, -1, 0]
      .flatMap((back) => [2, 3].map((length) => [at + back, at + back + length] as const))
      .filter(([start, end]) => start >= 0 && end > at && end <= typed.length)
      .map(([start, end]) => typed.slice(start, end))
      .filter((run) => !run.some(isNumber))
      .flatMap(asOneWord);

  const words = typed.map((text, at) => ({
    word: toWord(text),
    longerWords: typed.length <= LONGEST_TYPED ? compoundsAt(at) : [],
    isOpen: at === typed.length - 1 && !isNumber(text),
  }));
  const likely = likelyLastWord(typed);
  if (likely && fillers.has(likely)) words.pop();
  else if (likely) words.at(-1)!.longerWords.push(toWord(likely));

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
  const words = query.flatMap(({ word, longerWords }) => [word, ...longerWords]);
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
    const halves = halvesOf(word).flat();
    return [...own, ...halves, ...[...names, ...halves.map(toWord)].flatMap(keysOfMeanings)];
  });
  return { keys, textStart: null, soundStart: null };
}
