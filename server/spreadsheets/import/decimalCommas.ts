import type { Cells } from '@halbeej/core/spreadsheets/columns';
import { toAsciiDigits } from '@halbeej/core/values/digits';

const numberColumns = ['price', 'mrp', 'stock', 'gst_rate'] as const;
const punctuatedNumber = /\d[\d.,]{0,30}[.,]\d+/;
const withDecimalComma = /^(?:\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d{1,2})?$/;

/**
 * Whether `2,4` means 2.40 in this file. No number may say otherwise, and a single one could be a
 * slip, unless the file has the semicolons that spreadsheets write along with decimal commas.
 */
export function usesDecimalCommas(rows: { cells: Cells }[], delimiter?: string): boolean {
  let witnesses = 0;
  for (const { cells } of rows) {
    const numbers = numberColumns.flatMap(
      (column) => punctuatedNumber.exec(toAsciiDigits(cells[column] ?? '')) ?? [],
    );
    if (!numbers.every((number) => withDecimalComma.test(number))) return false;
    // A workbook, which has no delimiter, writes its own numbers with a decimal point.
    if (!delimiter && numbers.some((number) => !number.includes(','))) return false;
    if (numbers.some((number) => number.includes(','))) witnesses++;
  }
  return witnesses >= (delimiter === ';' ? 1 : 2);
}

export function rewriteDecimalCommas(cells: Cells): void {
  for (const column of numberColumns) {
    cells[column] &&= toAsciiDigits(cells[column]).replace(punctuatedNumber, (number) =>
      number.replaceAll('.', '').replace(',', '.'),
    );
  }
}
