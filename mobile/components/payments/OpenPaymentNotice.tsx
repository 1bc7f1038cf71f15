import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkText } from '@/components/ui/LinkText';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useOrderBeingPaid } from './useOrderPayment';

/** Warns a buyer who is about to order again that their last payment may yet go through. */
export function OpenPaymentNotice(): ReactNode {
  const { t } = useLocale();
  const orderId = useOrderBeingPaid();
  if (!orderId) return null;
  return (
    <Notice tone="amber" icon="time-outline" text={t('payments.stillChecking')}>
      <LinkText
        chevron
        label={t('payments.see')}
        onPress={() => router.push(`/payment/${orderId}`)}
      />
    </Notice>
  );
}
