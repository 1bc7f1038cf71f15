import type { Product } from '@halbeej/core/catalogue/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useReviewsInfiniteQuery } from '@/store/endpoints/reviews';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';
import { ReviewLink } from './ReviewLink';

export function LatestReviews({ product }: { product: Product }): ReactNode {
  const { t } = useLocale();
  const hasReviews = product.ratingCount > 0;
  const { currentData, isFetching } = useReviewsInfiniteQuery(
    { params: { id: product.id }, query: { limit: 3 } },
    { skip: !hasReviews },
  );
  const seeAll = (): void =>
    router.push({ pathname: '/reviews/[productId]', params: { productId: product.id } });

  return (
    <Section title={t('reviews.title')} onSeeAll={hasReviews ? seeAll : undefined}>
      <RatingSummary product={product} />
      {!hasReviews && <Text color="muted">{t('reviews.noneHint')}</Text>}
      {isFetching && !currentData && <SkeletonList rows={1} />}
      {currentData?.pages[0]?.items.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      <ReviewLink product={product} />
    </Section>
  );
}
