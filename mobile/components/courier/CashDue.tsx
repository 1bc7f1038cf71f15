import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

/** Large enough to read at arm's length in the sun. */
export function CashDue({ paise }: { paise: number }): ReactNode {
  const { t } = useLocale();
  return paise > 0 ? (
    <Row accessible wrap style={[styles.strip, styles.due]}>
      <Icon name="cash-outline" size={24} color="brown" />
      <Text variant="amount" color="brown">
        {t('courier.collect', { amount: formatRupees(paise) })}
      </Text>
    </Row>
  ) : (
    <Row accessible wrap style={[styles.strip, styles.paid]}>
      <Icon name="checkmark-circle-outline" size={24} color="green" />
      <Text variant="amount" color="green">
        {t('courier.paid')}
      </Text>
      <Text color="green">{t('courier.paidHint')}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', padding: space.sm, borderRadius: radius.card },
  due: { backgroundColor: colors.amberTint },
  paid: { backgroundColor: colors.greenTint },
});
