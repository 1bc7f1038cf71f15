import type { ReactNode } from 'react';
import { CartButton } from '@/components/catalogue/CartButton';
import { NoProducts } from '@/components/catalogue/NoProducts';
import { ProductGrid } from '@/components/catalogue/ProductGrid';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useDealsInfiniteQuery } from '@/store/endpoints/offers';
import { Countdown } from './Countdown';
import { useUnexpired } from './useUnexpired';

export function DealsScreen(): ReactNode {
  const { t } = useLocale();
  const query = useDealsInfiniteQuery({ query: {} });
  const deals = useUnexpired(query, (product) => product.dealEndsAt);
  const endsAt = deals.currentData?.pages[0]?.items[0]?.dealEndsAt;
  return (
    <Screen body="fixed" title={t('offers.deals')} actions={<CartButton />} query={query}>
      <ProductGrid
        query={deals}
        header={
          endsAt && (
            <Row spread wrap>
              <Text color="muted">{t('offers.untilMidnight')}</Text>
              <Countdown endsAt={endsAt} />
            </Row>
          )
        }
        empty={
          <NoProducts icon="time-outline" title={t('offers.noDeals')} hint={t('offers.noneHint')} />
        }
      />
    </Screen>
  );
}
