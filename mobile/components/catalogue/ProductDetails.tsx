import type { Product } from '@halbeej/core/catalogue/api';
import type { ProductCard } from '@halbeej/core/catalogue/card';
import type { ReactNode } from 'react';
import { DeliveryEstimate } from '@/components/places/DeliveryEstimate';
import { LatestReviews } from '@/components/reviews/LatestReviews';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { Query } from '@/store/query';
import { LandCalculator } from './LandCalculator';
import { PesticideLabel } from './PesticideLabel';
import { ProductFacts } from './ProductFacts';
import { useLandForm } from './useLandForm';

interface Props {
  card: ProductCard;
  packs: ProductCard[];
  query: Query<Product>;
}

/** The part of a product's page that has to come from the server. */
export function ProductDetails({ card, packs, query }: Props): ReactNode {
  const land = useLandForm();
  return (
    <>
      {card.stock > 0 && !card.callToOrder && <DeliveryEstimate />}
      <QueryState query={query} skeleton={<SkeletonList rows={2} />}>
        {(product) => (
          <>
            <PesticideLabel product={product} />
            {product.dosePerAcre && (
              <LandCalculator land={land} dose={product.dosePerAcre} packs={packs} />
            )}
            <ProductFacts product={product} />
            <LatestReviews product={product} />
          </>
        )}
      </QueryState>
    </>
  );
}
