import type { Bilingual } from '../values/language';
import { sum } from '../values/sum';
import { apportion } from './apportion';

/** The first four always add up to the total. */
export interface TaxAmounts {
  taxablePaise: number;
  cgstPaise: number;
  sgstPaise: number;
  igstPaise: number;
  totalPaise: number;
}

/** Something sold, at the amount paid for it with GST included. */
export interface Supply {
  name: Bilingual;
  packSize: string;
  hsn: string;
  /** Null for delivery, and where a credit note covers only part of a line. */
  qty: number | null;
  lotNumber: string | null;
  gstRatePct: number;
  totalPaise: number;
}

export type TaxLine = Supply & TaxAmounts;

/** One of `heads` equal taxes inside an amount, rounded half up. */
function taxWithin({ totalPaise, gstRatePct }: Supply, heads: bigint): number {
  const rate = BigInt(Math.round(gstRatePct * 100));
  const divisor = (10_000n + rate) * heads;
  return Number((2n * BigInt(totalPaise) * rate + divisor) / (2n * divisor));
}

function taxed(supply: Supply, isInterState: boolean): TaxLine {
  const igstPaise = isInterState ? taxWithin(supply, 1n) : 0;
  const half = isInterState ? 0 : taxWithin(supply, 2n);
  const taxablePaise = supply.totalPaise - igstPaise - 2 * half;
  return { ...supply, taxablePaise, cgstPaise: half, sgstPaise: half, igstPaise };
}

/**
 * A delivery fee is part of the value of the goods (CGST Act, section 15), so it is shared among
 * their rates by value. Each share is filed under the HSN of the dearest line at its rate.
 */
function deliveryOf(goods: Supply[], feePaise: number): Supply[] {
  const byRate = new Map<number, Supply>();
  for (const line of [...goods].sort((a, b) => b.totalPaise - a.totalPaise)) {
    const group = byRate.get(line.gstRatePct) ?? { ...line, totalPaise: 0 };
    byRate.set(line.gstRatePct, { ...group, totalPaise: group.totalPaise + line.totalPaise });
  }
  return shareOut(feePaise, [...byRate.values()]).map(([{ hsn, gstRatePct }, totalPaise]) => ({
    name: { en: 'Delivery', hi: 'डिलीवरी' },
    packSize: '',
    hsn,
    qty: null,
    lotNumber: null,
    gstRatePct,
    totalPaise,
  }));
}

function shareOut<Line extends Supply>(paise: number, lines: Line[]): [Line, number][] {
  const shares = apportion(
    paise,
    lines.map((line) => line.totalPaise),
  );
  return lines.map((line, place) => [line, shares[place] ?? 0]);
}

export function invoiceLines(
  goods: Supply[],
  deliveryPaise: number,
  isInterState: boolean,
): TaxLine[] {
  const delivery = deliveryOf(goods, deliveryPaise).filter((line) => line.totalPaise > 0);
  return [...goods, ...delivery].map((supply) => taxed(supply, isInterState));
}

function amountsBy(valueOf: (part: keyof TaxAmounts) => number): TaxAmounts {
  return {
    taxablePaise: valueOf('taxablePaise'),
    cgstPaise: valueOf('cgstPaise'),
    sgstPaise: valueOf('sgstPaise'),
    igstPaise: valueOf('igstPaise'),
    totalPaise: valueOf('totalPaise'),
  };
}

export function totalsOf(lines: TaxAmounts[]): TaxAmounts {
  return amountsBy((part) => sum(lines.map((line) => line[part])));
}

function partOf(open: TaxAmounts, totalPaise: number): TaxAmounts {
  const [taxable = 0, cgst = 0, sgst = 0, igstPaise = 0] = apportion(totalPaise, [
    open.taxablePaise,
    open.cgstPaise,
    open.sgstPaise,
    open.igstPaise,
  ]);
  // Returns expect CGST to equal SGST, so an odd paisa goes to the taxable value while any is open.
  const canLevel = taxable + Math.abs(cgst - sgst) <= open.taxablePaise;
  const cgstPaise = canLevel ? Math.min(cgst, sgst) : cgst;
  const sgstPaise = canLevel ? cgstPaise : sgst;
  const taxablePaise = totalPaise - cgstPaise - sgstPaise - igstPaise;
  return { taxablePaise, cgstPaise, sgstPaise, igstPaise, totalPaise };
}

/**
 * A credit note's lines, one for each line of its invoice. The amount is shared over what earlier
 * notes left open, so the notes together never pass the invoice in any part of any line.
 */
export function creditLines(invoice: TaxLine[], earlier: TaxLine[][], paise: number): TaxLine[] {
  const open = invoice.map((line, place) => {
    const credited = totalsOf(earlier.flatMap((note) => note[place] ?? []));
    const qty = credited.totalPaise === 0 ? line.qty : null;
    return { ...line, ...amountsBy((part) => line[part] - credited[part]), qty };
  });
  return shareOut(Math.min(paise, totalsOf(open).totalPaise), open).map(([line, share]) => ({
    ...line,
    ...partOf(line, share),
    qty: share === line.totalPaise ? line.qty : null,
  }));
}
