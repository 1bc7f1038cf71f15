import { sql } from 'drizzle-orm';
import type { Tx } from '../platform/database';
import { EVERY_FARM } from './tables';

export async function retag(tx: Tx, productIds: string[]): Promise<void> {
  const ids = sql.param(productIds);
  await tx.execute(sql`delete from product_tags where product_id = any(${ids})`);
  await tx.execute(sql`
    insert into product_tags (product_id, tag, category, rating, soils)
    select id, unnest(suitable_crops || suitable_soils || ${EVERY_FARM}::text), category, rating, suitable_soils
    from products where active and id = any(${ids})`);
}
