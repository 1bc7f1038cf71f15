import { Category, categoryLabels } from '@halbeej/core/catalogue/categories';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProductListScreen } from '@/components/catalogue/ProductListScreen';

export default function CategoryRoute(): ReactNode {
  const category = Category.safeParse(useLocalSearchParams().category).data;
  if (!category) return <Redirect href="/categories" />;
  return <ProductListScreen title={categoryLabels[category]} aisle={{ category }} />;
}
