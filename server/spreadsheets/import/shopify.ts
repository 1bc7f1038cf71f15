import type { Cells } from '@halbeej/core/spreadsheets/columns';
import { bare } from '../names';

/** Gives a row's whole cells, or null if it is no product. */
type Completion = (cells: Cells, line: string[]) => Cells | null;

/**
 * In Shopify's layout only a handle's first row describes the item. Its further rows are other
 * packs, or hold nothing but a picture's address.
 */
export function variantCompletion(header: string[]): Completion {
  const names = header.map(bare);
  const handleAt = names.findIndex((name) => /^(?:url)?handle$/.test(name));
  if (handleAt < 0) return (cells) => cells;
  const optionsAt = [1, 2, 3].map((number) => names.indexOf(`option${number}value`));
  const statusAt = names.indexOf('status');
  const items = new Map<string, Cells>();

  return (own, line) => {
    const handle = line[handleAt]?.trim();
    const options = optionsAt.flatMap((place) => line[place]?.trim() || []);
    const item = handle ? items.get(handle) : undefined;
    if (item && !own.sku && !own.price && options.length === 0) return null;

    const cells = { ...item, ...own };
    if (/^(?:draft|archived)$/i.test(line[statusAt] ?? '')) cells.active = 'no';
    if (Number(cells.mrp) === 0) delete cells.mrp;
    if (cells.pack_size && cells.pack_size === options[0]) cells.pack_size = options.join(' / ');
    if (cells.pack_size === 'Default Title') delete cells.pack_size;

    if (handle && !item) {
      const shared = { ...cells };
      for (const column of ['sku', 'pack_size', 'price', 'mrp', 'stock'] as const)
        delete shared[column];
      items.set(handle, shared);
    }
    return cells;
  };
}
