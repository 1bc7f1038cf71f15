import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { isStorable } from '@halbeej/core/api/fields';
import { parsePin } from '@halbeej/core/values/digits';
import type { IndianState } from '@halbeej/core/values/states';
import { CsvError, type Info, parse } from 'csv-parse';
import { bare, readable, stateNamed, villageOf } from './placeNames';

/** Its message tells the operator what is wrong with the file. */
export class PinFileError extends Error {}

export interface Office {
  pin: string;
  village: string | null;
  district: string | null;
  state: IndianState | null;
}

type Rows = AsyncIterable<{ record: string[]; info: Info }>;

const columns = ['pincode', 'officename', 'district', 'statename'];
const MAX_LINES_ABOVE_HEADER = 50;
/** India has about 166,000. */
const MAX_OFFICES = 1_000_000;

/** Editions differ in their endings, as in `district` and `Districtname`. */
function columnKey(heading: string): string {
  return bare(heading).replace(/(?:name|code)$/, '');
}

interface Header {
  width: number;
  /** Where each of our columns is. */
  places: number[];
}

function asHeader(record: string[]): Header | undefined {
  const places = columns.map((column) => record.map(columnKey).indexOf(columnKey(column)));
  return places.includes(-1) ? undefined : { width: record.length, places };
}

function toOffice(record: string[], { width, places }: Header, line: number): Office {
  const fault = (cause: string): Error => new PinFileError(`Line ${line}: ${cause}`);
  if (record.slice(width).some(Boolean)) {
    throw fault('too many cells. A name with a comma, semicolon or tab needs quotes around it.');
  }
  const cells = places.map((place) => record[place]);
  if (cells.includes(undefined)) throw fault('the row is cut short.');
  if (!isStorable(cells.join()) || cells.join().includes('\uFFFD')) {
    throw fault('the text is garbled. Save the file as "CSV UTF-8".');
  }
  const [typedPin = '', office = '', district = '', stateName = ''] = cells;
  const pin = parsePin(typedPin.replace(/\.0+$/, ''));
  if (!pin) throw fault(`"${typedPin}" is not a six-digit PIN.`);
  const state = stateNamed(stateName);
  if (!state && readable(stateName)) throw fault(`"${stateName}" is not a state.`);
  return { pin, village: villageOf(office), district: readable(district), state };
}

async function officesIn(rows: Rows): Promise<Office[]> {
  const offices: Office[] = [];
  let header: Header | undefined;
  for await (const { record, info } of rows) {
    if (header) offices.push(toOffice(record, header, info.lines));
    else if (info.lines > MAX_LINES_ABOVE_HEADER) throw lacksColumns();
    else header = asHeader(record);
    if (offices.length > MAX_OFFICES) throw new PinFileError('The file has over a million rows.');
  }
  if (!header) throw lacksColumns();
  if (offices.length === 0) throw new PinFileError('The file lists no post offices.');
  return offices;
}

function lacksColumns(): Error {
  return new PinFileError(`Expected a UTF-8 CSV file with the columns ${columns.join(', ')}.`);
}

/** Reads India Post's All India Pincode Directory. */
export async function readOffices(file: Readable): Promise<Office[]> {
  const parser = parse({
    bom: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    max_record_size: 10_000,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  try {
    const [offices] = await Promise.all([officesIn(parser), pipeline(file, parser)]);
    return offices;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new PinFileError(`The file is not valid CSV. ${error.message}`);
  }
}
