import { formatHelpline } from '@halbeej/core/shop/helpline';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { call } from '@/device/call';
import { useLocale } from '@/hooks/useLocale';

interface Props {
  label: string;
  phone: string;
  variant?: 'primary' | 'secondary';
}

export function HelplineButton({ phone, ...button }: Props): ReactNode {
  const { t } = useLocale();
  const toast = useToast();
  const dial = async (): Promise<void> => {
    if (!(await call(phone))) toast(t('help.noDialler', { phone: formatHelpline(phone) }));
  };
  return <Button {...button} icon="call" onPress={dial} />;
}
