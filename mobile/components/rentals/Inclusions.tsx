import type { Listing } from '@halbeej/core/rentals/listings';
import type { ReactNode } from 'react';
import { IconLine } from '@/components/ui/IconLine';
import { useLocale } from '@/hooks/useLocale';

export function Inclusions({
  terms,
}: {
  terms: Pick<Listing, 'driverIncluded' | 'fuelIncluded'>;
}): ReactNode {
  const { t } = useLocale();
  return (['driverIncluded', 'fuelIncluded'] as const).map((term) =>
    terms[term] ? (
      <IconLine key={term} icon="checkmark-circle" color="green" text={t(`rentals.${term}.yes`)} />
    ) : (
      <IconLine key={term} icon="close-circle-outline" text={t(`rentals.${term}.no`)} />
    ),
  );
}
