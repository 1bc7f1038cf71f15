import type { Recharge } from '@halbeej/core/uic/api';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { NotPaidButton } from '@/components/payments/NotPaidButton';
import { usePaymentVerdict } from '@/components/payments/useOnlinePayment';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';

/** Stands in place of the form while a payment is in doubt, so that nobody pays twice. */
export function UnpaidRecharge({ recharge }: { recharge: Recharge }): ReactNode {
  const { t } = useLocale();
  usePaymentVerdict(recharge.id);
  return (
    <Card variant="gold">
      <SectionHeader title={t('payments.checking')}>
        <Spinner />
      </SectionHeader>
      <Text color="muted">
        {t('uic.checkingHint', { amount: formatRupees(recharge.amountPaise) })}
      </Text>
      <NotPaidButton id={recharge.id} />
    </Card>
  );
}
