import type { ProductCard } from '@halbeej/core/catalogue/card';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

interface Props {
  product: Pick<ProductCard, 'salePricePaise' | 'mrpPaise'>;
  large?: boolean;
}

/** The price to pay, and the MRP struck through when it is higher. */
export function Price({ product: { salePricePaise, mrpPaise }, large }: Props): ReactNode {
  const { t } = useLocale();
  const small = { variant: large ? 'body' : 'caption', color: 'muted' } as const;
  return (
    <View style={styles.prices}>
      <Text variant={large ? 'amount' : 'price'}>{formatRupees(salePricePaise)}</Text>
      {mrpPaise > salePricePaise && (
        <Text {...small}>
          {t('catalogue.mrp')}{' '}
          <Text {...small} style={styles.struck}>
            {formatRupees(mrpPaise)}
          </Text>
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  struck: { textDecorationLine: 'line-through' },
});
