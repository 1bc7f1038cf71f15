import type { ReactNode } from 'react';
import { RentScreen } from '@/components/rentals/RentScreen';

export default function RentRoute(): ReactNode {
  return <RentScreen />;
}
