import type { Dashboard } from '@halbeej/core/dashboard/api';
import { formatRupees, groupDigits } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useShortRupees } from './useShortRupees';

const WIDEST_EXACT_PAISE = 9_999_900;

export function SalesTiles({ days, months }: Pick<Dashboard, 'days' | 'months'>): ReactNode {
  const { t } = useLocale();
  const shortRupees = useShortRupees();
  const rupees = (paise = 0): string =>
    paise > WIDEST_EXACT_PAISE ? shortRupees(paise) : formatRupees(Math.round(paise / 100) * 100);
  const today = days.at(-1);
  const tiles = [
    [t('dashboard.ordersToday'), groupDigits(today?.orders ?? 0)],
    [t('dashboard.salesToday'), rupees(today?.salesPaise)],
    [t('dashboard.salesThisMonth'), rupees(months.at(-1)?.salesPaise)],
  ];
  return (
    <View style={styles.tiles}>
      {tiles.map(([label, figure]) => (
        <Card key={label} variant="cream" style={styles.tile}>
          <View accessible role="group" aria-label={`${label}: ${figure}`}>
            <Text variant="tag" color="brown" align="center">
              {label}
            </Text>
            <Text variant="title" align="center">
              {figure}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: { flex: 1, paddingHorizontal: space.xs },
});
