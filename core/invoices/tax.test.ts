import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PAISE } from '../api/fields';
import { sum } from '../values/sum';
import { apportion } from './apportion';
import { creditLines, invoiceLines, type TaxAmounts, type TaxLine, totalsOf } from './tax';

const sold = (totalPaise: number, gstRatePct: number, hsn = '3808') => ({
  name: { en: 'Goods' },
  packSize: '',
  qty: 2,
  lotNumber: null,
  hsn,
  gstRatePct,
  totalPaise,
});

const parts = ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise'] as const;
const partsOf = (line: TaxAmounts) => parts.map((part) => line[part]);

const anyPaise = fc.oneof(fc.nat(20), fc.nat(100_000), fc.integer({ min: 0, max: 10 * MAX_PAISE }));
const anyRate = fc.constantFrom(0, 0.25, 5, 12, 18, 28, 40);
const anySale = fc.record({
  goods: fc.array(
    fc.tuple(anyPaise, anyRate).map(([paise, rate]) => sold(paise, rate)),
    { minLength: 1 },
  ),
  deliveryPaise: fc.constantFrom(0, 4900),
  isInterState: fc.boolean(),
});

test('₹118 at 18% holds ₹9 each of CGST and SGST, or ₹18 of IGST', () => {
  expect(invoiceLines([sold(11_800, 18)], 0, false).map(partsOf)).toEqual([[10_000, 900, 900, 0]]);
  expect(invoiceLines([sold(11_800, 18)], 0, true).map(partsOf)).toEqual([[10_000, 0, 0, 1800]]);
});

test('the delivery fee is taxed at the rates of the goods, by their value', () => {
  const goods = [sold(10_000, 0, '1001'), sold(10_000, 18, '3808'), sold(20_000, 18, '8424')];
  expect(invoiceLines(goods, 4900, true).slice(3)).toMatchObject([
    { hsn: '8424', gstRatePct: 18, totalPaise: 3675, igstPaise: 561 },
    { hsn: '1001', gstRatePct: 0, totalPaise: 1225, igstPaise: 0 },
  ]);
});

test('shares add up, and none is a paisa or more from its exact value', () => {
  const anyWeights = fc.array(fc.integer({ min: 1, max: MAX_PAISE }), { minLength: 1 });
  fc.assert(
    fc.property(anyPaise, anyWeights, (paise, weights) => {
      const shares = apportion(paise, weights);
      expect(sum(shares)).toBe(paise);
      weights.forEach((weight, place) => {
        expect(Math.abs(shares[place]! - (paise * weight) / sum(weights))).toBeLessThan(1);
      });
    }),
  );
});

test('an invoice adds up to the paisa, across and down', () => {
  fc.assert(
    fc.property(anySale, ({ goods, deliveryPaise, isInterState }) => {
      const lines = invoiceLines(goods, deliveryPaise, isInterState);
      const paid = sum(goods.map((line) => line.totalPaise)) + deliveryPaise;
      expect(totalsOf(lines).totalPaise).toBe(paid);
      for (const line of lines) {
        const exactTaxable = line.totalPaise / (1 + line.gstRatePct / 100);
        expect(sum(partsOf(line))).toBe(line.totalPaise);
        expect(partsOf(line).every((part) => Number.isInteger(part) && part >= 0)).toBe(true);
        expect(Math.abs(line.taxablePaise - exactTaxable)).toBeLessThan(1.01);
        expect(line.cgstPaise).toBe(line.sgstPaise);
        expect(isInterState ? line.cgstPaise : line.igstPaise).toBe(0);
      }
    }),
  );
});

test('refunds never credit more than was invoiced, and cancelling credits exactly the rest', () => {
  fc.assert(
    fc.property(anySale, fc.array(anyPaise), ({ goods, deliveryPaise, isInterState }, refunds) => {
      const invoice = invoiceLines(goods, deliveryPaise, isInterState);
      const notes: TaxLine[][] = [];
      for (const paise of [...refunds, Infinity]) {
        const open = totalsOf(invoice).totalPaise - totalsOf(notes.flat()).totalPaise;
        const note = creditLines(invoice, notes, paise);
        expect(totalsOf(note).totalPaise).toBe(Math.min(paise, open));
        expect(note.every((line) => sum(partsOf(line)) === line.totalPaise)).toBe(true);
        expect(Math.min(...note.flatMap(partsOf))).toBeGreaterThanOrEqual(0);
        notes.push(note);
      }
      const credited = invoice.map((_, place) => totalsOf(notes.map((note) => note[place]!)));
      expect(credited.map(partsOf)).toEqual(invoice.map(partsOf));
    }),
  );
});

test('a part refund credits CGST and SGST equally, and names no quantity', () => {
  const invoice = invoiceLines([sold(11_800, 18)], 0, false);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 11_799 }), (paise) => {
      const [line] = creditLines(invoice, [], paise);
      expect(line).toMatchObject({ cgstPaise: line!.sgstPaise, qty: null });
    }),
  );
  expect(creditLines(invoice, [], 11_800)).toEqual(invoice);
});
