import { MAX_PAISE } from '@halbeej/core/api/fields';
import type { Page } from '@halbeej/core/api/paging';
import type { ParsedRequestOf } from '@halbeej/core/api/route';
import type { Correction, searchRoutes } from '@halbeej/core/search/api';
import { orderOf, sortValue } from '@halbeej/core/search/order';
import { MAX, NIL } from 'uuid';
import type { CardRow } from '../catalogue/cards';
import { toPage } from '../platform/paging';
import type { Shop } from '../shop';
import { readCursor, writeCursor } from './cursor';
import { planSearch } from './plan';
import { readShelf } from './shelfQuery';

/** A price or rating filter is taken to keep one match in this many. */
const RANGE_THINNING = 8;

export async function listProducts(
  shop: Shop,
  search: ParsedRequestOf<typeof searchRoutes.products>['query'],
): Promise<Page<CardRow> & { corrections?: Correction[] }> {
  const { minPricePaise: minPrice = 0, maxPricePaise: maxPrice = MAX_PAISE } = search;
  const { minRating = 0, limit } = search;
  const { by, descending } = orderOf(search);
  const isSet = { price: minPrice > 0 || maxPrice < MAX_PAISE, rating: minRating > 0 };
  const otherRange = (['price', 'rating'] as const).find((it) => it !== by && isSet[it]) ?? null;
  const top = { value: by === 'price' ? maxPrice : 5, id: MAX };
  const start = descending ? top : { value: minPrice, id: NIL };
  const position = search.cursor ? readCursor(search.cursor) : { tier: 0, ...start };

  const matchesNeeded = limit * (otherRange ? RANGE_THINNING : 1);
  const { tiers, corrections } = await planSearch(shop.pool, search, matchesNeeded);
  const filters = { now: shop.now(), minPrice, maxPrice, minRating };
  const found: CardRow[] = [];
  let lastTier = position.tier;
  for (const [tier, aisles] of tiers.entries()) {
    if (found.length > limit) break;
    if (tier < position.tier || aisles.length === 0) continue;
    const { value: afterValue, id: afterId } = tier === position.tier ? position : start;
    const cards = await readShelf(
      shop.db,
      { by, descending, otherRange, hasTerms: aisles.some(({ wanted }) => wanted) },
      aisles,
      { afterValue, afterId, rows: limit + 1 - found.length, ...filters },
    );
    if (found.length < limit) lastTier = tier;
    found.push(...cards);
  }

  const page = toPage(found, limit, (last) =>
    writeCursor({ tier: lastTier, value: sortValue(last, by), id: last.id }),
  );
  return corrections.length > 0 && found.length > 0 ? { corrections, ...page } : page;
}
