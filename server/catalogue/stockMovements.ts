import { MAX_STOCK } from '@halbeej/core/catalogue/productInput';
import type { StockMovement } from '@halbeej/core/catalogue/stockMovement';
import { sql } from 'drizzle-orm';
import { type Author, type Change, recordChanges } from '../history/record';
import type { Tx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { stockLevels } from '../stock/tables';

/** Applies staff's movements, one a product, to the units on hand at this moment. */
export async function applyStockMovements(
  tx: Tx,
  author: Author,
  movements: (StockMovement & { productId: string })[],
): Promise<void> {
  const ids = sql.param(movements.map(({ productId }) => productId));
  const locked = await tx
    .select()
    .from(stockLevels)
    .where(sql`${stockLevels.productId} = any(${ids})`)
    .orderBy(stockLevels.productId)
    .for('no key update');
  const levels = new Map(locked.map((level) => [level.productId, level]));

  const changes = movements.map(({ productId, change, expectedOnHand, reason, note }): Change => {
    const level = levels.get(productId);
    if (!level) throw new Refusal('not_found');
    const { onHand, held } = level;
    const after = onHand + change;
    if ((expectedOnHand ?? onHand) !== onHand)
      throw new Refusal('stock_moved', { productId, onHand });
    if (after < held || after > MAX_STOCK) {
      throw new Refusal('stock_out_of_range', { productId, onHand, held });
    }
    return {
      kind: 'stock',
      subjectId: productId,
      before: String(onHand),
      after: String(after),
      reason,
      note: note || null,
    };
  });

  await tx.execute(sql`
    update stock_levels set on_hand = on_hand + moved.change
    from unnest(${ids}::uuid[], ${sql.param(movements.map(({ change }) => change))}::int[]) moved (id, change)
    where product_id = moved.id`);
  await recordChanges(
    tx,
    author,
    changes.filter(({ before, after }) => before !== after),
  );
}
