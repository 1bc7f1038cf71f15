import { type ImportOptions, type Layout, MAX_SHEET_ROWS } from '@halbeej/core/spreadsheets/api';
import type { Cells, Column } from '@halbeej/core/spreadsheets/columns';
import { Refusal } from '../../platform/refusal';
import { unescapeCell } from '../escaping';
import { categoryNamed, folded } from '../names';
import { inBatches } from './batches';
import { rewriteDecimalCommas, usesDecimalCommas } from './decimalCommas';
import { excerpt } from './excerpt';
import { type Line, readGrids } from './grids';
import { distinctNames, headerOf, isFilled, placeColumns, withBestHeader } from './header';
import { variantCompletion } from './shopify';

export interface SheetRow {
  row: number;
  cells: Cells;
  /** An unquoted `1,25,000` pushes cells past the header, and would read as ₹1. */
  overflows: boolean;
}

const MOST_CATEGORIES = 100;
const totalLabel = /^(?:(?:grand |sub ?)?total|कुल(?: योग)?):?$/i;

function cellsOf(line: string[], places: Map<Column, number>): Cells {
  const cells: Cells = {};
  for (const [column, place] of places) {
    const text = line[place]?.trim();
    if (text) cells[column] = unescapeCell(text);
  }
  // A list with one name column may keep it in Hindi, which must not replace an English name.
  if (!places.has('name_hi') && /^\P{L}*\p{Script=Devanagari}/u.test(cells.name_en ?? '')) {
    cells.name_hi = cells.name_en;
    delete cells.name_en;
  }
  return cells;
}

async function rowsOf(
  header: string[],
  lines: Line[],
  places: Map<Column, number>,
): Promise<SheetRow[]> {
  const complete = variantCompletion(header);
  // Some programs end every row but the header with a delimiter.
  const shortest = lines.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const width = Math.max(header.length, shortest);
  const rows: SheetRow[] = [];
  for await (const batch of inBatches(lines)) {
    for (const { row, cells: line } of batch) {
      const cells = complete(cellsOf(line, places), line);
      const repeatsHeader = header.every((name, place) => name === line[place]);
      const isTotal =
        !cells?.brand && !cells?.category && totalLabel.test(line.find(isFilled)?.trim() ?? '');
      if (!cells || repeatsHeader || isTotal) continue;
      rows.push({
        row,
        cells,
        overflows: line.length > width || line.slice(header.length).some(isFilled),
      });
    }
  }
  return rows;
}

/** Puts our category in each row that has a match, and lists theirs. */
async function matchCategories(
  rows: SheetRow[],
  options: ImportOptions,
): Promise<Layout['categories']> {
  const chosen = new Map(
    Object.entries(options.categories).map(([name, ours]) => [folded(name), ours]),
  );
  const found = new Map<string, Layout['categories'][number]>();
  for await (const batch of inBatches(rows)) {
    for (const { cells } of batch) {
      const name = cells.category?.slice(0, 300);
      if (!name) continue;
      const key = folded(name);
      const theirs = found.get(key) ?? {
        name,
        rows: 0,
        ours: chosen.get(key) ?? categoryNamed(name) ?? null,
      };
      found.set(key, theirs);
      theirs.rows++;
      if (theirs.ours) cells.category = theirs.ours;
      else if (options.defaults.category) delete cells.category;
    }
  }
  return [...found.values()].sort((a, b) => b.rows - a.rows).slice(0, MOST_CATEGORIES);
}

/** A dealer's file as rows under our columns, and how it was read. */
export async function readSheet(
  bytes: Buffer,
  options: ImportOptions,
): Promise<{ rows: SheetRow[]; layout: Layout }> {
  const grids = await readGrids(bytes);
  const grid = options.sheet
    ? grids.find(({ name }) => name === options.sheet)
    : withBestHeader(grids);
  if (options.sheet && !grid) throw new Refusal('unknown_column', { name: options.sheet });
  const header = grid && headerOf(grid);
  const lines = header ? grid.lines.filter(({ row }) => row > header.row) : [];
  if (!header || lines.length === 0) throw new Refusal('empty_sheet');
  if (lines.length > MAX_SHEET_ROWS) throw new Refusal('too_many_rows');

  const places = placeColumns(header.cells, options.columns);
  const rows = await rowsOf(header.cells, lines, places);
  const hasDecimalCommas = usesDecimalCommas(rows, grid.delimiter);
  if (hasDecimalCommas) {
    for await (const batch of inBatches(rows))
      batch.forEach(({ cells }) => rewriteDecimalCommas(cells));
  }

  const names = distinctNames(header.cells);
  const firstLines = lines.slice(0, 100);
  const exampleAt = (place: number): string =>
    excerpt(firstLines.map(({ cells }) => cells[place] ?? '').find(isFilled) ?? '');
  return {
    rows,
    layout: {
      sheets: grids.map(({ name }) => name),
      sheet: grid.name,
      headers: names.map((name, place) => ({ name, example: exampleAt(place) })),
      columns: Object.fromEntries([...places].map(([column, place]) => [column, names[place]])),
      categories: await matchCategories(rows, options),
      hasDecimalCommas,
    },
  };
}
