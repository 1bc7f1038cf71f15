import { cashToCollect } from '@halbeej/core/delivery/cash';
import type { StaffOrder } from '@halbeej/core/orders/board';
import type { ReactNode } from 'react';
import { CodeSheet } from '@/components/courier/CodeSheet';

interface Props {
  order: StaffOrder;
  onClose: () => void;
}

export function StaffCodeSheet({ order, onClose }: Props): ReactNode {
  return <CodeSheet parcel={{ ...order, collectPaise: cashToCollect(order) }} onClose={onClose} />;
}
