import { type CartLine, MAX_QTY } from '@halbeej/core/cart/api';
import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import { formatRupees } from '@halbeej/core/values/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, scale, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useAppDispatch } from '@/hooks/useStore';
import { setQuantity } from '@/store/cart/changes';
import { CartStepper } from './CartStepper';

export function CartLineCard({ line }: { line: CartLine }): ReactNode {
  const { t, local, language } = useLocale();
  const dispatch = useAppDispatch();
  const { productId, qty, stock, packSize, salePricePaise, mrpPaise } = line;
  const name = local(line.name);
  const facts = [
    packSizeIn(packSize, language),
    qty > 1 && t('cart.each', { price: formatRupees(salePricePaise) }),
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={name}
        onPress={() => router.push(`/product/${productId}`)}
        style={styles.link}
      >
        <Picture path={line.image} style={[styles.picture, qty === 0 && styles.faded]} />
      </Touchable>
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {qty > 0 && (
          <Row wrap style={styles.prices}>
            <Text variant="price">{formatRupees(salePricePaise * qty)}</Text>
            {salePricePaise < mrpPaise && (
              <Text variant="caption" color="muted">
                {t('cart.mrp')}{' '}
                <Text variant="caption" color="muted" style={styles.struck}>
                  {formatRupees(mrpPaise * qty)}
                </Text>
              </Text>
            )}
          </Row>
        )}
        <Row spread gap="xs" style={styles.controls}>
          {qty > 0 ? (
            <CartStepper product={line} qty={qty} min={1} />
          ) : (
            <Pill tone="red" label={t(line.onSale ? 'cart.soldOut' : 'cart.withdrawn')} />
          )}
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('cart.removeNamed', { name })}
            onPress={() => dispatch(setQuantity(line, 0))}
          />
        </Row>
        {qty > 0 && qty === stock && qty < MAX_QTY && (
          <Text variant="tag" color="orange">
            {t('cart.onlyLeft', { qty })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md, paddingBottom: space.sm },
  // On a narrow phone the picture gives way, so that the stepper and the bin fit side by side.
  link: { width: scale(104), flexShrink: 1 },
  picture: { aspectRatio: 1, borderRadius: radius.control },
  faded: { opacity: 0.4 },
  words: { flex: 1, minWidth: 180 },
  prices: { rowGap: 0 },
  struck: { textDecorationLine: 'line-through' },
  controls: { marginTop: 'auto', marginRight: -space.sm },
});
