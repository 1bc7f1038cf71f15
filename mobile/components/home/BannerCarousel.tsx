import type { Offer } from '@halbeej/core/offers/api';
import { SECOND } from '@halbeej/core/values/time';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { OfferLink, useBannerHeight } from '@/components/offers/OfferBanner';
import { PageDots } from '@/components/ui/PageDots';
import { Pager } from '@/components/ui/Pager';
import { layout, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

const TURN_AFTER = 3 * SECOND;

/** It turns by itself until it is touched, unless the phone is set to reduce motion. */
export function BannerCarousel({ offers }: { offers: Offer[] }): ReactNode {
  const { t } = useLocale();
  const height = useBannerHeight();
  const isFocused = useIsFocused();
  const [isStill, setIsStill] = useState(false);
  const [{ chosen, furthest }, setPlace] = useState({ chosen: 0, furthest: 0 });
  const count = offers.length;
  const page = Math.min(chosen, count - 1);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(
      (isReduced) => isReduced && setIsStill(true),
    );
  }, []);

  useEffect(() => {
    if (isStill || !isFocused || count < 2) return;
    const timer = setTimeout(() => setPlace(turnedTo((page + 1) % count)), TURN_AFTER);
    return () => clearTimeout(timer);
  }, [isStill, isFocused, page, count]);

  if (count === 0) return null;
  return (
    <View
      role="region"
      aria-label={t('offers.title')}
      onTouchStart={() => setIsStill(true)}
      onFocus={() => setIsStill(true)}
      style={styles.carousel}
    >
      <Pager page={page} onPageChange={(next) => setPlace(turnedTo(next))} height={height}>
        {offers.map((offer, index) => (
          <View key={offer.id} style={styles.page}>
            <OfferLink offer={offer} withoutPicture={index > furthest + 1} />
          </View>
        ))}
      </Pager>
      <PageDots page={page} count={count} />
    </View>
  );
}

interface Place {
  chosen: number;
  furthest: number;
}

function turnedTo(chosen: number): (place: Place) => Place {
  return ({ furthest }) => ({ chosen, furthest: Math.max(furthest, chosen) });
}

const styles = StyleSheet.create({
  carousel: { paddingTop: space.xs },
  page: { paddingHorizontal: layout.gutter },
});
