import type { ReactNode } from 'react';
import { useCall } from '@/components/contacts/useCall';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { useLocale } from '@/hooks/useLocale';
import { useShop } from '@/hooks/useShop';

/** Given a product's name, it is drawn small, for that product's card. */
export function CallToOrder({ name }: { name?: string }): ReactNode {
  const { t } = useLocale();
  const toast = useToast();
  const call = useCall();
  const phone = useShop()?.supportPhone;
  const label = t('catalogue.callToOrder');
  const dial = (): void => (phone ? call(phone) : toast(t('catalogue.noNumber')));

  if (!name) return <Button icon="call" label={label} onPress={dial} />;
  return (
    <Button
      compact
      variant="secondary"
      label={label}
      aria-label={`${label}: ${name}`}
      onPress={dial}
    />
  );
}
