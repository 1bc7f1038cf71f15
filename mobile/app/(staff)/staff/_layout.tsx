import type { ReactNode } from 'react';
import { RoleStack } from '@/components/navigation/RoleStack';

export default function StaffLayout(): ReactNode {
  return <RoleStack roles={['staff']} />;
}
