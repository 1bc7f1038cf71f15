import {
  ImportOptions,
  type ImportReport,
  type Layout,
  type RowPreview,
} from '@halbeej/core/spreadsheets/api';
import { sql } from 'drizzle-orm';
import { createProducts, editProducts } from '../../catalogue/editing';
import { applyStockMovements } from '../../catalogue/stockMovements';
import type { Upload } from '../../http/upload';
import type { Tx } from '../../platform/database';
import { Refusal } from '../../platform/refusal';
import type { Shop } from '../../shop';
import { BATCH } from '../stored';
import { inBatches } from './batches';
import { type Plan, planImport, type Step } from './plan';
import { withCells } from './product';
import { clearProgress, progressCounter } from './progress';
import { readSheet } from './sheet';

const PREVIEW_ROWS = 200;

function fromJson([path, value]: [string, unknown]): [string, unknown] {
  try {
    return [path, typeof value === 'string' ? JSON.parse(value) : value];
  } catch {
    throw new Refusal('malformed', { fields: [{ path, message: 'Expected JSON' }] });
  }
}

function optionsOf({ fields }: Upload): ImportOptions {
  // Strict, since a misspelt or misplaced option, such as `dryRun`, must not be passed over.
  const { data, error } = ImportOptions.strict().safeParse(
    Object.fromEntries(Object.entries(fields).map(fromJson)),
  );
  if (error) {
    const issues = error.issues.slice(0, 20);
    throw new Refusal('malformed', {
      fields: issues.map(({ path, message }) => ({ path: path.join('.'), message })),
    });
  }
  const defaults = withCells({}, data.defaults);
  if ('cause' in defaults) throw new Refusal('bad_default', defaults);
  return data;
}

function reportOf(plan: Plan, layout: Layout): ImportReport {
  return { ...plan, created: plan.created.length, updated: plan.updated.length, layout };
}

export async function previewImport(shop: Shop, upload: Upload): Promise<ImportReport> {
  const options = optionsOf(upload);
  const sheet = await readSheet(upload.bytes, options);
  const plan = await planImport(shop.db, sheet, options);
  const firstOf = (steps: Step[]): RowPreview[] =>
    steps.slice(0, PREVIEW_ROWS).map(({ row, product, changes }) => ({ ...product, row, changes }));
  return {
    ...reportOf(plan, sheet.layout),
    preview: { created: firstOf(plan.created), updated: firstOf(plan.updated) },
  };
}

async function save(shop: Shop, tx: Tx, userId: string, plan: Plan): Promise<void> {
  const author = { id: userId, at: shop.now() };
  const inLockOrder = plan.updated.toSorted((a, b) => (a.stored.id < b.stored.id ? -1 : 1));
  const edited = inLockOrder.filter(({ changes }) =>
    changes.some(({ column }) => column !== 'stock'),
  );
  const counted = inLockOrder.filter(({ product, stored }) => product.stock !== stored.stock);
  const advance = progressCounter(
    shop.db,
    userId,
    'saving',
    plan.created.length + edited.length + counted.length,
  );

  for await (const batch of inBatches(plan.created)) {
    await createProducts(
      tx,
      author,
      batch.map(({ product }) => product),
    );
    await advance(batch.length);
  }
  for await (const batch of inBatches(edited)) {
    await editProducts(
      tx,
      author,
      batch.map(({ product, stored: { id, version } }) => ({ ...product, id, version })),
    );
    await advance(batch.length);
  }
  // Last, because checkouts wait for these rows; they may fill the pool, so no progress is written.
  // A count moves the stock by a difference, so units sold while the import ran stay sold.
  for await (const batch of inBatches(counted, 4 * BATCH)) {
    await applyStockMovements(
      tx,
      author,
      batch.map(({ product, stored }) => ({
        productId: stored.id,
        change: product.stock - stored.stock,
        reason: 'counted',
      })),
    );
  }
}

/** Two imports at once would each add the products that neither can see yet. */
async function requireOnlyImport(tx: Tx): Promise<void> {
  const { rows } = await tx.execute(
    sql`select where pg_try_advisory_xact_lock(hashtext('halbeej.import'))`,
  );
  if (rows.length === 0) throw new Refusal('import_running');
}

export async function applyImport(
  shop: Shop,
  userId: string,
  upload: Upload,
): Promise<ImportReport> {
  // An import that failed has left its last figure behind.
  await clearProgress(shop.db, userId);
  const options = optionsOf(upload);
  const sheet = await readSheet(upload.bytes, options);
  const { columns, headers } = sheet.layout;
  if (!(columns.sku ?? columns.name_en ?? columns.name_hi) || Object.keys(columns).length < 2) {
    throw new Refusal('unmatched_columns', { headers: headers.map(({ name }) => name) });
  }

  return shop.transaction(async (tx) => {
    await requireOnlyImport(tx);
    const plan = await planImport(
      tx,
      sheet,
      options,
      progressCounter(shop.db, userId, 'checking', sheet.rows.length),
    );
    await save(shop, tx, userId, plan);
    await clearProgress(tx, userId);
    return reportOf(plan, sheet.layout);
  });
}
