import { expect, test } from 'vitest';
import { districtsNamed } from './districts';

const districts = ['Bara Banki', 'Hardoi', 'Karnal', 'Raipur', 'Rampur', 'Sitapur'];

test.each([
  ['SITAPUR', ['Sitapur']],
  ['Seetapur', ['Sitapur']],
  ['सीतापुर', ['Sitapur']],
  ['हरदोई', ['Hardoi']],
  ['करनाल', ['Karnal']],
  ['Barabanki', ['Bara Banki']],
  ['रामपुर', ['Rampur']],
  ['Kanpur', []],
  ['?', []],
])('a farmer who types %s means %j', (typed, meant) => {
  expect(districtsNamed(typed, districts)).toEqual(meant);
});
