import type { ReactNode } from 'react';
import { useUnexpired } from '@/components/offers/useUnexpired';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useLocale } from '@/hooks/useLocale';
import { useOffersInfiniteQuery } from '@/store/endpoints/offers';

const MOST_SHOWN = 3;

interface Props {
  productIds: string[];
  onChoose: (code: string) => void;
}

/** The shop's coupons for these products, so that nobody has to spell a code in Roman letters. */
export function CouponChips({ productIds, onChoose }: Props): ReactNode {
  const { t } = useLocale();
  const offers = useUnexpired(useOffersInfiniteQuery({ query: {} }), ({ endsAt }) => endsAt);
  const coupons = (offers.currentData?.pages.flatMap(({ items }) => items) ?? [])
    .filter((offer) => offer.shopWide || productIds.some((id) => offer.productIds.includes(id)))
    .flatMap(({ couponCode: code, discountPct: percent }) => (code ? { code, percent } : []))
    .sort((a, b) => b.percent - a.percent)
    .slice(0, MOST_SHOWN);

  if (coupons.length === 0) return null;
  return (
    <ChipRow>
      {coupons.map(({ code, percent }) => (
        <Chip
          key={code}
          icon="pricetag-outline"
          label={t('cart.coupon.use', { code, percent })}
          onPress={() => onChoose(code)}
        />
      ))}
    </ChipRow>
  );
}
