import type { ReactNode } from 'react';
import { SuppliersScreen } from '@/components/rentalDesk/SuppliersScreen';

export default function SuppliersRoute(): ReactNode {
  return <SuppliersScreen />;
}
