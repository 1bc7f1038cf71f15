import { ProductSearch } from '@halbeej/core/search/api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SearchScreen } from '@/components/search/SearchScreen';

export default function SearchRoute(): ReactNode {
  const params = useLocalSearchParams();
  return (
    <SearchScreen
      preset={ProductSearch.safeParse(params).data ?? {}}
      opensOnFilters={params.panel === 'open'}
    />
  );
}
