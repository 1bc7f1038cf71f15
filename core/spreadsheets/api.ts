import * as z from 'zod';
import { because, CalendarDate, freeText } from '../api/fields';
import { route } from '../api/route';
import { Category } from '../catalogue/categories';
import { Bilingual } from '../values/language';
import { Cause } from './causes';
import { Column } from './columns';

export const MAX_SHEET_BYTES = 50 * 1024 * 1024;
export const MAX_SHEET_ROWS = 100_000;
export const MAX_SHEET_COLUMNS = 500;

const TheirName = z.string().max(300);

/** The form fields beside `file`, each as JSON. */
export const ImportOptions = z.object({
  /** Ours to theirs. A column left out is guessed, and null leaves it unread. */
  columns: z.partialRecord(Column, TheirName.nullable()).default({}),
  /** For the blanks of new products. */
  defaults: z
    .partialRecord(Column, z.union([freeText(1000), z.number(), z.boolean()]).transform(String))
    .default({}),
  /** Theirs to ours. */
  categories: z.record(TheirName, Category).default({}),
  /** Without it, a file's stock is for new products only. */
  freshStockCount: z.boolean().default(false),
  sheet: TheirName.optional(),
});
export type ImportOptions = z.output<typeof ImportOptions>;

const Layout = z.object({
  /** A workbook's sheets that hold anything, and the one that was read. */
  sheets: z.array(z.string()),
  sheet: z.string(),
  headers: z.array(z.object({ name: z.string(), example: z.string() })),
  columns: z.partialRecord(Column, z.string()),
  categories: z.array(z.object({ name: z.string(), rows: z.number(), ours: Category.nullable() })),
  hasDecimalCommas: z.boolean(),
});
export type Layout = z.output<typeof Layout>;

const RowPreview = z.object({
  row: z.number(),
  name: Bilingual,
  category: Category,
  brand: z.string(),
  packSize: z.string(),
  pricePaise: z.number(),
  stock: z.number(),
  changes: z.array(z.object({ column: Column, before: z.string(), after: z.string() })),
});
export type RowPreview = z.output<typeof RowPreview>;

const ImportReport = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  /** Those of the unchanged rows that only repeat an earlier row. */
  repeated: z.number(),
  refused: z.array(
    z.object({
      row: z.number(),
      reason: z.string(),
      cause: Cause,
      column: Column.optional(),
      value: z.string().optional(),
      otherRow: z.number().optional(),
    }),
  ),
  layout: Layout,
  /** The first rows of each kind, in a dry run. */
  preview: z.object({ created: z.array(RowPreview), updated: z.array(RowPreview) }).optional(),
});
export type ImportReport = z.output<typeof ImportReport>;

export const importStages = ['reading', 'checking', 'saving'] as const;
const ImportProgress = z.object({
  stage: z.enum(importStages),
  done: z.number(),
  total: z.number(),
});
export type ImportProgress = z.output<typeof ImportProgress>;

/** Days in India, both included. */
export const DateRange = z
  .object({ from: CalendarDate, to: CalendarDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], ...because('ends_before_start') });
export type DateRange = z.output<typeof DateRange>;

export const spreadsheetRoutes = {
  import: route({
    method: 'POST',
    path: '/staff/products/import',
    access: 'staff',
    summary: 'Import a CSV or xlsx `file`. Each of the other fields is sent as JSON',
    query: z.object({ dryRun: z.stringbool().default(false) }),
    upload: { maxBytes: MAX_SHEET_BYTES, fields: ImportOptions },
    reply: ImportReport,
  }),
  progress: route({
    method: 'GET',
    path: '/staff/products/import/progress',
    access: 'staff',
    summary: "How far the caller's running import has come",
    reply: ImportProgress,
  }),
  catalogue: route({
    method: 'GET',
    path: '/staff/products/export',
    access: 'staff',
    summary: 'The catalogue, in a form that imports unchanged',
    reply: { file: 'text/csv' },
  }),
  orders: route({
    method: 'GET',
    path: '/staff/orders/export',
    access: 'staff',
    summary: 'Each line of the invoices and credit notes issued on these days, with its tax',
    query: DateRange,
    reply: { file: 'text/csv' },
  }),
};
