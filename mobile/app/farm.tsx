import type { ReactNode } from 'react';
import { FarmScreen } from '@/components/account/FarmScreen';
import { SignedInOnly } from '@/components/auth/SignedInOnly';
import { useLocale } from '@/hooks/useLocale';

export default function FarmRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <SignedInOnly
      title={t('account.rows.farm.title')}
      icon="leaf-outline"
      hint={t('account.farm.why')}
    >
      <FarmScreen />
    </SignedInOnly>
  );
}
