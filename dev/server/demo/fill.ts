import type { Server } from '@halbeej/server/createServer';
import { addProducts } from './catalogue';
import { addPeople } from './people';

/** Fills an empty database, one step for each subject, through the server's own functions. */
export async function fillDemoShop({ shop }: Server): Promise<void> {
  const { staff } = await addPeople(shop);
  await addProducts(shop, staff.id);
}
