import type { ReactNode } from 'react';
import { SignedInOnly } from '@/components/auth/SignedInOnly';
import { InboxScreen } from '@/components/notifications/InboxScreen';
import { useLocale } from '@/hooks/useLocale';

export default function InboxRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <SignedInOnly
      title={t('account.rows.inbox.title')}
      icon="mail-outline"
      hint={t('notifications.why')}
    >
      <InboxScreen />
    </SignedInOnly>
  );
}
