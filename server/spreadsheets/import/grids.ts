import { on } from 'node:events';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { MAX_SHEET_BYTES, MAX_SHEET_COLUMNS, MAX_SHEET_ROWS } from '@halbeej/core/spreadsheets/api';
import { MINUTE } from '@halbeej/core/values/time';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { serverFile } from '../../files';
import { Refusal } from '../../platform/refusal';
import { BATCH } from '../stored';
import { inBatches } from './batches';
import { HEADER_ROWS, isFilled, withBestHeader } from './header';

/** A row that holds something, numbered as a spreadsheet shows it. */
export interface Line {
  row: number;
  cells: string[];
}

/** One sheet of a workbook, or a CSV file, which has a delimiter and no name. */
export interface Grid {
  name: string;
  delimiter?: string;
  lines: Line[];
}

function addLine({ lines }: Grid, row: number, cells: string[]): void {
  if (cells.length > MAX_SHEET_COLUMNS) throw new Refusal('too_many_columns');
  if (cells.some(isFilled)) lines.push({ row, cells });
  if (lines.length > MAX_SHEET_ROWS + HEADER_ROWS || row > LAST_ROW)
    throw new Refusal('too_many_rows');
}

/** No spreadsheet has more, empty ones included. */
const LAST_ROW = 2 ** 20;
const CHUNK_BYTES = 64 * 1024;
const csvOptions = {
  bom: true,
  relax_quotes: true,
  relax_column_count: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: 1024 * 1024,
} satisfies Options;

async function readCsv(bytes: Buffer): Promise<Grid> {
  const start = bytes.subarray(0, CHUNK_BYTES);
  const { delimiter } =
    withBestHeader(
      [',', ';', '\t', '|'].map((delimiter) => {
        const rows = parseAtOnce(start, {
          ...csvOptions,
          delimiter,
          to: HEADER_ROWS,
          skip_empty_lines: true,
          skip_records_with_error: true,
        });
        return { name: '', delimiter, lines: rows.map((cells, row) => ({ row, cells })) };
      }),
    ) ?? {};

  const grid: Grid = { name: '', delimiter, lines: [] };
  const parser = Readable.from(inBatches(bytes, CHUNK_BYTES)).pipe(
    parse({ ...csvOptions, delimiter }),
  );
  let row = 0;
  for await (const cells of parser) addLine(grid, ++row, cells);
  if (grid.lines.slice(0, HEADER_ROWS).some(({ cells }) => cells.join().includes('\0'))) {
    throw new Refusal('unreadable_sheet');
  }
  return grid;
}

/** The reader unpacks each part into a buffer of the size declared here, so a false size gains nothing. */
function requireSmallUnpacked(bytes: Buffer): void {
  let unpacked = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      unpacked += originalSize;
      if (unpacked > MAX_SHEET_BYTES) throw new Refusal('sheet_too_large');
      return false;
    },
  });
}

async function readWorkbook(bytes: Buffer): Promise<Grid[]> {
  requireSmallUnpacked(bytes);
  const file = new Uint8Array(bytes).buffer;
  const thread = new Worker(serverFile('spreadsheets/import/workbookThread.js'), {
    workerData: { file, batch: BATCH },
    transferList: [file],
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: 768 },
  });
  const grids = new Map<string, Grid & { rows: number }>();
  try {
    for await (const [part] of on(thread, 'message', { signal: AbortSignal.timeout(MINUTE) })) {
      if (!part) break;
      const grid = grids.get(part.sheet) ?? { name: part.sheet, lines: [], rows: 0 };
      grids.set(grid.name, grid);
      for (const cells of JSON.parse(part.json)) addLine(grid, ++grid.rows, cells);
      await setImmediate();
    }
  } finally {
    await thread.terminate();
  }
  return [...grids.values()];
}

export async function readGrids(bytes: Buffer): Promise<Grid[]> {
  const isWorkbook = bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
  try {
    const grids = isWorkbook ? await readWorkbook(bytes) : [await readCsv(bytes)];
    return grids.filter(({ lines }) => lines.length > 0);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED') {
      throw new Refusal('unclosed_quote', { row: Number(error.records) + 1 });
    }
    throw new Refusal('unreadable_sheet');
  }
}
