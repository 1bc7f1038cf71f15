import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useCall } from './useCall';

interface Props {
  label: string;
  phone: string;
  variant?: 'primary' | 'secondary';
}

export function HelplineButton({ phone, ...button }: Props): ReactNode {
  const call = useCall();
  return <Button {...button} icon="call" onPress={() => call(phone)} />;
}
