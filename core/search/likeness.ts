import { difference, isOneSlip, SLIP, soundDistance } from './distance';
import { asInitials, asSingular } from './forms';
import { outline, plainSound, skeleton, soundKey, soundsOf } from './sounds';
import { isDevanagari, isNumber } from './words';

/** A word with all that is needed to compare it. */
export interface Word {
  text: string;
  /** The singular, or the initials that the word spells out. */
  base: string;
  isDevanagari: boolean;
  /** Empty for a number, which only ever matches itself. */
  sounds: string[];
  soundKeys: string[];
  /** Words that match by spelling or sound share one of these. */
  nearKeys: string[];
  /** The sound by which half-typed words are compared. Null if it is too short to tell. */
  startKey: string | null;
}

const unique = (keys: string[]): string[] => [...new Set(keys)];

function analyse(text: string): Word {
  const singular = asSingular(text);
  const base = asInitials(singular);
  const sounds = isNumber(text) ? [] : unique(unique([text, singular]).flatMap(soundsOf));
  const soundKeys = unique(sounds.map(soundKey));
  // ड़ is typed as d or as r.
  const skeletons = unique(sounds.flatMap((sound) => [sound, sound.replace(/(.)D/g, '$1r')])).map(
    (sound) => `~${skeleton(sound)}`,
  );
  const nearKeys = unique([base, ...soundKeys, ...skeletons]);
  const plain = plainSound(sounds[0] ?? '');
  const startKey = plain.length >= 3 ? plain : null;
  return { text, base, isDevanagari: isDevanagari(text), sounds, soundKeys, nearKeys, startKey };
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

/** Below this length, one slip turns most words into some other word. */
const SHORTEST_GUESS = 4;

function withOneLeftOut(key: string, shortest: number): string[] {
  if (key.length < shortest) return [];
  if (key.length === shortest) return [key];
  return [key, ...[...key].map((_, at) => key.slice(0, at) + key.slice(at + 1))];
}

/** Words that are one slip apart share one of these. */
export function slipKeys({ text, base, sounds }: Word): string[] {
  if (isNumber(text)) return [];
  return unique([
    ...[text, base].flatMap((form) => withOneLeftOut(form, 3)).map((key) => `-${key}`),
    ...sounds.flatMap((sound) => withOneLeftOut(outline(sound), 4)).map((key) => `?${key}`),
  ]);
}

export function soundsSame(one: Word, other: Word): boolean {
  return one.base === other.base || one.soundKeys.some((key) => other.soundKeys.includes(key));
}

function distanceAcrossScripts(one: Word, other: Word): number {
  const [roman, devanagari] = one.isDevanagari ? [other, one] : [one, other];
  return Math.min(
    ...roman.sounds.flatMap((typed) => devanagari.sounds.map((to) => soundDistance(typed, to))),
  );
}

/** The longer a word, the more loosely it can be spelt and still be no other word. */
function leeway(one: Word, other: Word): number {
  const roman = one.isDevanagari ? other : one;
  return Math.min(roman.text.length - 2, SLIP - 1);
}

/** How far `word` is from being what was typed, from 0; null if it is another word. */
export function matchCost(typed: Word, word: Word): number | null {
  if (typed.base === word.base) return 0;
  if (typed.isDevanagari === word.isDevanagari) return soundsSame(typed, word) ? 1 : null;
  const distance = distanceAcrossScripts(typed, word);
  return distance <= leeway(typed, word) || soundsSame(typed, word) ? 1 + distance : null;
}

const keyboardRows = 'qwertyuiop asdfghjkl zxcvbnm';

function isLikelySlip(typed: string, meant: string): boolean {
  if (!isOneSlip(typed, meant)) return false;
  if (typed.length > SHORTEST_GUESS || isDevanagari(typed)) return true;
  // In a short word a changed letter must be an easy one to hit: ures is urea, beer is not beej.
  const [was, is] = difference(typed, meant);
  if (was.length !== 1 || is.length !== 1) return true;
  return (
    /^[aeiou]+$/.test(was + is) ||
    keyboardRows.includes(was + is) ||
    keyboardRows.includes(is + was)
  );
}

/** How far `word` is from what was typed if the finger slipped once; null if one slip won't do. */
export function guessCost(typed: Word, word: Word): number | null {
  if (typed.text.length < SHORTEST_GUESS || isNumber(typed.text) || isNumber(word.text)) {
    return null;
  }
  if (typed.isDevanagari === word.isDevanagari) {
    if (isLikelySlip(typed.text, word.text)) return SLIP - 2;
    return isLikelySlip(typed.text, word.base) ? SLIP - 1 : null;
  }
  const distance = distanceAcrossScripts(typed, word);
  return distance <= Math.min(2 * leeway(typed, word) + 2, SLIP + 3) ? distance : null;
}

/** Whether `typed` could be the start of `word` in the other script, or in another spelling. */
export function soundsLikeStart({ startKey }: Word, word: Word): boolean {
  return startKey !== null && word.startKey?.startsWith(startKey) === true;
}
