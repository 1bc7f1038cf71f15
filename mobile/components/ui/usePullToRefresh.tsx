import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/constants/theme';
import type { Query } from '@/store/query';

/** The spinner shows only for a pull, not for polling or other fetches in the background. */
export function usePullToRefresh(query?: Query): ReactElement<RefreshControlProps> | undefined {
  const [isPulled, setIsPulled] = useState(false);
  if (!query) return undefined;

  const refresh = async (): Promise<void> => {
    setIsPulled(true);
    if (!query.isUninitialized) await query.refetch();
    setIsPulled(false);
  };
  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={refresh}
      colors={[colors.green]}
      tintColor={colors.green}
    />
  );
}
