import type { NewProduct } from '@halbeej/core/catalogue/productInput';
import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import { products } from '../catalogue/tables';
import type { Db } from '../platform/database';
import { stockLevels } from '../stock/tables';

/** Rows handled between two turns of the event loop, so that other requests are not held up. */
export const BATCH = 500;

export type Stored = NewProduct & { id: string; version: number; held: number };

export function readStored(db: Db, where: SQL | undefined, limit: number): Promise<Stored[]> {
  return db
    .select({ ...getTableColumns(products), stock: stockLevels.onHand, held: stockLevels.held })
    .from(products)
    .innerJoin(stockLevels, eq(stockLevels.productId, products.id))
    .where(where)
    .orderBy(products.id)
    .limit(limit);
}

/** Walks a keyset-paged query to its end. No connection is held between pages. */
export async function* everyPage<Row>(read: (last?: Row) => Promise<Row[]>): AsyncGenerator<Row[]> {
  for (let page = await read(); page.length > 0; page = await read(page.at(-1))) yield page;
}
