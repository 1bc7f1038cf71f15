import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OfferScreen } from '@/components/offers/OfferScreen';

export default function OfferRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OfferScreen id={id} />;
}
