import { asInitials, asSingular, chemicalKind } from './forms';
import { inRoman, outline, skeleton, soundKey, soundsOf, startKey } from './sounds';
import { isDevanagari, isNumber } from './split';

/** A word with all that is needed to compare it. */
export interface Word {
  text: string;
  /** The singular, or the initials that the word spells out. */
  base: string;
  /** The ways to type it that a finger may slip from, the likeliest first. */
  spellings: string[];
  isDevanagari: boolean;
  chemicalKind: number | null;
  /** Empty for a number, which only ever matches itself. */
  sounds: string[];
  soundKeys: string[];
  /** Words that match by spelling or sound share one of these. */
  nearKeys: string[];
  /** The sound by which half-typed words are compared. Null if it is too short to tell. */
  startKey: string | null;
}

const unique = (keys: string[]): string[] => [...new Set(keys)];

// Short codes such as SC and WG, and a key held down, say nothing by their sound.
const soundless = /^(?:[^aeiouy\W]{1,2}|([a-z])\1*)$/;

function analyse(text: string): Word {
  const singular = asSingular(text);
  const base = asInitials(singular);
  const sounds =
    isNumber(text) || soundless.test(text)
      ? []
      : unique(unique([text, singular]).flatMap(soundsOf));
  const soundKeys = unique(sounds.map(soundKey));
  // ड़ is typed as d or as r.
  const skeletons = unique(sounds.flatMap((sound) => [sound, sound.replace(/(.)D/g, '$1r')])).map(
    (sound) => `~${skeleton(sound)}`,
  );
  const [sound = ''] = sounds;
  return {
    text,
    base,
    spellings: [text, base, ...(isDevanagari(text) ? inRoman(text) : [])],
    isDevanagari: isDevanagari(text),
    chemicalKind: chemicalKind(singular),
    sounds,
    soundKeys,
    nearKeys: unique([base, ...soundKeys, ...skeletons]),
    startKey: startKey(sound),
  };
}

const REMEMBERED_WORDS = 10_000;
const remembered = new Map<string, Word>();

export function toWord(text: string): Word {
  let word = remembered.get(text);
  if (!word) {
    if (remembered.size >= REMEMBERED_WORDS) remembered.clear();
    remembered.set(text, (word = analyse(text)));
  }
  return word;
}

export function isNear(one: Word, other: Word): boolean {
  return one.nearKeys.some((key) => other.nearKeys.includes(key));
}

/** Remembers what a function gave for a word, for as long as the word itself is remembered. */
export function oncePerWord<Result>(work: (word: Word) => Result): (word: Word) => Result {
  const results = new WeakMap<Word, Result>();
  return (word) => {
    if (!results.has(word)) results.set(word, work(word));
    return results.get(word) as Result;
  };
}

function withOneLeftOut(key: string, shortest: number): string[] {
  if (key.length < shortest) return [];
  if (key.length === shortest) return [key];
  return [key, ...[...key].map((_, at) => key.slice(0, at) + key.slice(at + 1))];
}

/** Words that are one slip apart share one of these. */
export function slipKeys({ spellings, sounds }: Word): string[] {
  if (sounds.length === 0) return [];
  return unique([
    ...unique(spellings)
      .flatMap((spelling) => withOneLeftOut(spelling, 3))
      .map((key) => `-${key}`),
    ...sounds.flatMap((sound) => withOneLeftOut(outline(sound), 4)).map((key) => `?${key}`),
  ]);
}
