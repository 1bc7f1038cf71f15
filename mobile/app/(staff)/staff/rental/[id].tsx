import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StaffRentalScreen } from '@/components/rentalDesk/StaffRentalScreen';

export default function StaffRentalRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StaffRentalScreen id={id} />;
}
