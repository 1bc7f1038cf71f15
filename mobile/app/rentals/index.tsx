import type { ReactNode } from 'react';
import { SignedInOnly } from '@/components/auth/SignedInOnly';
import { MyRentalsScreen } from '@/components/rentals/MyRentalsScreen';
import { useLocale } from '@/hooks/useLocale';

export default function MyRentalsRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <SignedInOnly title={t('rentals.mine.title')} icon="tractor" hint={t('rentals.mine.hint')}>
      <MyRentalsScreen />
    </SignedInOnly>
  );
}
