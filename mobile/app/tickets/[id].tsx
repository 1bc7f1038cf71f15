import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignedInOnly } from '@/components/auth/SignedInOnly';
import { TicketScreen } from '@/components/tickets/TicketScreen';
import { useLocale } from '@/hooks/useLocale';

export default function TicketRoute(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly
      title={t('tickets.detailTitle')}
      icon="chatbubbles-outline"
      hint={t('tickets.signInHint')}
    >
      <TicketScreen id={id} />
    </SignedInOnly>
  );
}
