import fc from 'fast-check';
import { expect, test } from 'vitest';
import { partsOfGrade, wordsOf } from './split';

test.each([
  ['कीटनाशक दवा।', ['कीटनाशक', 'दवा']],
  ['गेहूँ', ['गेहूं']],
  ['प्या\u095b प्याज\u093c', ['प्याज', 'प्याज']],
  ['पम्प भिण्डी', ['पंप', 'भिंडी']],
  ['ट्\u200dरैक्टर', ['ट्रैक्टर']],
  ["Farmer's Jalapeño", ['farmers', 'jalapeno']],
  ['HD-2967 hd२९६७', ['hd', '2967', 'hd', '2967']],
  ['2,4-D 58%', ['2:4', 'd', '58']],
  ['18.50% SC, 1,000 ml', ['18.5', 'sc', '1000', 'ml']],
  ['00:52:34 1 kg', ['0:52:34', '1', 'kg']],
  ['%_&|!🌾', []],
])('%s is split into its words', (text, words) => {
  expect(wordsOf(text)).toEqual(words);
});

test('a grade is one word however it is punctuated', () => {
  const number = fc.nat(99);
  const mark = fc.constantFrom(':', '-', ' ', '.', '/', ' - ', ': ', ',', '–', 'ः');
  fc.assert(
    fc.property(fc.tuple(number, number, number), mark, (numbers, between) => {
      expect(wordsOf(`NPK ${numbers.join(between)}`)).toEqual(['npk', numbers.join(':')]);
    }),
  );
});

test('a grade is found by its numbers in their own order only', () => {
  expect(new Set(partsOfGrade('12:32:16'))).toEqual(
    new Set(['12:32:16', '12:32', '32:16', '12', '32', '16', '123216']),
  );
});

test('case, Unicode form and Devanagari digits never change the words', () => {
  const letter = fc.constantFrom(...'abzéñ 019:-.', ...'कजडनमहािूेंँ्', '\u095b', '\u095c', '\u0929');
  fc.assert(
    fc.property(fc.string({ unit: letter, maxLength: 30 }), (text) => {
      const retyped = text
        .toUpperCase()
        .normalize('NFD')
        .replace(/\d/g, (digit) => '०१२३४५६७८९'[Number(digit)]);
      expect(wordsOf(retyped)).toEqual(wordsOf(text));
    }),
  );
});
