import type { NewProduct } from '@halbeej/core/catalogue/productInput';
import { type Author, recordChanges } from '../history/record';
import { lockPrices, reprice } from '../offers/reprice';
import { only, type Tx } from '../platform/database';
import { stockLevels } from '../stock/tables';
import { products } from './tables';

export async function createProduct(tx: Tx, author: Author, input: NewProduct): Promise<string> {
  await lockPrices(tx, 'products');
  const { stock, ...fields } = input;
  const callToOrder = fields.callToOrder || fields.category === 'tissue_culture';
  const { id } = only(
    await tx
      .insert(products)
      .values({ ...fields, callToOrder, createdAt: author.at })
      .returning({ id: products.id }),
  );
  await tx.insert(stockLevels).values({ productId: id, onHand: stock });
  await recordChanges(tx, author, [
    { kind: 'stock', subjectId: id, before: '0', after: String(stock), reason: 'opening' },
  ]);
  await reprice(tx, [id], author.at);
  return id;
}
