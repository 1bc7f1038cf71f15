import type { RefusalTable } from '../api/refusalTable';

export const spreadsheetRefusals = {
  sheet_too_large: [413, 'A file may hold 50 MB, also when unpacked. Split it.'],
  too_many_rows: [413, 'A file may have 100,000 rows. Split it.'],
  too_many_columns: [413, 'A file may have 500 columns. Delete those that are not needed.'],
  unreadable_sheet: [
    422,
    'The file cannot be read. Save it as xlsx or CSV UTF-8, with no password.',
  ],
  unclosed_quote: [422, 'A quotation mark opens a cell and is never closed.'],
  empty_sheet: [422, 'The file needs a header row with products below it.'],
  unknown_column: [422, 'The file has no column or sheet of that name.'],
  unmatched_columns: [422, 'Match a column to the SKU or the name, and at least one more.'],
  bad_default: [422, 'A default value was not understood.'],
  import_running: [409, 'Another import is running. Try again when it ends.'],
} as const satisfies RefusalTable;
