import { SECOND } from '@halbeej/core/values/time';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonList } from '@/components/ui/Skeleton';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { usePolling } from '@/hooks/usePolling';
import { useDashboardQuery } from '@/store/endpoints/dashboard';
import { AttentionList } from './AttentionList';
import { CourierCash } from './CourierCash';
import { FirstSteps } from './FirstSteps';
import { LatestOrders } from './LatestOrders';
import { SalesChart } from './SalesChart';
import { SalesTiles } from './SalesTiles';

export function DashboardScreen(): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const query = useFreshOnFocus(useDashboardQuery(undefined, usePolling(30 * SECOND)));
  return (
    <Screen
      wide
      title={t('dashboard.title')}
      query={query}
      actions={
        <IconButton
          icon="storefront-outline"
          label={t('staff.backToShop')}
          onPress={() => router.dismissTo('/')}
        />
      }
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <SkeletonList rows={1} columns={3} height={72} />
            <Skeleton height={220} />
            <Skeleton height={360} />
          </>
        }
      >
        {({ days, months, stepsDone, attention, cash, latestOrders }) => (
          <>
            <FirstSteps stepsDone={stepsDone} months={months} />
            <SalesTiles days={days} months={months} />
            <TwoColumns
              first={
                <>
                  <AttentionList counts={attention} />
                  <CourierCash couriers={cash} onChanged={query.refetch} />
                </>
              }
              second={
                <>
                  <SalesChart days={days} months={months} />
                  <LatestOrders orders={latestOrders} />
                </>
              }
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
