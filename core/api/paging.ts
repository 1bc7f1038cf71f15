import * as z from 'zod';
import { Id } from './fields';

export const pageLimit = z.coerce.number<number>().int().min(1).max(100).default(20);

/** Ids grow with time, so the last id of a page is the cursor of most lists. */
export const PageQuery = z.object({ cursor: Id.optional(), limit: pageLimit });
export type PageQuery = z.output<typeof PageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
