import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import { unitDiscount } from '@halbeej/core/catalogue/price';
import type { OfferedProduct } from '@halbeej/core/offers/preview';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';

interface Props {
  product: OfferedProduct;
  discountPct: number;
  onRemove?: () => void;
}

export function FinalPrice({
  product: { name, packSize, pricePaise, rivalPct },
  discountPct,
  onRemove,
}: Props): ReactNode {
  const { t, local, language } = useLocale();
  const salePricePaise = pricePaise - unitDiscount(pricePaise, Math.max(discountPct, rivalPct));
  const title = [local(name), packSizeIn(packSize, language)].filter(Boolean).join(' · ');
  return (
    <Row>
      <View style={styles.words}>
        <Text numberOfLines={2}>{title}</Text>
        <Text color="muted">
          {formatRupees(pricePaise)} →{' '}
          <Text variant="price" color="green">
            {formatRupees(salePricePaise)}
          </Text>
        </Text>
        {rivalPct > discountPct && (
          <Text variant="caption" color="orange">
            {t('offerEditor.rival', { percent: rivalPct })}
          </Text>
        )}
      </View>
      {onRemove && (
        <IconButton
          icon="close"
          color="muted"
          label={`${t('common.remove')}: ${title}`}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
