import type { TicketStatus } from '@halbeej/core/tickets/api';
import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

const statusTones: Record<TicketStatus, Tone> = {
  open: 'amber',
  acknowledged: 'blue',
  closed: 'green',
};

export function TicketPill({ status }: { status: TicketStatus }): ReactNode {
  const { t } = useLocale();
  return <Pill tone={statusTones[status]} label={t(`tickets.status.${status}`)} />;
}
