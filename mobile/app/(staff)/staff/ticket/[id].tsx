import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StaffTicketScreen } from '@/components/ticketDesk/StaffTicketScreen';

export default function StaffTicketRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StaffTicketScreen id={id} />;
}
