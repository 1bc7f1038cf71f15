import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { HistoryScreen } from '@/components/history/HistoryScreen';

export default function History(): ReactNode {
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  return <HistoryScreen productId={productId || undefined} />;
}
