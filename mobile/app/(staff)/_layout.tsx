import type { ReactNode } from 'react';
import { RoleStack } from '@/components/navigation/RoleStack';

export default function WorkLayout(): ReactNode {
  return <RoleStack roles={['courier', 'staff']} />;
}
