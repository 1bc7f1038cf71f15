import type { NewProduct } from '@halbeej/core/catalogue/productInput';
import { createProduct } from '@halbeej/server/catalogue/editing';
import type { Shop } from '@halbeej/server/shop';
import { frontView, secondView } from './art/productViews';
import { storeDrawing } from './art/store';
import { type Item, toProduct } from './products/item';
import { items } from './products/items';

async function withPictures({ db }: Shop, item: Item): Promise<NewProduct[]> {
  const second = await storeDrawing(db, secondView(item));
  return Promise.all(
    item.packs.map(async (pack) => {
      const product = toProduct(item, pack);
      const front = await storeDrawing(db, frontView(item, product.packSize));
      return { ...product, images: [front, second] };
    }),
  );
}

export async function addProducts(shop: Shop, staffId: string): Promise<void> {
  const families = await Promise.all(items.map((item) => withPictures(shop, item)));
  // Further pack sizes go in first, so that new arrivals don't repeat an item.
  const products = [
    ...families.flatMap((packs) => packs.slice(1)),
    ...families.flatMap((packs) => packs.slice(0, 1)),
  ];
  await shop.transaction(async (tx) => {
    for (const product of products)
      await createProduct(tx, { id: staffId, at: shop.now() }, product);
  });
}
