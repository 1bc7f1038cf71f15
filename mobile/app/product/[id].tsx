import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProductScreen } from '@/components/catalogue/ProductScreen';

export default function ProductRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProductScreen id={id} />;
}
