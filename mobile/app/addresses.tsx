import type { ReactNode } from 'react';
import { AddressesScreen } from '@/components/addresses/AddressesScreen';
import { SignedInOnly } from '@/components/auth/SignedInOnly';
import { useLocale } from '@/hooks/useLocale';

export default function AddressesRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <SignedInOnly title={t('addresses.title')} icon="home-outline" hint={t('addresses.signInHint')}>
      <AddressesScreen />
    </SignedInOnly>
  );
}
