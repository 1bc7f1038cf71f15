import type { ProductCard as Card } from '@halbeej/core/catalogue/card';
import type { ReactNode } from 'react';
import { PagedList } from '@/components/ui/PagedList';
import type { PagedQuery } from '@/store/query';
import { CARD_HEIGHT, ProductCard } from './ProductCard';

// Two columns fit the narrowest phones, which are 320 wide.
const MIN_CARD_WIDTH = 138;

interface Props {
  query: PagedQuery<Card>;
  header?: ReactNode;
  empty: ReactNode;
}

export function ProductGrid(props: Props): ReactNode {
  return (
    <PagedList
      {...props}
      minItemWidth={MIN_CARD_WIDTH}
      skeletonHeight={CARD_HEIGHT}
      renderItem={(product) => <ProductCard product={product} />}
    />
  );
}
