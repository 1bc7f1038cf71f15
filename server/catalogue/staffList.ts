import type { Page } from '@halbeej/core/api/paging';
import type {
  ProductFlag,
  StaffProduct,
  StaffProductQuery,
  StaffProductRow,
} from '@halbeej/core/catalogue/api';
import { and, desc, eq, not, type SQL, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { shelfPrices } from '../offers/tables';
import type { Db } from '../platform/database';
import { before, toPage } from '../platform/paging';
import { found } from '../platform/refusal';
import { stockLevels } from '../stock/tables';
import { cardColumns, itsPriceAt, itsStock } from './cards';
import { detailColumns } from './detail';
import { lacksGst, lacksHindi, products, staffSearchText } from './tables';

/** Conditions on `products`, each with an index of its own. */
export const productFlags: Record<ProductFlag, SQL> = {
  low_stock: sql`(${products.active} and ${products.id} in (
    select ${stockLevels.productId} from ${stockLevels} where ${stockLevels.isLow}))`,
  missing_hindi: lacksHindi,
  no_gst: lacksGst,
  inactive: not(products.active),
};

const rowColumns = {
  ...cardColumns,
  // A product that is not on sale has no shelf price.
  salePricePaise: sql`coalesce(${shelfPrices.salePricePaise}, ${products.pricePaise})`.mapWith(
    Number,
  ),
  sku: products.sku,
  active: products.active,
  hsn: products.hsn,
  gstRatePct: products.gstRatePct,
  onHand: stockLevels.onHand,
};

function mentions(word: string): SQL {
  return sql`${staffSearchText} ilike ${`%${word.replace(/[\\%_]/g, '\\$&')}%`}`;
}

export async function listStaffProducts(
  db: Db,
  now: Date,
  { query, category, flag, cursor, limit }: StaffProductQuery,
): Promise<Page<z.input<typeof StaffProductRow>>> {
  // The page is cut before the joins, which would otherwise be made for every match.
  const page = db
    .select({ id: products.id })
    .from(products)
    .where(
      and(
        ...(query?.match(/\S+/g) ?? []).map(mentions),
        category && eq(products.category, category),
        flag && productFlags[flag],
        before(products.id, cursor),
      ),
    )
    .orderBy(desc(products.id))
    .limit(limit + 1);
  const rows = await db
    .select(rowColumns)
    .from(products)
    .innerJoin(stockLevels, itsStock)
    .leftJoin(shelfPrices, itsPriceAt(now))
    .where(sql`${products.id} = any(array${page})`)
    .orderBy(desc(products.id));
  return toPage(rows, limit);
}

export async function readStaffProduct(
  db: Db,
  now: Date,
  id: string,
): Promise<z.input<typeof StaffProduct>> {
  const { familyKey, version } = products;
  return found(
    await db
      .select({ ...rowColumns, ...detailColumns, familyKey, version })
      .from(products)
      .innerJoin(stockLevels, itsStock)
      .leftJoin(shelfPrices, itsPriceAt(now))
      .where(eq(products.id, id)),
  );
}
