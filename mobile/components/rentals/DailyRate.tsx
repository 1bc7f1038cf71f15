import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';

export function DailyRate({ paise, large }: { paise: number; large?: boolean }): ReactNode {
  const { t } = useLocale();
  return (
    <Text variant={large ? 'amount' : 'price'}>
      {formatRupees(paise)}
      <Text color="muted">{t('rentals.perDay')}</Text>
    </Text>
  );
}
