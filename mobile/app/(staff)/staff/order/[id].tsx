import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StaffOrderScreen } from '@/components/board/StaffOrderScreen';

export default function StaffOrderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StaffOrderScreen id={id} />;
}
