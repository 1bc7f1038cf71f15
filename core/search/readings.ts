import { areOtherIngredients } from './ingredients';
import { guessCost, matchCost, soundsLikeStart, soundsSame } from './likeness';
import { isSpellingOf, meaningsOf, namesStarting, namesWith } from './meanings';
import { guessKeys, halvesOf, type QueryWord } from './query';
import { isNear, toWord, type Word } from './word';

/** One way in which a product can answer a typed word. */
export interface Reading {
  /** The product must have them all. */
  terms: string[];
  /** Any term that starts so will do. */
  isStart?: boolean;
  /** Lower is closer to what was typed. */
  cost: number;
}

export const costs = { meaning: 1, textStart: 12, soundStart: 13, inCategory: 30, suitsCrop: 30 };

/** A match is dropped when another in its script is closer by more than this. */
const MATCH_SPREAD = 3;
const GUESS_SPREAD = 1;
const MAX_GUESSES = 3;

interface Scored {
  word: Word;
  cost: number;
}

function closest(words: Word[], costOf: (word: Word) => number | null, spread: number): Scored[] {
  const scored = words
    .flatMap((word) => {
      const cost = costOf(word);
      return cost === null ? [] : [{ word, cost }];
    })
    .sort((a, b) => a.cost - b.cost || (a.word.text < b.word.text ? -1 : 1));
  return scored.filter(({ cost }) => cost <= scored[0]!.cost + spread);
}

function bySound(typed: Word, shopWords: Word[]): Reading[] {
  const near = shopWords.filter((word) => isNear(typed, word) && !areOtherIngredients(typed, word));
  const ownScript = near.filter((word) => word.isDevanagari === typed.isDevanagari);
  const otherScript = near.filter((word) => word.isDevanagari !== typed.isDevanagari);
  const across = closest(otherScript, (word) => matchCost(typed, word), MATCH_SPREAD);
  // "tracter" is ट्रैक्टर by sound, and so also the "tractor" of a product without Hindi text.
  const bridged = (word: Word): number | null =>
    guessCost(typed, word) === null || ownScript.some((own) => own.base === typed.base)
      ? null
      : (across.find((match) => matchCost(match.word, word) !== null)?.cost ?? null);
  const within = closest(ownScript, (word) => matchCost(typed, word) ?? bridged(word), Infinity);
  return [...within, ...across].map(({ word, cost }) => ({ terms: [word.text], cost }));
}

function byMeaning(typed: Word, shopWords: Word[]): Reading[] {
  const spellings = (wanted: Word): string[] =>
    shopWords.filter((word) => isSpellingOf(wanted, word)).map(({ text }) => text);
  return meaningsOf(typed)
    .flatMap(({ phrases }) => phrases)
    .flatMap((phrase) =>
      phrase.reduce<string[][]>(
        (starts, word) => spellings(word).flatMap((text) => starts.map((s) => [...s, text])),
        [[]],
      ),
    )
    .map((terms) => ({ terms, cost: costs.meaning }));
}

function asWhole(typed: Word, shopWords: Word[]): Reading[] {
  return [...bySound(typed, shopWords), ...byMeaning(typed, shopWords)];
}

function asPartOf(longer: Word, shopWords: Word[]): Reading[] {
  const same = shopWords.filter((word) => soundsSame(longer, word));
  return [...bySound(longer, same), ...byMeaning(longer, shopWords)];
}

function asStart(typed: Word, shopWords: Word[]): Reading[] {
  const isSpelt = ({ text }: Word): boolean => text.startsWith(typed.text);
  const bySpelling = shopWords.some((word) => isSpelt(word) && word.base !== typed.base)
    ? [{ terms: [typed.text], isStart: true, cost: costs.textStart }]
    : [];
  const others = [
    ...shopWords
      .filter((word) => !isSpelt(word) && soundsLikeStart(typed, word))
      .map(({ text }) => [text]),
    ...namesStarting(typed).flatMap((name) => byMeaning(name, shopWords).map(({ terms }) => terms)),
  ];
  return [...bySpelling, ...others.map((terms) => ({ terms, cost: costs.soundStart }))];
}

/** The readings that need no guess: by spelling, sound or meaning, whole or half typed. */
export function readingsOf({ word, longerWords, isOpen }: QueryWord, shopWords: Word[]): Reading[] {
  const whole = [
    ...asWhole(word, shopWords),
    ...longerWords.flatMap((longer) => asPartOf(longer, shopWords)),
  ];
  // Whoever types "dhan" wants paddy, not the start of dhaniya.
  const meanings = whole.length > 0 ? meaningsOf(word) : [];
  if (!isOpen || meanings.some(({ crop }) => crop)) return whole;
  const starts = asStart(word, shopWords);
  const isKnown = meanings.length > 0 || whole.some(({ cost }) => cost === 0);
  return [...whole, ...(isKnown ? starts.filter(({ isStart }) => isStart) : starts)];
}

interface Guess {
  used: string;
  readings: Reading[];
}

function asTwoWords(typed: Word, shopWords: Word[]): Guess[] {
  const waysToSay = (half: string): string[][] => [
    ...(shopWords.some(({ text }) => text === half) ? [[half]] : []),
    ...byMeaning(toWord(half), shopWords).map(({ terms }) => terms),
  ];
  return halvesOf(typed)
    .map(([first, second]) => ({
      used: `${first} ${second}`,
      readings: waysToSay(first).flatMap((start) =>
        waysToSay(second).map((end) => ({ terms: [...start, ...end], cost: 0 })),
      ),
    }))
    .filter(({ readings }) => readings.length > 0)
    .slice(0, 1);
}

/** What may have been meant by a word that matched nothing. */
export function guessesAt(typed: Word, shopWords: Word[]): Guess[] {
  const names = namesWith(guessKeys(typed)).map(({ word }) => word);
  const candidates = [...new Set([...shopWords, ...names])];
  const costIfSold = (word: Word): number | null => {
    const cost = guessCost(typed, word);
    if (cost === null || areOtherIngredients(typed, word)) return null;
    return asWhole(word, shopWords).length > 0 ? cost : null;
  };
  const likeliest = closest(candidates, costIfSold, GUESS_SPREAD);
  const guesses = likeliest
    .filter(
      ({ word }, at) => !likeliest.slice(0, at).some((it) => matchCost(it.word, word) !== null),
    )
    .slice(0, MAX_GUESSES)
    .map(({ word, cost }) => ({
      used: word.text,
      readings: asWhole(word, shopWords).map((it) => ({ ...it, cost: cost + it.cost })),
    }));
  return guesses.length > 0 ? guesses : asTwoWords(typed, shopWords);
}
