import type { Cells } from '@halbeej/core/spreadsheets/columns';
import { toAsciiDigits } from '@halbeej/core/values/digits';
import { gt } from 'drizzle-orm';
import { products } from '../../catalogue/tables';
import type { Db } from '../../platform/database';
import { folded } from '../names';
import { BATCH, everyPage, type Stored } from '../stored';

type Identity = Pick<Stored, 'id' | 'sku' | 'name' | 'brand' | 'packSize'>;

/** The ids of the stored products that a row may mean. */
type Matcher = (cells: Cells) => string[];

function packKey(packSize: string): string {
  return toAsciiDigits(folded(packSize)).replaceAll(' ', '');
}

/** Equal for two rows that would make the same new product. */
export function identityKey({ sku, name, brand, packSize }: Omit<Identity, 'id'>): string {
  return sku ? folded(sku) : [folded(name.en), folded(brand), packKey(packSize)].join('\n');
}

/** Rows match by SKU, or else by name and as much of brand and pack as the file gives. */
export async function loadMatcher(
  db: Db,
  defaults: Cells,
  hasPackColumn: boolean,
): Promise<Matcher> {
  const comparesPacks = hasPackColumn || Boolean(defaults.pack_size);
  const nameKey = (name: string, pack = ''): string =>
    `${folded(name)}\n${comparesPacks ? packKey(pack) : ''}`;
  const bySku = new Map<string, Identity[]>();
  const byName = new Map<string, Identity[]>();
  const file = (index: typeof byName, key: string, product: Identity): void => {
    const others = index.get(key);
    if (!others) index.set(key, [product]);
    else if (others.at(-1) !== product) others.push(product);
  };

  const { id, sku, name, brand, packSize } = products;
  const pages = everyPage<Identity>((last) =>
    db
      .select({ id, sku, name, brand, packSize })
      .from(products)
      .where(last && gt(id, last.id))
      .orderBy(id)
      .limit(4 * BATCH),
  );
  for await (const page of pages) {
    for (const stored of page) {
      const product = { ...stored, brand: folded(stored.brand) };
      if (product.sku) file(bySku, folded(product.sku), product);
      for (const text of [product.name.en, product.name.hi]) {
        if (text) file(byName, nameKey(text, product.packSize), product);
      }
    }
  }

  const namesakes = (cells: Cells): Identity[] => {
    const given = { ...defaults, ...cells };
    const wanted = given.brand && folded(given.brand);
    const named = byName.get(nameKey(given.name_en ?? given.name_hi ?? '', given.pack_size)) ?? [];
    // A new SKU can be given to a product that has none, but never replaces another.
    return named.filter(
      (product) => (!wanted || product.brand === wanted) && !(cells.sku && product.sku),
    );
  };
  return (cells) =>
    (bySku.get(folded(cells.sku ?? '')) ?? namesakes(cells)).map((product) => product.id);
}
