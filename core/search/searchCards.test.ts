import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchCards } from './searchCards';
import { wordsOf } from './split';

function search(names: string[], query: string) {
  const cards = names.map((en) => ({
    id: en,
    name: { en },
    category: 'machinery',
    brand: '',
    packSize: '',
    suitableCrops: [],
    salePricePaise: 100,
    ratingAvg: null,
  }));
  return searchCards(cards, { query }).items.map(({ id }) => id);
}

test.each([
  ['shakarkand', 'शकरकंद'],
  ['ashwagandha', 'अश्वगंधा'],
  ['kakri', 'ककड़ी'],
  ['thresher', 'थ्रेशर'],
  ['रोटावेटर', 'Rotavator'],
  ['इमिडाक्लोप्रिड', 'Imidacloprid'],
  ['नाइट्रोजन', 'Nitrogen'],
  ['पाइप', 'Pipe'],
  ['एनपीके', 'NPK'],
  ['d.a.p.', 'डीएपी'],
  ['chlorpyrifos', 'Chlorpyriphos'],
  ['nozzles', 'Nozzle'],
  ['ashwag', 'अश्वगंधा'],
  ['रोटावे', 'रोटावेटर'],
  ['isab gol', 'ईसबगोल'],
  ['gypsum 5 किलो', 'Gypsum 5kg'],
  ['boron 500 gram', 'Boron 500 gm'],
  ['drippipe', 'Drip pipe'],
  ['jipsam', 'Gypsum'],
  ['jeeta', 'जीरा'],
  ['kaltivetar', 'Cultivator'],
  ['क्लोरोपायरीफास', 'Chlorpyrifos'],
  ['टैक्टर', 'ट्रैक्टर'],
  ['रोटाव्हेटर', 'रोटावेटर'],
])('%s finds %s, which no glossary lists', (query, name) => {
  expect(search([name, 'Tarpaulin'], query)).toEqual([name]);
});

test.each([
  ['permethrin', 'Cypermethrin'],
  ['abamectin', 'Emamectin'],
  ['एबामेक्टिन', 'Emamectin'],
  ['एबामेक्टिन', 'एमामेक्टिन'],
  ['परमेथ्रिन', 'Prometryn'],
  ['थीरम', 'जीरम'],
  ['mesosulfuron', 'मेटसल्फ्यूरॉन'],
  ['thiacloprid', 'Imidacloprid'],
  ['dawa', 'Knapsack sprayer'],
  ['chana', 'Black gram'],
  ['glufosinate', 'Glyphosate'],
  ['ziram', 'Thiram'],
  ['parathion', 'मैलाथियान'],
  ['zinc phosphate', 'Zinc phosphide'],
  ['phosphite', 'फॉस्फेट'],
  ['ethyl', 'Methyl'],
  ['insecticide', 'Fungicide'],
  ['motor', 'मटर'],
  ['beer', 'बीज'],
  ['dhan', 'Rise up'],
  ['zzzz', 'Z 78'],
  ['SC', 'SK'],
])('%s does not find %s', (query, name) => {
  expect(search([name], query)).toEqual([]);
});

test.each([
  ['makke ka beej', 'Maize seed'],
  ['phool gobi', 'फूलगोभी'],
  ['gehubeej', 'Wheat seed'],
  ['dawai ki tanki', 'Knapsack sprayer'],
  ['mujhe sabse sasta urea chahiye', 'Urea'],
])('%s finds %s by its meaning', (query, name) => {
  expect(search([name, 'Tarpaulin'], query)).toEqual([name]);
});

test.each([
  ['gehu ka ', 'beej', 'Wheat seed'],
  ['गेहूं की ', 'दवाई', 'Wheat herbicide'],
  ['gehu ke ', 'liye khad', 'Wheat fertilizer'],
])('the results stay while %s%s is typed out', (start, rest, name) => {
  for (let length = 0; length <= rest.length; length++) {
    const query = start + rest.slice(0, length);
    expect(search([name, 'Tarpaulin'], query), query).toEqual([name]);
  }
});

test('any product is found by its own name', () => {
  const letter = fc.constantFrom(...'aehiknorst  019:-.', ...'कगटनमरहएाीूें्');
  const name = fc.oneof(
    fc.string({ unit: letter, maxLength: 40 }),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(name, (text) => {
      fc.pre(wordsOf(text).length > 0);
      expect(search([text], text)).toEqual([text]);
    }),
    { numRuns: 300 },
  );
});

test('one slip anywhere in a word still finds it', () => {
  const names = ['mancozeb', 'sprayer', 'tractor', 'gypsum', 'cultivator', 'sonbali'];
  const letter = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');
  fc.assert(
    fc.property(fc.constantFrom(...names), fc.nat(), letter, fc.nat(3), (name, n, wrong, kind) => {
      const at = n % (name.length - 1);
      const [start, one, next, end] = [
        name.slice(0, at),
        name[at],
        name[at + 1],
        name.slice(at + 2),
      ];
      const middle = [next, wrong + next, wrong + one + next, next + one][kind];
      expect(search(names, start + middle + end)).toEqual([name]);
    }),
    { numRuns: 500 },
  );
});

test('a number finds that number and no other', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9999 }), (number) => {
      const names = [number, number + 1, number * 10, number / 10].map((it) => `HD ${it}`);
      expect(search(names, `hd${number}`)).toEqual([names[0]]);
      expect(search(names.slice(1), `hd ${number}`)).toEqual([]);
    }),
  );
});
