import type { ReactNode } from 'react';
import { SignedInOnly } from '@/components/auth/SignedInOnly';
import { UicScreen } from '@/components/uic/UicScreen';
import { useLocale } from '@/hooks/useLocale';

export default function UicRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <SignedInOnly title={t('uic.title')} icon="card-outline" hint={t('uic.why')}>
      <UicScreen />
    </SignedInOnly>
  );
}
