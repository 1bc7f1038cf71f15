import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ProblemNotice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useReportPaymentMutation } from '@/store/endpoints/payments';

/** Closes the open payment of an order or a recharge, unless the provider has the money. */
export function NotPaidButton({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const [report, { isLoading, error }] = useReportPaymentMutation();
  return (
    <>
      <ProblemNotice error={error} />
      <Button
        needsNetwork
        variant="secondary"
        label={t('payments.notPaid')}
        loading={isLoading}
        onPress={() => report({ params: { id }, body: { outcome: 'cancelled' } })}
      />
    </>
  );
}
