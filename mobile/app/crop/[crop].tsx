import { Crop, cropLabels } from '@halbeej/core/values/farming';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProductListScreen } from '@/components/catalogue/ProductListScreen';

export default function CropRoute(): ReactNode {
  const crop = Crop.safeParse(useLocalSearchParams().crop).data;
  if (!crop) return <Redirect href="/categories" />;
  return <ProductListScreen title={cropLabels[crop]} aisle={{ crop }} />;
}
