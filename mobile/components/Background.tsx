import type { ReactNode } from 'react';
import { useAskForName } from '@/components/auth/useAskForName';
import { useCartUpkeep } from '@/components/cart/useCartUpkeep';
import { useLostOrderWatch } from '@/components/checkout/useLostOrderWatch';
import { useWorkFirst } from '@/components/navigation/useWorkFirst';
import { usePush } from '@/components/notifications/usePush';
import { useOpenPaymentWatch } from '@/components/payments/useOrderPayment';
import { useAccountSync } from '@/hooks/useAccountSync';
import { useReadAhead } from '@/hooks/useReadAhead';
// Clears saved invoices at sign-out, even if no screen that saves one was opened.
import '@/store/endpoints/files';

/** What runs for as long as the app is open, whichever screen shows. */
export function Background(): ReactNode {
  useAccountSync();
  useAskForName();
  useCartUpkeep();
  useLostOrderWatch();
  useOpenPaymentWatch();
  usePush();
  useWorkFirst();
  useReadAhead();
  return null;
}
