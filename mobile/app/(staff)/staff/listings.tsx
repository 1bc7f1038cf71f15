import type { ReactNode } from 'react';
import { StaffListingsScreen } from '@/components/rentalDesk/StaffListingsScreen';

export default function StaffListingsRoute(): ReactNode {
  return <StaffListingsScreen />;
}
