import type { Offer } from '@halbeej/core/offers/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CartButton } from '@/components/catalogue/CartButton';
import { NoProducts } from '@/components/catalogue/NoProducts';
import { ProductGrid } from '@/components/catalogue/ProductGrid';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDates } from '@/hooks/useDates';
import { useHasEnded } from '@/hooks/useHasEnded';
import { useLocale } from '@/hooks/useLocale';
import { useOfferProductsInfiniteQuery, useOfferQuery } from '@/store/endpoints/offers';
import { Countdown } from './Countdown';
import { OfferBanner } from './OfferBanner';

export function OfferScreen({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const offer = useOfferQuery({ params: { id } }).currentData;
  const products = useOfferProductsInfiniteQuery({ params: { id }, query: {} });
  const hasEnded = useHasEnded([offer?.endsAt]);

  return (
    <Screen body="fixed" title={t('offers.offer')} actions={<CartButton />} query={products}>
      {hasEnded(offer?.endsAt) ? (
        <EmptyState
          icon="pricetags-outline"
          title={t('offers.ended')}
          action={{ label: t('offers.seeCurrent'), onPress: () => router.dismissTo('/offers') }}
        />
      ) : (
        <ProductGrid
          query={products}
          header={offer && <OfferTerms offer={offer} />}
          empty={<NoProducts />}
        />
      )}
    </Screen>
  );
}

function OfferTerms({ offer }: { offer: Offer }): ReactNode {
  const { t } = useLocale();
  const { dateTime } = useDates();
  // "Until 10 March, 11:59 pm" cannot be misread as "11 March, 12:00 am" can.
  const lastMoment = Date.parse(offer.endsAt) - 1;
  return (
    <>
      <OfferBanner offer={offer} />
      {offer.isDealOfDay ? (
        <Countdown named endsAt={offer.endsAt} />
      ) : (
        <Pill
          tone="amber"
          icon="time-outline"
          label={t('offers.until', { when: dateTime(lastMoment) })}
        />
      )}
      {offer.couponCode && (
        <Notice tone="blue" icon="pricetag-outline" text={t('offers.enterCode')}>
          <Text selectable variant="title" color="blue">
            {offer.couponCode}
          </Text>
          {offer.usesPerBuyer !== null && (
            <Text variant="caption" color="blue">
              {t('offers.uses', { count: offer.usesPerBuyer })}
            </Text>
          )}
        </Notice>
      )}
    </>
  );
}
