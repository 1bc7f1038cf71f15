import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import type { ProductCard } from '@halbeej/core/catalogue/card';
import { formatRupees, groupDigits } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radius, scale } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

interface Props {
  product: ProductCard;
  /** An icon or a button at the end. */
  children: ReactNode;
}

export function ProductLine({ product, children }: Props): ReactNode {
  const { t, local, language } = useLocale();
  const { image, name, brand, packSize, salePricePaise, stock } = product;
  return (
    <Row gap="md">
      <Picture path={image} style={styles.picture} />
      <View style={styles.words}>
        <Text variant="label">{local(name)}</Text>
        <Text color="muted">
          {[brand, packSizeIn(packSize, language)].filter(Boolean).join(' · ')}
        </Text>
        <Row wrap>
          <Text variant="label">{formatRupees(salePricePaise)}</Text>
          <Text color={stock > 0 ? 'green' : 'red'}>
            {t('board.phoneOrder.inStock', { units: groupDigits(stock) })}
          </Text>
        </Row>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { width: scale(65), height: scale(65), borderRadius: radius.control },
  words: { flex: 1 },
});
