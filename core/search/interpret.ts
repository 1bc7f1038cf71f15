import { Category, categoryLabels } from '../catalogue/categories';
import type { Crop } from '../values/farming';
import type { Correction } from './api';
import { meaningsOf } from './meanings';
import type { QueryWord } from './query';
import { costs, guessesAt, type Reading, readingsOf } from './readings';
import { isTag, tag } from './terms';
import { wordsOf } from './split';
import { toWord, type Word } from './word';

/** A product matches when, for every typed word, it answers one of that word's readings. */
export type Condition = Reading[][];

interface WordMatch {
  word: Word;
  readings: Reading[];
  corrections: Correction[];
}

const categoryWords = Category.options.flatMap((category) =>
  wordsOf(Object.values(categoryLabels[category]).join(' ')).map((text) => ({ text, category })),
);

function withCategoryWords(terms: string[]): Word[] {
  const words = [...terms.filter((term) => !isTag(term)), ...categoryWords.map(({ text }) => text)];
  return [...new Set(words)].map(toWord);
}

/** Matches each word of a query with the shop's words, without guessing. */
export function matchWords(query: QueryWord[], shopTerms: string[]): WordMatch[] {
  const shopWords = withCategoryWords(shopTerms);
  return query.map((typed) => ({
    word: typed.word,
    readings: readingsOf(typed, shopWords),
    corrections: [],
  }));
}

/** With more unknown words than this, a query is not a slip but nonsense. */
const MOST_MISTYPED = 3;

/** Only a word that nothing matches is guessed at, and never one that the glossary knows. */
export function wordsToGuess(matches: WordMatch[]): Word[] {
  const unknown = matches
    .filter(({ word, readings }) => readings.length === 0 && meaningsOf(word).length === 0)
    .map(({ word }) => word);
  return unknown.length <= MOST_MISTYPED ? unknown : [];
}

export function withGuesses(matches: WordMatch[], shopTerms: string[]): WordMatch[] {
  const shopWords = withCategoryWords(shopTerms);
  const mistyped = wordsToGuess(matches);
  return matches.map((match) => {
    if (!mistyped.includes(match.word)) return match;
    const guesses = guessesAt(match.word, shopWords);
    return {
      word: match.word,
      readings: guesses.flatMap(({ readings }) => readings),
      corrections: guesses.map(({ used }) => ({ typed: match.word.text, used })),
    };
  });
}

/** A category's name finds all its products, after those that have the word in their own name. */
function asCategory(reading: Reading): Reading[] {
  return categoryWords
    .filter(({ text }) => meets([text], [[reading]]))
    .map(({ category }) => ({ terms: [tag('category', category)], cost: costs.inCategory }));
}

function cropsNamed({ word, corrections }: WordMatch): Crop[] {
  return [word, ...corrections.map(({ used }) => toWord(used))]
    .flatMap(meaningsOf)
    .flatMap(({ crop }) => crop ?? []);
}

/** In "gehu ki dawai" the crop says what the product is for, so one that suits wheat will do. */
export function conditionOf(matches: WordMatch[]): Condition {
  const crops = matches.map(cropsNamed);
  const namesMoreThanCrops = crops.some((named) => named.length === 0);
  return matches.map(({ readings }, at) => [
    ...readings,
    ...readings.flatMap(asCategory),
    ...(namesMoreThanCrops ? crops[at]! : []).map((crop) => ({
      terms: [tag('crop', crop)],
      cost: costs.suitsCrop,
    })),
  ]);
}

function withoutRepeats(readings: Reading[]): Reading[] {
  const dearestFirst = [...readings].sort((a, b) => b.cost - a.cost);
  return [...new Map(dearestFirst.map((it) => [`${it.terms} ${it.isStart}`, it])).values()];
}

const MAX_TIERS = 4;

/**
 * Ever wider conditions, from the closest reading of each word to all of them. A product's
 * relevance is the first tier that it meets, so no search has to score every match.
 */
export function tiersOf(condition: Condition): Condition[] {
  const words = condition.map((readings) => {
    const least = Math.min(...readings.map(({ cost }) => cost));
    return withoutRepeats(readings).map((it) => ({ ...it, cost: it.cost - least }));
  });
  const steps = [...new Set(words.flat().map(({ cost }) => cost))].sort((a, b) => a - b);
  return [...steps.slice(0, -1).slice(0, MAX_TIERS - 1), Infinity].map((most) =>
    words.map((readings) => readings.filter(({ cost }) => cost <= most)),
  );
}

export function meets(terms: string[], condition: Condition): boolean {
  const answers = ({ terms: wanted, isStart }: Reading): boolean =>
    wanted.every((want) => terms.some((term) => (isStart ? term.startsWith(want) : term === want)));
  return condition.every((readings) => readings.some(answers));
}
