import {
  type NewProduct,
  type ProductEdit,
  ProductFields,
} from '@halbeej/core/catalogue/productInput';
import { type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { type Author, type Change, recordChanges } from '../history/record';
import { retag } from '../home/tagging';
import { retryWaitingInvoices } from '../invoices/waiting';
import { lockPrices, reshelve } from '../offers/reprice';
import { newId } from '../platform/columns';
import { only, type Tx, violates } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { requirePictures } from './pictures';
import { products } from './tables';

type Edit = ProductEdit & { id: string };
type Saved = ProductFields & { id: string };

const columnOf = ProductFields.keyof().options.map((field) => [field, toSnakeCase(field)] as const);
const editedColumns = (table: string): SQL =>
  sql.raw(columnOf.map(([, column]) => table + column).join(', '));

export async function createProduct(tx: Tx, author: Author, input: NewProduct): Promise<string> {
  return only(await createProducts(tx, author, [input]));
}

/** Adds any number of products in a handful of statements, and gives their ids in order. */
export async function createProducts(
  tx: Tx,
  author: Author,
  inputs: NewProduct[],
): Promise<string[]> {
  const made = inputs.map((input) => ({ ...input, id: newId() }));
  await saveInBatches(tx, author, made, async (batch) => {
    await tx.execute(sql`
      insert into products (id, created_at, ${editedColumns('')})
      select id, ${author.at}, ${editedColumns('')} from ${asRows(batch)}`);
    await tx.execute(sql`
      insert into stock_levels (product_id, on_hand)
      select * from unnest(
        ${sql.param(batch.map(({ id }) => id))}::uuid[],
        ${sql.param(batch.map(({ stock }) => stock))}::int[])`);
    return batch.map(({ id, stock }) => ({
      kind: 'stock',
      subjectId: id,
      before: '0',
      after: String(stock),
      reason: 'opening',
    }));
  });
  return made.map(({ id }) => id);
}

/** Changes any number of products, each listed once. One stale version refuses them all. */
export async function editProducts(tx: Tx, author: Author, edits: Edit[]): Promise<void> {
  const inLockOrder = edits.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  await saveInBatches(tx, author, inLockOrder, async (batch) => {
    const { id, version, pricePaise: price, mrpPaise: mrp } = products;
    const locked = await tx
      .select({ id, version, price, mrp })
      .from(products)
      .where(sql`${id} = any(${sql.param(batch.map((edit) => edit.id))})`)
      .orderBy(id)
      .for('no key update');
    const stored = new Map(locked.map((row) => [row.id, row]));

    const changes = batch.flatMap((edit): Change[] => {
      const old = stored.get(edit.id);
      if (!old) throw new Refusal('not_found');
      if (old.version !== edit.version) throw new Refusal('stale_edit');
      return [
        { kind: 'price', subjectId: edit.id, before: `${old.price}`, after: `${edit.pricePaise}` },
        { kind: 'mrp', subjectId: edit.id, before: `${old.mrp}`, after: `${edit.mrpPaise}` },
      ];
    });
    await tx.execute(sql`
      update products
      set (version, ${editedColumns('')}) = (products.version + 1, ${editedColumns('edit.')})
      from ${asRows(batch)} edit where edit.id = products.id`);
    return changes.filter(({ before, after }) => before !== after);
  });
  if (edits.some(({ hsn }) => hsn)) await retryWaitingInvoices(tx);
}

// Small enough that turning a batch into JSON does not hold up other requests.
const BATCH = 1000;

/** What every product write does around its own statements. */
async function saveInBatches<Product extends Saved>(
  tx: Tx,
  author: Author,
  all: Product[],
  write: (batch: Product[]) => Promise<Change[]>,
): Promise<void> {
  await lockPrices(tx, 'products');
  for (let done = 0; done < all.length; done += BATCH) {
    const batch = all.slice(done, done + BATCH);
    const ids = batch.map(({ id }) => id);
    await requirePictures(
      tx,
      batch.flatMap(({ images }) => images),
    );
    await recordChanges(tx, author, await write(batch).catch(refuseTakenSku));
    await retag(tx, ids);
    await reshelve(tx, ids, author.at);
  }
}

function refuseTakenSku(error: unknown): never {
  throw violates(error, 'products_sku') ? new Refusal('sku_taken') : error;
}

/** A product's fields as they are stored, for telling whether saving them would change anything. */
export function asStored(fields: ProductFields): ProductFields {
  return {
    ...fields,
    sku: fields.sku || null,
    familyKey: fields.familyKey || null,
    suitableCrops: [...new Set(fields.suitableCrops)],
    suitableSoils: [...new Set(fields.suitableSoils)],
    callToOrder: fields.callToOrder || fields.category === 'tissue_culture',
  };
}

/** One JSON parameter carries the whole batch, which is far quicker than a parameter a value. */
function asRows(batch: Saved[]): SQL {
  const rows = batch.map((product) => {
    const fields = asStored(product);
    const columns = columnOf.map(([field, column]) => [column, fields[field]]);
    return { id: product.id, ...Object.fromEntries(columns) };
  });
  return sql`jsonb_populate_recordset(null::products, ${JSON.stringify(rows)})`;
}
