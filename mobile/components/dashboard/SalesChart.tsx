import type { Dashboard } from '@halbeej/core/dashboard/api';
import { formatRupees } from '@halbeej/core/values/money';
import { sum } from '@halbeej/core/values/sum';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { SalesBars } from './SalesBars';

const periods = ['week', 'month', 'year'] as const;

export function SalesChart({ days, months }: Pick<Dashboard, 'days' | 'months'>): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const [{ period, index }, choose] = useState<{
    period: (typeof periods)[number];
    index?: number;
  }>({ period: 'week' });
  const sales = { week: days.slice(-7), month: days, year: months }[period];
  const chosen = index ?? sales.length - 1;
  const chooseBar = (next: number): void => choose({ period, index: next });

  const monthNames = t('common.time.months', { returnObjects: true });
  const bars = sales.map(({ from, orders, salesPaise: paise }) => {
    const date = parseISO(from);
    const month = monthNames[date.getMonth()] ?? '';
    const figures = `${formatRupees(paise)} · ${t('dashboard.orders', { count: orders })}`;
    return period === 'year'
      ? { paise, figures, label: month, title: `${month} ${date.getFullYear()}` }
      : { paise, figures, label: String(date.getDate()), title: dates.weekday(from) };
  });

  return (
    <Card>
      <SectionHeader title={t('dashboard.sales')}>
        <Text color="muted">
          {t('dashboard.orders', { count: sum(sales.map(({ orders }) => orders)) })}
        </Text>
        <Text variant="title">{formatRupees(sum(bars.map(({ paise }) => paise)))}</Text>
      </SectionHeader>
      <ChipRow>
        {periods.map((option) => (
          <Chip
            key={option}
            label={t(`dashboard.periods.${option}`)}
            selected={option === period}
            onPress={() => choose({ period: option })}
          />
        ))}
      </ChipRow>
      <SalesBars bars={bars} chosen={chosen} onChoose={chooseBar} />
      <Row spread style={styles.readout}>
        <IconButton
          icon="chevron-back"
          label={t('dashboard.earlier')}
          disabled={chosen === 0}
          onPress={() => chooseBar(chosen - 1)}
        />
        <View accessible aria-live="polite" style={styles.figures}>
          <Text variant="caption" color="muted" align="center">
            {bars[chosen]?.title}
          </Text>
          <Text variant="label" align="center">
            {bars[chosen]?.figures}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('dashboard.later')}
          disabled={chosen === bars.length - 1}
          onPress={() => chooseBar(chosen + 1)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  readout: { backgroundColor: colors.inset, borderRadius: radius.control },
  figures: { flex: 1 },
});
