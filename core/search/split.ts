import { toAsciiDigits } from '../values/digits';

// Folded by table, since `normalize` has crashed Hermes on Android.
const plainLetters = {
  a: 'àáâãäåā',
  c: 'ç',
  e: 'èéêëē',
  i: 'ìíîïī',
  n: 'ñ',
  o: 'òóôõöøō',
  u: 'ùúûüū',
  क: '\u0958',
  ख: '\u0959',
  ग: '\u095a',
  ज: '\u095b',
  ड: '\u095c',
  ढ: '\u095d',
  फ: '\u095e',
  य: '\u095f',
  न: '\u0929',
  र: '\u0931',
  ल: '\u0933\u0934',
  'ं': 'ँ',
};
const plainLetterOf = new Map(
  Object.entries(plainLetters).flatMap(([plain, marked]) =>
    [...marked].map((letter) => [letter, plain] as const),
  ),
);

// Apostrophes, accents, the nukta, and the invisible joiners that Hindi keyboards leave in words.
const silentMarks = /['’\u00ad\u200b-\u200f\u2060\ufeff]|[\u0300-\u036f]|\u093c/g;
const halfNasal = /[ङञणन]्(?=[क-घच-झट-ढत-धशषस])|म्(?=[पफबभ])/g;

/** One spelling for all the ways in which the same letters can be typed. */
function fold(text: string): string {
  return toAsciiDigits(text.toLowerCase())
    .replace(silentMarks, '')
    .replace(/[^ -~]/g, (letter) => plainLetterOf.get(letter) ?? letter)
    .replace(halfNasal, 'ं');
}

/** Rewrites 19-19-19, 19.19.19 and 19 19 19 as 19:19:19, 24D as 2,4-D, and 1,000 as 1000. */
function joinGrades(text: string): string {
  return text
    .replace(/((?:^|[^\w.,:-])2)[. ]?4(?=[ -]?(?:d\b|डी(?![\u0900-\u0963])))/g, '$1:4')
    .replace(/\d+(?:,\d\d)*(?:,\d{3})+(?!\d)/g, (amount) => amount.replace(/,/g, ''))
    .replace(/\d+(?:\.\d+){2,}/g, (grade) => grade.replace(/\./g, ':'))
    .replace(/(\d)(?: ?[-:;/_*+\u2010-\u2015] ?|,|ः)(?=\d)/g, '$1:')
    .replace(/(^|[^\d:.])(\d\d?),? (\d\d?),? (\d\d?)(?![\d:]|\.\d)/g, '$1$2:$3:$4');
}

function withoutSpareZeros(grade: string): string {
  return grade
    .split(':')
    .map((part) => part.replace(/^0+(?=\d)/, '').replace(/\.0+$|(\.\d*[1-9])0+$/, '$1'))
    .join(':');
}

// A number or grade, or a run of Roman, Devanagari or other letters with their vowel signs.
const wordPattern =
  /\d+(?:[.:]\d+)*|[a-z]+|[\u0900-\u0963]+|[\u0370-\u08ff\u0980-\u1fff\u3040-\ud7a3]+/g;
const MAX_WORD_LENGTH = 40;

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

export function isDevanagari(word: string): boolean {
  return /^[\u0900-\u0963]/.test(word);
}

/** The words of a product or a query. Both are split here, so that they always agree. */
export function wordsOf(text: string): string[] {
  const words = joinGrades(fold(text).replace(/\s+/g, ' ')).match(wordPattern) ?? [];
  return words.map((word) =>
    isNumber(word) ? withoutSpareZeros(word) : word.slice(0, MAX_WORD_LENGTH),
  );
}

const LONGEST_GRADE = 4;

/** What finds a grade such as 12:32:16: itself, any run of its numbers, and 123216. */
export function partsOfGrade(grade: string): string[] {
  const numbers = grade.split(':');
  const runs = numbers.flatMap((_, start) =>
    numbers
      .slice(start, start + LONGEST_GRADE)
      .map((_, extra) => numbers.slice(start, start + extra + 1).join(':')),
  );
  const unpunctuated = runs
    .filter((run) => /^\d\d(:\d\d?){2,}$/.test(run))
    .flatMap((run) => [run, run.replace(/:(?=\d\b)/g, ':0')])
    .map((run) => run.replace(/:/g, ''))
    .filter((digits) => digits.length >= 5);
  return [grade, ...runs, ...unpunctuated];
}
