import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useProductQuery } from '@/store/endpoints/catalogue';
import { useReviewsInfiniteQuery } from '@/store/endpoints/reviews';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';
import { ReviewLink } from './ReviewLink';

export function ReviewsScreen({ productId: id }: { productId: string }): ReactNode {
  const { t, local } = useLocale();
  const product = useProductQuery({ params: { id } }).currentData;
  const query = useReviewsInfiniteQuery({ params: { id }, query: {} });
  return (
    <Screen body="fixed" title={t('reviews.title')} query={query}>
      <PagedList
        query={query}
        header={
          product && (
            <>
              <Text variant="strong">{local(product.name)}</Text>
              <RatingSummary product={product} />
              <ReviewLink product={product} />
            </>
          )
        }
        renderItem={(review) => <ReviewCard review={review} />}
        empty={
          <EmptyState icon="star-outline" title={t('reviews.none')} hint={t('reviews.noneHint')} />
        }
      />
    </Screen>
  );
}
