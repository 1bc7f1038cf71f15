import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/hooks/useLocale';

export function VerifiedPill({ verified }: { verified: boolean }): ReactNode {
  const { t } = useLocale();
  return verified ? (
    <Pill tone="green" icon="shield-checkmark" label={t('rentals.verified')} />
  ) : (
    <Pill tone="amber" label={t('rentals.unverified')} />
  );
}
