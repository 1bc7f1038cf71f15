import type { Order } from '@halbeej/core/orders/api';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { colors, radius, scale, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

/** Heads a new order: it went through, and this is where the money stands. */
export function Thanks({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.thanks}>
      <IconDisc icon="checkmark" size={scale(56)} ink="white" fill="green" />
      <Text role="heading" variant="title" color="deepGreen" align="center" style={styles.title}>
        {t('orders.placed')}
      </Text>
      <Text align="center">
        {t(`orders.placedHint.${order.paymentMethod}`, { amount: formatRupees(order.totalPaise) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  thanks: {
    alignItems: 'center',
    padding: space.xl,
    borderRadius: radius.banner,
    backgroundColor: colors.greenTint,
  },
  title: { marginTop: space.sm },
});
