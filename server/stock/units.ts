import { and, eq, sql } from 'drizzle-orm';
import { prepared, type Tx, unseen } from '../platform/database';
import { stockLevels } from './tables';

interface Units {
  productId: string;
  qty: number;
}

/** What each step of an order does to the stock, for every unit. */
const effects = {
  sell: { onHand: -1, held: 0 },
  hold: { onHand: 0, held: 1 },
  sellHeld: { onHand: -1, held: -1 },
  release: { onHand: 0, held: -1 },
  restock: { onHand: 1, held: 0 },
};

/** Someone else took the units after they were quoted. The transaction must roll back. */
export class StockRanOut extends Error {}

const productIds = unseen('productIds', 'uuid[]');

// An update alone would lock its rows in no fixed order.
const lockedInOrder = sql`(
  select from ${stockLevels} where ${stockLevels.productId} = any(${productIds})
  order by ${stockLevels.productId} for no key update) as locked`;

const change = prepared((db) => {
  const onHand = sql`${stockLevels.onHand} + units.qty * ${sql.placeholder('onHand')}`;
  const held = sql`${stockLevels.held} + units.qty * ${sql.placeholder('held')}`;
  return db
    .update(stockLevels)
    .set({ onHand, held })
    .from(sql`unnest(${productIds}, ${unseen('qtys', 'int[]')}) as units (id, qty)`)
    .where(
      and(
        sql`(select count(*) from ${lockedInOrder}) > 0`,
        eq(stockLevels.productId, sql`units.id`),
        sql`${held} <= ${onHand}`,
      ),
    )
    .prepare('change_stock');
});

/** Everyone who wants these products waits from here until the commit, so call it late. */
export async function changeStock(
  tx: Tx,
  step: keyof typeof effects,
  lines: Units[],
): Promise<void> {
  const { rowCount } = await change(tx).execute({
    ...effects[step],
    productIds: lines.map((line) => line.productId),
    qtys: lines.map((line) => line.qty),
  });
  if (rowCount !== lines.length) throw new StockRanOut();
}

/** For a transaction that changes the stock of several orders, to keep to the one lock order. */
export async function lockStock(tx: Tx, lines: Units[]): Promise<void> {
  await tx
    .select({ count: sql`count(*)` })
    .from(lockedInOrder)
    .execute({ productIds: lines.map((line) => line.productId) });
}
