import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { SignedInOnly } from '@/components/auth/SignedInOnly';
import { UicScreen } from '@/components/uic/UicScreen';
import { useLocale } from '@/hooks/useLocale';
import { useShop } from '@/hooks/useShop';

export default function UicRoute(): ReactNode {
  const { t } = useLocale();
  if (useShop()?.features.uic === false) return <Redirect href="/" />;
  return (
    <SignedInOnly title={t('uic.title')} icon="card-outline" hint={t('uic.why')}>
      <UicScreen />
    </SignedInOnly>
  );
}
