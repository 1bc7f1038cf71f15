import { isInterState, stateTaxName } from '@halbeej/core/invoices/seller';
import { type TaxAmounts, type TaxLine, totalsOf } from '@halbeej/core/invoices/tax';
import { groupDigits } from '@halbeej/core/values/money';
import type { TaxDocument } from '../tables';
import { type Cell, drawRow, makeRoom, type Paper, type Paragraph, WIDTH } from './paper';

interface MoneyColumn {
  heading: string;
  part: keyof TaxAmounts;
  /** For a tax, its share of the line's GST rate. */
  shareOfRate?: number;
}

const widths = { serial: 24, hsn: 52, qty: 30, money: 62 };

export function figure(paise: number): string {
  return `${groupDigits(Math.floor(paise / 100))}.${String(paise % 100).padStart(2, '0')}`;
}

function moneyColumns({ seller, placeOfSupply }: TaxDocument): MoneyColumn[] {
  const taxes: MoneyColumn[] = isInterState(seller, placeOfSupply)
    ? [{ heading: 'IGST', part: 'igstPaise', shareOfRate: 1 }]
    : [
        { heading: 'CGST', part: 'cgstPaise', shareOfRate: 0.5 },
        { heading: stateTaxName(placeOfSupply), part: 'sgstPaise', shareOfRate: 0.5 },
      ];
  return [
    { heading: 'Taxable', part: 'taxablePaise' },
    ...taxes,
    { heading: 'Amount', part: 'totalPaise' },
  ];
}

function rowOf([serial = [], item = [], hsn = [], qty = [], ...money]: Paragraph[][]): Cell[] {
  const others = widths.serial + widths.hsn + widths.qty + widths.money * money.length;
  const figures = { align: 'right', isFigure: true } as const;
  return [
    { width: widths.serial, isFigure: true, paragraphs: serial },
    { width: WIDTH - others, paragraphs: item },
    { width: widths.hsn, isFigure: true, paragraphs: hsn },
    { width: widths.qty, ...figures, paragraphs: qty },
    ...money.map((paragraphs) => ({ width: widths.money, ...figures, paragraphs })),
  ];
}

function lineRow(line: TaxLine, serial: number, columns: MoneyColumn[]): Cell[] {
  const notes = [line.packSize, line.lotNumber && `Lot ${line.lotNumber}`];
  return rowOf([
    [['body', String(serial)]],
    [
      ['strong', line.name.en],
      ['body', line.name.hi],
      ['hint', notes.filter(Boolean).join(' · ')],
    ],
    [['body', line.hsn]],
    [['body', line.qty?.toString()]],
    ...columns.map(({ part, shareOfRate }): Paragraph[] => [
      ['body', figure(line[part])],
      ['hint', !!shareOfRate && `${line.gstRatePct * shareOfRate}%`],
    ]),
  ]);
}

/** Each page repeats the headings, and the totals stay with the last line and the `closing` rows. */
export function drawLineTable(paper: Paper, document: TaxDocument, closing: Cell[][]): void {
  const columns = moneyColumns(document);
  const titles = [
    '#',
    'Item / सामान',
    'HSN',
    'Qty',
    ...columns.map(({ heading }) => `${heading} ₹`),
  ];
  const headings = rowOf(titles.map((title) => [['strong', title]]));
  const sums = totalsOf(document.lines);
  const totals = rowOf(
    ['', 'Total / कुल', '', '', ...columns.map(({ part }) => figure(sums[part]))].map((text) => [
      ['strong', text],
    ]),
  );
  // A small refund's credit note leaves some of the invoice's lines untouched.
  const lines = document.lines.filter((line) => line.totalPaise > 0 || document.kind === 'invoice');

  drawRow(paper, headings, 'tinted');
  lines.forEach((line, place) => {
    const row = lineRow(line, place + 1, columns);
    const following = place === lines.length - 1 ? [totals, ...closing] : [];
    if (makeRoom(paper, row, ...following)) drawRow(paper, headings, 'tinted');
    drawRow(paper, row, 'ruled');
  });
  drawRow(paper, totals, 'tinted');
  for (const row of closing) drawRow(paper, row);
}
