import type { ProductCard } from '@halbeej/core/catalogue/card';
import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import { percentOffMrp } from '@halbeej/core/catalogue/price';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Countdown } from '@/components/offers/Countdown';
import { Stars } from '@/components/reviews/Stars';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { Price } from './Price';
import { StockPill } from './StockPill';
import { useUnitPrice } from './useUnitPrice';

export function ProductSummary({ product }: { product: ProductCard }): ReactNode {
  const { t, local, language } = useLocale();
  const unitPrice = useUnitPrice(product);
  const { ratingAvg, ratingCount, salePricePaise, mrpPaise, dealEndsAt } = product;
  const percent = percentOffMrp(salePricePaise, mrpPaise);
  const taxNote = t(salePricePaise < mrpPaise ? 'catalogue.withTaxes' : 'catalogue.mrpWithTaxes');

  return (
    <View>
      <Text role="heading" variant="title">
        {local(product.name)}
      </Text>
      <Text color="muted">
        {[product.brand, packSizeIn(product.packSize, language)].filter(Boolean).join(' · ')}
      </Text>
      {ratingAvg !== null && (
        <Row wrap style={styles.rating}>
          <Stars rating={ratingAvg} />
          <Text color="muted">
            {ratingAvg.toFixed(1)} · {t('reviews.count', { count: ratingCount })}
          </Text>
        </Row>
      )}
      <Row wrap style={styles.price}>
        <Price large product={product} />
        {percent > 0 && (
          <Text variant="strong" color="green">
            {t('catalogue.percentOff', { percent })}
          </Text>
        )}
      </Row>
      <Text variant="caption" color="muted">
        {unitPrice ? `${unitPrice} · ${taxNote}` : taxNote}
      </Text>
      <Row wrap style={styles.pills}>
        {product.callToOrder ? (
          <Pill tone="blue" icon="call-outline" label={t('catalogue.byPhone')} />
        ) : (
          <StockPill units={product.stock} />
        )}
        {dealEndsAt && <Countdown named endsAt={dealEndsAt} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { marginTop: space.xs },
  price: { marginTop: space.sm, alignItems: 'baseline', rowGap: 0 },
  pills: { marginTop: space.sm },
});
