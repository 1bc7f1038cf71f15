import type { Contact } from '@halbeej/core/orders/api';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/hooks/useLocale';
import { nameOf } from './nameOf';
import { useCall } from './useCall';

export function CallButton(contact: Contact): ReactNode {
  const { t } = useLocale();
  const call = useCall();
  return (
    <Button
      compact
      variant="secondary"
      icon="call-outline"
      label={t('common.call.button')}
      aria-label={t('common.call.named', { name: nameOf(contact) })}
      onPress={() => call(contact.phone)}
    />
  );
}
