import type { NewProduct } from '@halbeej/core/catalogue/productInput';
import type {
  ImportOptions,
  ImportReport,
  Layout,
  RowPreview,
} from '@halbeej/core/spreadsheets/api';
import { explain, type Fault } from '@halbeej/core/spreadsheets/causes';
import type { Cells } from '@halbeej/core/spreadsheets/columns';
import { sql } from 'drizzle-orm';
import { products } from '../../catalogue/tables';
import type { Db } from '../../platform/database';
import { readStored, type Stored } from '../stored';
import { inBatches } from './batches';
import { identityKey, loadMatcher } from './matching';
import { changesBetween, fault, productFrom } from './product';
import type { SheetRow } from './sheet';

interface Outcome {
  product: NewProduct;
  stored?: Stored;
  changes: RowPreview['changes'];
}

export type Step = Outcome & { row: number };

export interface Plan extends Pick<ImportReport, 'unchanged' | 'repeated' | 'refused'> {
  created: Step[];
  updated: Required<Step>[];
}

function update(stored: Stored, given: Cells, options: ImportOptions): Outcome | Fault {
  const cells = { ...given };
  if (!options.freshStockCount) delete cells.stock;
  // What found the product does not respell it: a price list in capitals renames nothing.
  if (!cells.sku) {
    delete cells[cells.name_en ? 'name_en' : 'name_hi'];
    delete cells.brand;
    delete cells.pack_size;
  } else if (stored.sku) delete cells.sku;

  const product = productFrom(cells, stored);
  if ('cause' in product) return product;
  if (product.stock < stored.held) return fault('below_held', 'stock', cells.stock);
  return { product, stored, changes: changesBetween(stored, product) };
}

function outcomeOf(
  { cells, overflows }: SheetRow,
  matches: Stored[],
  options: ImportOptions,
): Outcome | Fault {
  if (overflows) return { cause: 'extra_cells' };
  const [first, ...others] = matches.map((stored) => update(stored, cells, options));
  if (!first) {
    const product = productFrom({ ...options.defaults, ...cells });
    return 'cause' in product ? product : { product, changes: [] };
  }
  if (others.length === 0) return first;
  // An export's full row for one of two namesakes is known by changing nothing.
  const same = [first, ...others].find(
    (outcome) => 'changes' in outcome && outcome.changes.length === 0,
  );
  return (
    (cells.brand && cells.category && same) || fault('several_matches', 'name_en', cells.name_en)
  );
}

/** Enough to tell that a name is ambiguous, however many products share it. */
const MOST_MATCHES = 10;

/** Works out what each row would do, and writes nothing. */
export async function planImport(
  db: Db,
  { rows, layout }: { rows: SheetRow[]; layout: Layout },
  options: ImportOptions,
  onChecked?: (rows: number) => Promise<void>,
): Promise<Plan> {
  const plan: Plan = { created: [], updated: [], unchanged: 0, repeated: 0, refused: [] };
  const earlier = new Map<string, Step>();
  const refuse = (row: number, why: Fault): void => {
    plan.refused.push({ row, reason: explain(why, 'en'), ...why });
  };

  function add(step: Step): void {
    const { row, product, stored, changes } = step;
    const keys = [
      ...(stored ? [stored.id] : []),
      ...(product.sku || !stored ? [identityKey(product)] : []),
    ];
    const [first] = keys.flatMap((key) => earlier.get(key) ?? []);
    if (first && changesBetween(first.product, product).length > 0) {
      refuse(row, { cause: 'conflicting_repeat', otherRow: first.row });
    } else if (first) {
      plan.unchanged++;
      plan.repeated++;
    } else {
      for (const key of keys) earlier.set(key, step);
      if (!stored) plan.created.push(step);
      else if (changes.length > 0) plan.updated.push({ ...step, stored });
      else plan.unchanged++;
    }
  }

  const match = await loadMatcher(db, options.defaults, 'pack_size' in layout.columns);
  for await (const batch of inBatches(rows)) {
    const matched = batch.map((row) => ({ row, ids: match(row.cells).slice(0, MOST_MATCHES) }));
    const wanted = matched.flatMap(({ ids }) => ids);
    const found = await readStored(
      db,
      sql`${products.id} = any(${sql.param(wanted)})`,
      wanted.length,
    );
    const byId = new Map(found.map((stored) => [stored.id, stored]));
    for (const { row, ids } of matched) {
      const outcome = outcomeOf(
        row,
        ids.flatMap((id) => byId.get(id) ?? []),
        options,
      );
      if ('cause' in outcome) refuse(row.row, outcome);
      else add({ ...outcome, row: row.row });
    }
    await onChecked?.(batch.length);
  }
  return plan;
}
