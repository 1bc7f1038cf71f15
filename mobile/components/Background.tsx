import type { ReactNode } from 'react';
import { useAskForName } from '@/components/auth/useAskForName';
import { useCartUpkeep } from '@/components/cart/useCartUpkeep';
import { useLostOrderWatch } from '@/components/checkout/useLostOrderWatch';
import { useRoundFirst } from '@/components/courier/useRoundFirst';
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
  useRoundFirst();
  useReadAhead();
  return null;
}
