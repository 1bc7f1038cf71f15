import type { ProductCard as Card } from '@halbeej/core/catalogue/card';
import type { ReactNode } from 'react';
import { scale } from '@/constants/theme';
import { ProductCard } from './ProductCard';
import { Rail, type RailHeading } from './Rail';

interface Props<Product> extends RailHeading {
  products: Product[];
  noteFor?: (product: Product) => string;
}

export function ProductRow<Product extends Card>({
  products,
  noteFor,
  ...heading
}: Props<Product>): ReactNode {
  return (
    <Rail
      {...heading}
      items={products}
      itemWidth={scale(150)}
      keyOf={(product) => product.id}
      renderItem={(product) => <ProductCard product={product} note={noteFor?.(product)} />}
    />
  );
}
