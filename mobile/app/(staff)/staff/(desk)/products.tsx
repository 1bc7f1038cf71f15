import { ProductFlag } from '@halbeej/core/catalogue/api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProductsScreen } from '@/components/productEditor/ProductsScreen';

export default function Products(): ReactNode {
  const { flag, edit } = useLocalSearchParams<{ flag?: string; edit?: string }>();
  return <ProductsScreen flag={ProductFlag.safeParse(flag).data} editedId={edit} />;
}
