import { FREE_DELIVERY_FROM_PAISE } from '@halbeej/core/cart/pricing';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconLine } from '@/components/ui/IconLine';
import { colors, radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

/** It keeps its height when it fills, so that the steppers below stay under the thumb. */
export function FreeDeliveryMeter({ missingPaise }: { missingPaise: number }): ReactNode {
  const { t } = useLocale();
  const reachedPct = 100 - (missingPaise * 100) / FREE_DELIVERY_FROM_PAISE;
  return (
    <View style={styles.meter}>
      {missingPaise > 0 ? (
        <IconLine
          icon="cube-outline"
          color="text"
          text={t('cart.toFreeDelivery', { amount: formatRupees(missingPaise) })}
        />
      ) : (
        <IconLine icon="checkmark-circle" color="green" text={t('cart.freeDelivery')} />
      )}
      <View style={styles.track}>
        <View style={[styles.reached, { width: `${reachedPct}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.sm },
  track: { borderRadius: radius.round, backgroundColor: colors.outline },
  reached: { height: 6, borderRadius: radius.round, backgroundColor: colors.green },
});
