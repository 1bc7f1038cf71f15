import { istDate } from '../values/time';

export const documentKinds = ['invoice', 'credit_note'] as const;
export type DocumentKind = (typeof documentKinds)[number];

const marks: Record<DocumentKind, string> = { invoice: 'INV', credit_note: 'CN' };

/** Numbers start again each 1 April in India: `INV/2627` runs from April 2026 to March 2027. */
export function seriesOf(kind: DocumentKind, moment: Date): string {
  const date = istDate(moment);
  const firstYear = Number(date.slice(0, 4)) - (date.slice(5) < '04' ? 1 : 0);
  return `${marks[kind]}/${String(firstYear).slice(2)}${String(firstYear + 1).slice(2)}`;
}

/** GST allows 16 characters, which leaves room for a seventh digit. */
export function documentNumber(series: string, serial: number): string {
  return `${series}/${String(serial).padStart(6, '0')}`;
}

export function fileNameOf(number: string): string {
  return `${number.replace(/\//g, '-')}.pdf`;
}
