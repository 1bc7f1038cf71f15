import { expect, it } from 'vitest';
import { byVillage } from './villages';

const to = (line: string, pin: string) => ({ addressSnapshot: { line, pin } });

it('puts one village together however it was typed, and keeps its namesake elsewhere apart', () => {
  const villages = byVillage([
    to('Rampur', '261201'),
    to('Rampur', '261001'),
    to('Biswan', '261201'),
    to('ram pur', '261001'),
  ]);
  expect(villages.map(({ name, pin, parcels }) => [name, pin, parcels.length])).toEqual([
    ['Rampur', '261001', 2],
    ['Biswan', '261201', 1],
    ['Rampur', '261201', 1],
  ]);
});
