import type { ReactNode } from 'react';
import { SignedInOnly } from '@/components/auth/SignedInOnly';
import { TicketsScreen } from '@/components/tickets/TicketsScreen';
import { useLocale } from '@/hooks/useLocale';

export default function TicketsRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <SignedInOnly
      title={t('account.rows.tickets.title')}
      icon="chatbubbles-outline"
      hint={t('tickets.signInHint')}
    >
      <TicketsScreen />
    </SignedInOnly>
  );
}
