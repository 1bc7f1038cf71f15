import { formatRupees } from '@halbeej/core/values/money';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { nameOf } from '@/components/contacts/nameOf';
import { RentalStatusPill } from '@/components/rentals/RentalStatusPill';
import { StaffCard } from '@/components/ui/StaffCard';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { RentalSteps } from './RentalSteps';

export function QueueCard({ rental, onTask }: ComponentProps<typeof RentalSteps>): ReactNode {
  const { t, local } = useLocale();
  const dates = useDates();
  const { buyer, addressSnapshot: address } = rental;
  return (
    <StaffCard
      title={local(rental.title)}
      tag={<RentalStatusPill status={rental.status} />}
      onPress={() => router.push(`/staff/rental/${rental.id}`)}
      rows={[
        { label: t('rentalDesk.number'), value: rental.number },
        { label: t('rentals.dates'), value: dates.range(rental.startDate, rental.endDate) },
        {
          label: t('rentalDesk.farmer'),
          value: buyer ? nameOf(buyer) : t('history.deletedAccount'),
        },
        { label: t('rentalDesk.place'), value: address && `${address.line}, ${address.district}` },
        { label: t('rentals.supplier'), value: rental.supplier.name },
        { label: t('common.total'), value: formatRupees(rental.totalPaise) },
      ]}
    >
      <RentalSteps rental={rental} onTask={onTask} />
    </StaffCard>
  );
}
