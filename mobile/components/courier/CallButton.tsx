import { formatPhone } from '@halbeej/core/values/digits';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { call } from '@/device/call';
import { useLocale } from '@/hooks/useLocale';

export function CallButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const { t } = useLocale();
  return (
    <Button
      compact
      variant="secondary"
      icon="call-outline"
      label={t('orders.call')}
      aria-label={t('orders.callNamed', { name: name || formatPhone(phone) })}
      onPress={() => call(phone)}
    />
  );
}
