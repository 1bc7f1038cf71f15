import { parse } from 'csv-parse/sync';
import writeWorkbook from 'write-excel-file/node';

/** The body of `POST /staff/products/import`. */
export function sheetForm(file: string | Uint8Array, options: object = {}) {
  const form = new FormData();
  form.set('file', new Blob([Buffer.from(file)]), 'sheet');
  for (const [name, value] of Object.entries(options)) form.set(name, JSON.stringify(value));
  return form;
}

export function workbook(sheets: Record<string, (string | number | null)[][]>) {
  return writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}

export function csvRecords(file: Buffer) {
  return parse<Record<string, string>>(file, { bom: true, columns: true });
}
