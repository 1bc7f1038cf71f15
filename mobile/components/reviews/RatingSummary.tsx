import type { Product } from '@halbeej/core/catalogue/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { Stars } from './Stars';

export function RatingSummary({ product }: { product: Product }): ReactNode {
  const { t } = useLocale();
  const { ratingAvg, ratingCount, starCounts } = product;
  if (ratingAvg === null) return null;
  return (
    <Row gap="xl">
      <View style={styles.average}>
        <Text variant="amount">{ratingAvg.toFixed(1)}</Text>
        <Stars rating={ratingAvg} />
        <Text color="muted">{t('reviews.count', { count: ratingCount })}</Text>
      </View>
      <View style={styles.bars}>
        {starCounts.map((count, index) => (
          <Row
            key={index}
            accessible
            role="img"
            aria-label={`${t('reviews.stars', { count: index + 1 })}: ${t('reviews.count', { count })}`}
            gap="xs"
          >
            <Text variant="caption" align="right" style={styles.stars}>
              {index + 1}
            </Text>
            <Icon name="star" size={10} color="muted" />
            <View style={styles.track}>
              <View style={[styles.share, { width: `${(100 * count) / ratingCount}%` }]} />
            </View>
            <Text variant="caption" color="muted" align="right" style={styles.count}>
              {count}
            </Text>
          </Row>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  average: { alignItems: 'center', gap: space.xs },
  bars: { flex: 1, flexDirection: 'column-reverse' },
  track: { flex: 1, borderRadius: radius.round, backgroundColor: colors.divider },
  share: { height: 6, borderRadius: radius.round, backgroundColor: colors.green },
  stars: { minWidth: space.sm },
  count: { minWidth: space.xl },
});
