import type { Bilingual } from '@halbeej/core/values/language';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/useLocale';
import { useProductsInfiniteQuery } from '@/store/endpoints/search';
import { CartButton } from './CartButton';
import { NoProducts } from './NoProducts';
import { ProductGrid } from './ProductGrid';
import { type Aisle, SearchLink } from './SearchLink';

export function ProductListScreen({ title, aisle }: { title: Bilingual; aisle: Aisle }): ReactNode {
  const { local } = useLocale();
  const query = useProductsInfiniteQuery({ query: aisle });
  return (
    <Screen body="fixed" title={local(title)} actions={<CartButton />} query={query}>
      <ProductGrid query={query} header={<SearchLink within={aisle} />} empty={<NoProducts />} />
    </Screen>
  );
}
