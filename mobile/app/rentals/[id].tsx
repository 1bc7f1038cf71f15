import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignedInOnly } from '@/components/auth/SignedInOnly';
import { RentalScreen } from '@/components/rentals/RentalScreen';
import { useLocale } from '@/hooks/useLocale';

export default function RentalRoute(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly title={t('rentals.detailTitle')} icon="tractor" hint={t('rentals.mine.hint')}>
      <RentalScreen id={id} />
    </SignedInOnly>
  );
}
