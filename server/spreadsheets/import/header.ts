import { type ImportOptions, MAX_SHEET_COLUMNS } from '@halbeej/core/spreadsheets/api';
import { Column } from '@halbeej/core/spreadsheets/columns';
import { Refusal } from '../../platform/refusal';
import { bare, columnNamed, columnNames, folded } from '../names';
import type { Grid, Line } from './grids';

/** How far down a letterhead may push the header. */
export const HEADER_ROWS = 30;

export function isFilled(cell: string): boolean {
  return /\S/.test(cell);
}

function firstBest<Item>(items: Item[], score: (item: Item) => number): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Two or more names that we know make a header. Failing that, the first full row does. */
function headerScore(line?: Line): number {
  const filled = line?.cells.slice(0, MAX_SHEET_COLUMNS).filter(isFilled) ?? [];
  const known = new Set(filled.flatMap((cell) => columnNamed(cell) ?? [])).size;
  return (known > 1 ? known * MAX_SHEET_COLUMNS : 0) + filled.length;
}

export function headerOf({ lines }: Grid): Line | undefined {
  return firstBest(lines.slice(0, HEADER_ROWS), headerScore);
}

export function withBestHeader(grids: Grid[]): Grid | undefined {
  return firstBest(grids, (grid) => headerScore(headerOf(grid)));
}

/** A name of its own for each column: blank and repeated ones get their position. */
export function distinctNames(header: string[]): string[] {
  const names = header.map((cell) => cell.trim().slice(0, 200));
  return names.map((name, place) =>
    name && names.indexOf(name) === place ? name : `${name} #${place + 1}`.trim(),
  );
}

/** Where each of our columns is: as staff chose, or else where one header plainly names it. */
export function placeColumns(
  header: string[],
  chosen: ImportOptions['columns'],
): Map<Column, number> {
  const places = new Map<Column, number>();
  const names = distinctNames(header);
  for (const column of Column.options) {
    const name = chosen[column];
    if (!name) continue;
    const place = names.includes(name)
      ? names.indexOf(name)
      : names.map(folded).indexOf(folded(name));
    if (place < 0) throw new Refusal('unknown_column', { name });
    places.set(column, place);
  }

  const theirs = header.map(bare);
  for (const [column, ours] of columnNames) {
    if (chosen[column] !== undefined) continue;
    const taken = [...places.values()];
    const name = ours.find((our) => theirs.includes(our) && !taken.includes(theirs.indexOf(our)));
    if (name && theirs.indexOf(name) === theirs.lastIndexOf(name))
      places.set(column, theirs.indexOf(name));
  }
  return places;
}
