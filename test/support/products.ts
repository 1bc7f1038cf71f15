import { NewProduct } from '@halbeej/core/catalogue/productInput';
import { createProduct } from '@halbeej/server/catalogue/editing';
import type { Server } from '@halbeej/server/createServer';
import type * as z from 'zod';

/** The body of `POST /staff/products` for a ₹150 seed. */
export function aProduct(fields: Partial<z.input<typeof NewProduct>> = {}) {
  return {
    category: 'seeds' as const,
    name: { en: 'Wheat seed', hi: 'गेहूँ का बीज' },
    brand: 'Annapurna',
    packSize: '1 kg',
    pricePaise: 15_000,
    mrpPaise: fields.pricePaise ?? 15_000,
    stock: 100,
    ...fields,
  };
}

export async function newProduct({ shop }: Server, fields?: Parameters<typeof aProduct>[0]) {
  const input = NewProduct.parse(aProduct(fields));
  const id = await shop.transaction((tx) => createProduct(tx, { id: null, at: shop.now() }, input));
  return { id, ...input };
}
