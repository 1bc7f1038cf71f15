import { expect, test } from 'vitest';
import { documentNumber, seriesOf } from './numbering';

test('the financial year turns at midnight on 1 April in India', () => {
  expect(seriesOf('invoice', new Date('2027-03-31T18:29:59Z'))).toBe('INV/2627');
  expect(seriesOf('invoice', new Date('2027-03-31T18:30:00Z'))).toBe('INV/2728');
  expect(seriesOf('credit_note', new Date('2028-01-01T00:00:00Z'))).toBe('CN/2728');
});

test('numbers fit the 16 characters that GST allows, past a million a year', () => {
  expect(documentNumber('INV/2627', 1)).toBe('INV/2627/000001');
  expect(documentNumber('INV/2627', 9_999_999)).toHaveLength(16);
});
