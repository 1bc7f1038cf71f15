/** The cost of a sound that is plainly wrong, missing or out of place. */
export const SLIP = 10;

/** For a sound read from Roman letters: the Devanagari sounds that it may stand for, and the cost. */
const standsFor: Record<string, Record<string, number>> = {
  a: { '@': 0, E: 1, O: 1, e: 2, o: 4, Y: 5, W: 4, i: 6, u: 6 },
  e: { E: 1, '@': 2, i: 2, a: 5, Y: 4, y: 3 },
  i: { Y: 1, e: 3, '@': 4, y: 1, E: 5, a: 7 },
  o: { O: 0, W: 1, '@': 2, a: 3, u: 3, v: 4 },
  u: { '@': 1, o: 3, a: 4, W: 3, v: 3 },
  E: { e: 0, Y: 0, a: 3, i: 4, '@': 4 },
  O: { o: 0, W: 0, a: 1, '@': 2 },
  W: { o: 1, O: 1, u: 2, '@': 3, a: 4 },
  Y: { E: 1, e: 3, i: 3 },
  y: { i: 2, Y: 3, e: 3 },
  v: { b: 4, u: 4, o: 4 },
  b: { v: 4 },
  d: { D: 0 },
  r: { D: 3 },
  n: { N: 0, m: 7 },
  m: { N: 2 },
  s: { S: 2, j: 3 },
  S: { s: 2, j: 6 },
  z: { j: 0, s: 4 },
  C: { k: 5, S: 4 },
  g: { j: 7 },
  h: { H: 0 },
  H: { h: 0 },
};

/** Sounds that one script often writes where the other has nothing. */
const spareInRoman: Record<string, number> = {
  a: 2,
  e: 3,
  H: 2,
  h: 4,
  y: 4,
  i: 5,
  u: 5,
  o: 6,
  v: 7,
};
// prettier-ignore
const spareInDevanagari: Record<string, number> = {
  '@': 0, H: 2, N: 3, y: 3, a: 4, h: 5, i: 5, e: 6, u: 6, o: 7, v: 7,
};

// Most look-ups below find nothing, which an object takes far longer to say than a map.
const toMap = (costs: Record<string, number>): Map<string, number> =>
  new Map(Object.entries(costs));
const costToAdd = toMap(spareInRoman);
const costToDrop = toMap(spareInDevanagari);
const costToChange = new Map(Object.entries(standsFor).map(([sound, to]) => [sound, toMap(to)]));

const openingConsonants = /^[^aeiouEOYW@]+/;

/** How far a Roman spelling's sound is from a Devanagari word's: a weighted edit distance. */
export function soundDistance(roman: string, devanagari: string): number {
  // The vowel after the opening consonant tells the most: मटर, मोटर and मीटर differ in nothing else.
  const firstVowel = openingConsonants.exec(devanagari)?.[0].length;
  const dropped = [...devanagari].map((sound) => costToDrop.get(sound) ?? SLIP);
  let twoAbove: number[] = [];
  let above = [0];
  dropped.forEach((cost, j) => above.push(above[j]! + cost));

  for (let i = 0; i < roman.length; i++) {
    const typed = roman[i]!;
    const added = costToAdd.get(typed) ?? SLIP;
    const meanings = costToChange.get(typed);
    const row = [above[0]! + added];
    for (let j = 0; j < devanagari.length; j++) {
      const meant = devanagari[j]!;
      const changed = typed === meant ? 0 : (meanings?.get(meant) ?? SLIP);
      const isSwap = i > 0 && j > 0 && typed === devanagari[j - 1] && roman[i - 1] === meant;
      row.push(
        Math.min(
          above[j]! + (j === firstVowel ? Math.min(2 * changed, SLIP) : changed),
          above[j + 1]! + added,
          row[j]! + dropped[j]!,
          isSwap ? twoAbove[j - 1]! + SLIP : Infinity,
        ),
      );
    }
    [twoAbove, above] = [above, row];
  }
  return above[devanagari.length]!;
}

/** What is left of two words once their common start and end are taken away. */
function difference(one: string, other: string): [string, string] {
  const shorter = Math.min(one.length, other.length);
  let start = 0;
  while (start < shorter && one[start] === other[start]) start++;
  let end = 0;
  while (start + end < shorter && one.at(-1 - end) === other.at(-1 - end)) end++;
  return [one.slice(start, one.length - end), other.slice(start, other.length - end)];
}

const keyboardRows = 'qwertyuiop asdfghjkl zxcvbnm';
const SHORT_WORD = 4;

/** Whether one letter was added, left out, changed, or swapped with the next. */
export function isOneSlip(typed: string, meant: string): boolean {
  if (Math.abs(typed.length - meant.length) > 1) return false;
  const [was, is] = difference(typed, meant);
  if (was.length > 1 || is.length > 1) return was.length === 2 && is === was[1]! + was[0]!;
  if (typed.length > SHORT_WORD || was === '') return true;
  // In a short word the wrong letter must be an easy one to hit: ures is urea, beer is not beej.
  const isEasyFor = (letter: string): boolean =>
    /^[aeiou]+$/.test(was + letter) ||
    [was + letter, letter + was].some((pair) => keyboardRows.includes(pair));
  return !/[a-z]/.test(was) || [...(is || meant)].some(isEasyFor);
}
