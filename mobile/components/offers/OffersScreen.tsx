import type { ReactNode } from 'react';
import { CartButton } from '@/components/catalogue/CartButton';
import { NoProducts } from '@/components/catalogue/NoProducts';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/useLocale';
import { useOffersInfiniteQuery } from '@/store/endpoints/offers';
import { OfferLink, useBannerHeight } from './OfferBanner';
import { useUnexpired } from './useUnexpired';

export function OffersScreen(): ReactNode {
  const { t } = useLocale();
  const query = useOffersInfiniteQuery({ query: {} });
  const offers = useUnexpired(query, (offer) => offer.endsAt);
  const height = useBannerHeight();
  return (
    <Screen body="fixed" title={t('offers.title')} actions={<CartButton />} query={query}>
      <PagedList
        query={offers}
        skeletonHeight={height}
        renderItem={(offer) => <OfferLink offer={offer} />}
        empty={
          <NoProducts
            icon="pricetags-outline"
            title={t('offers.none')}
            hint={t('offers.noneHint')}
          />
        }
      />
    </Screen>
  );
}
