import { Refusal } from '../platform/refusal';

/** The last product of a page: its tier of relevance, its price or rating, and its id. */
interface Position {
  tier: number;
  value: number;
  id: string;
}

export function writeCursor({ tier, value, id }: Position): string {
  return `${tier}_${value}_${id}`;
}

const cursorPattern = /^(\d)_(\d{1,12}|\d\.\d)_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

export function readCursor(cursor: string): Position {
  const [, tier, value, id] = cursorPattern.exec(cursor) ?? [];
  if (!id) throw new Refusal('malformed');
  return { tier: Number(tier), value: Number(value), id };
}
