import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReviewsScreen } from '@/components/reviews/ReviewsScreen';

export default function ReviewsRoute(): ReactNode {
  const { productId } = useLocalSearchParams<{ productId: string }>();
  return <ReviewsScreen productId={productId} />;
}
