import { NewProduct } from '@halbeej/core/catalogue/productInput';
import type { RowPreview } from '@halbeej/core/spreadsheets/api';
import type { Fault } from '@halbeej/core/spreadsheets/causes';
import { type Cells, Column } from '@halbeej/core/spreadsheets/columns';
import { toSnakeCase } from 'drizzle-orm/casing';
import type * as z from 'zod';
import { asStored } from '../../catalogue/editing';
import { only } from '../../platform/database';
import { type Draft, fields } from '../fields';
import { excerpt } from './excerpt';

// Bytes that are not UTF-8, letters that a code page turned into question marks, and Hindi or
// punctuation that was once read as Windows-1252.
const garbling = /[\uFFFD\0]|\?{3}|à[¤¥]|â€/;
const devanagari = /\p{Script=Devanagari}/u;
const failedFormula = /^#(?:N\/A|NAME\?|[A-Z/0]+!)$/;
const LONGEST_CELL = 100_000;

function isGarbled(column: Column, text: string, before: string): boolean {
  if (garbling.test(text)) return true;
  if (!column.endsWith('_hi')) return false;
  // Fonts such as Kruti Dev store Hindi as Roman letters.
  return (
    text.includes('??') ||
    (!devanagari.test(text) && (text.includes('?') || devanagari.test(before)))
  );
}

export function fault(cause: Fault['cause'], column: Column, text?: string): Fault {
  return { cause, column, value: text && excerpt(text) };
}

/** A blank cell changes nothing, and nor does one that reads as an export would write it. */
export function withCells(product: Draft, cells: Cells): Draft | Fault {
  const draft = { ...product };
  for (const column of Column.options) {
    const text = cells[column];
    if (!text) continue;
    const { read, write, cause = 'not_understood' } = fields[column];
    const before = write(draft);
    if (text === before) continue;
    if (text.length > LONGEST_CELL) return fault('too_long', column, text);
    if (isGarbled(column, text, before)) return fault('garbled', column, text);
    if (failedFormula.test(text)) return fault('not_understood', column, text);
    const change = read(text.replace(/\r\n?/g, '\n'), draft);
    if (!change) return fault(cause, column, text);
    Object.assign(draft, change);
  }
  return draft;
}

const renamed: Record<string, Column> = {
  pricePaise: 'price',
  mrpPaise: 'mrp',
  gstRatePct: 'gst_rate',
  familyKey: 'family',
  suitableCrops: 'crops',
  suitableSoils: 'soils',
};

function faultOf({ path, code, message }: z.core.$ZodIssue, draft: Draft): Fault {
  if (message === 'price_above_mrp') return fault(message, 'mrp', fields.mrp.write(draft));
  const key = String(path[0]);
  const name = renamed[key] ?? toSnakeCase(key);
  const column = Column.parse(
    name in fields ? name : `${name}_${path.includes('hi') ? 'hi' : 'en'}`,
  );
  const text = fields[column].write(draft);
  if (!text) return fault('missing', column);
  const isTooLong = code === 'too_big' && excerpt(text) !== text;
  return fault(isTooLong ? 'too_long' : 'not_understood', column, text);
}

/** The product that a row makes, alone or laid over a stored one, by the editor's own rules. */
export function productFrom(cells: Cells, stored: Draft = {}): NewProduct | Fault {
  const draft = withCells(stored, cells);
  if ('cause' in draft) return draft;
  if (!draft.name && cells.sku) return fault('unknown_sku', 'sku', cells.sku);
  if (!draft.name) return fault('missing', 'name_en');
  draft.name = { ...draft.name, en: draft.name.en || (draft.name.hi ?? '') };
  draft.mrpPaise ??= draft.pricePaise;
  const { data, error } = NewProduct.safeParse(draft);
  return data ? { ...asStored(data), stock: data.stock } : faultOf(only(error.issues), draft);
}

export function changesBetween(old: NewProduct, next: NewProduct): RowPreview['changes'] {
  return Column.options.flatMap((column) => {
    const before = fields[column].write(old);
    const after = fields[column].write(next);
    return before === after ? [] : { column, before: excerpt(before), after: excerpt(after) };
  });
}
