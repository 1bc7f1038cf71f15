import { isOneSlip, SLIP, soundDistance } from './distance';
import { skeleton } from './sounds';
import type { Word } from './word';

function areOtherChemicals({ chemicalKind: one }: Word, { chemicalKind: other }: Word): boolean {
  return one !== null && other !== null && one !== other;
}

export function soundsSame(one: Word, other: Word): boolean {
  return one.base === other.base || one.soundKeys.some((key) => other.soundKeys.includes(key));
}

/** Whether `typed` could be the start of `word`. Two Roman spellings must agree by letter. */
export function soundsLikeStart(typed: Word, word: Word): boolean {
  if (typed.startKey === null || !(typed.isDevanagari || word.isDevanagari)) return false;
  return word.startKey?.startsWith(typed.startKey) === true;
}

// By the Roman word's length: the longer it is, the looser it can be and still be no other word.
const mostForMatch = [0, 0, 0, 1, 2, 3, 4, 5, 6, 7, 8];
const mostForGuess = [0, 0, 0, 0, 2, 4, 6, 8, 10, 12, 13];

function limitFor(limits: number[], length: number): number {
  return limits[Math.min(length, limits.length - 1)]!;
}

function leastDistance(roman: string[], devanagari: string[]): number {
  return Math.min(...roman.flatMap((sound) => devanagari.map((to) => soundDistance(sound, to))));
}

function distanceWithin(limits: number[], one: Word, other: Word): number | null {
  const [roman, devanagari] = one.isDevanagari ? [other, one] : [one, other];
  const distance = leastDistance(roman.sounds, devanagari.sounds);
  return distance <= limitFor(limits, roman.text.length) ? distance : null;
}

/** How far `word` is from being what was typed, from 0; null if it is another word. */
export function matchCost(typed: Word, word: Word): number | null {
  if (typed.base === word.base) return 0;
  if (areOtherChemicals(typed, word)) return null;
  const isSame = soundsSame(typed, word);
  if (typed.isDevanagari === word.isDevanagari) return isSame ? 1 : null;
  const distance = distanceWithin(isSame ? [Infinity] : mostForMatch, typed, word);
  return distance === null ? null : 1 + distance;
}

const SHORTEST_BY_EAR = 6;

/** An English word spelt as a Hindi speaker hears it: jipsam for gypsum. */
function distanceByEar(typed: Word, word: Word): number | null {
  const length = Math.min(typed.text.length, word.text.length);
  if (length < SHORTEST_BY_EAR) return null;
  const heard = typed.sounds[0]!.replace(/(?!^)a(?!$)/g, '@');
  const distance = leastDistance(word.sounds, [heard, heard.replace(/E/g, 'Y')]);
  return distance <= limitFor(mostForMatch, length) ? distance : null;
}

/** So many consonants name one word whatever its vowels: chlorpyrifos, क्लोरोपायरीफास. */
const TELLING_CONSONANTS = 7;

function sharesLongSkeleton(one: Word, other: Word): boolean {
  return one.sounds
    .map(skeleton)
    .some((it) => it.length >= TELLING_CONSONANTS && other.sounds.map(skeleton).includes(it));
}

/** Below this length, one slip turns most words into some other word. */
const SHORTEST_GUESS = 4;

/** How far `word` is from what was typed if the finger slipped once; null if one slip won't do. */
export function guessCost(typed: Word, word: Word): number | null {
  if (typed.text.length < SHORTEST_GUESS || areOtherChemicals(typed, word)) return null;
  if (typed.sounds.length === 0 || word.sounds.length === 0) return null;
  const slipped = word.spellings.findIndex((it) => isOneSlip(typed.text, it));
  if (slipped >= 0) return slipped;
  if (!typed.isDevanagari && !word.isDevanagari) return distanceByEar(typed, word);
  if (typed.isDevanagari && sharesLongSkeleton(typed, word)) return SLIP;
  // The र under a letter takes two keys, and speech often drops it: टैक्टर.
  if (word.isDevanagari && typed.isDevanagari) {
    return typed.text === word.text.replace('्र', '') ? 1 : null;
  }
  const distance = distanceWithin(mostForGuess, typed, word);
  // In Devanagari, abamectin is one letter from emamectin, so no whole sound may be wrong.
  return distance === null || (typed.isDevanagari && distance >= SLIP) ? null : distance;
}
