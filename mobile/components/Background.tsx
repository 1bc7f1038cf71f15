import type { ReactNode } from 'react';
import { useAskForName } from '@/components/auth/useAskForName';
import { useAccountSync } from '@/hooks/useAccountSync';

/** What runs for as long as the app is open, whichever screen shows. */
export function Background(): ReactNode {
  useAccountSync();
  useAskForName();
  return null;
}
