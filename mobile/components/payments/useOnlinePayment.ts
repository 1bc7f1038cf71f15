import type { OnlineMethod } from '@halbeej/core/orders/paymentMethods';
import type { PaymentStatus } from '@halbeej/core/payments/api';
import { SECOND } from '@halbeej/core/values/time';
import { skipToken } from '@reduxjs/toolkit/query';
import { useServices } from '@/hooks/useServices';
import { useShop } from '@/hooks/useShop';
import type { PaymentOutcome } from '@/services';
import {
  usePaymentSheetMutation,
  usePaymentVerdictQuery,
  useReportPaymentMutation,
} from '@/store/endpoints/payments';

export interface PaymentResult {
  /** The server's verdict. It is `pending` too when the server could not be asked. */
  status: PaymentStatus;
  /** How the sheet closed, which matters only to the wording. */
  outcome?: PaymentOutcome;
}

/** Online payment needs a provider on the server and a gateway in the app. */
export function useCanPayOnline(): boolean {
  const shop = useShop();
  const { payments } = useServices();
  return Boolean(payments && shop?.features.onlinePayment);
}

/** Opens the sheet for an order or a recharge, then has the server ask the provider. Never throws. */
export function usePay(): (id: string, method: OnlineMethod) => Promise<PaymentResult> {
  const { payments } = useServices();
  const [loadSheet] = usePaymentSheetMutation();
  const [report] = useReportPaymentMutation();

  return async (id, method) => {
    const gateway = payments?.((forId) => loadSheet({ params: { id: forId } }).unwrap());
    const outcome = (await gateway?.pay(id, method).catch(() => undefined)) ?? 'failed';
    const { data } = await report({ params: { id }, body: { outcome } });
    return { status: data?.status ?? 'pending', outcome };
  };
}

/** Keeps asking what became of an open payment, for as long as it is given an id. */
export function usePaymentVerdict(id: string | undefined): PaymentStatus {
  // A report of success is only a question: it never closes a payment that is still unpaid.
  const { currentData } = usePaymentVerdictQuery(
    id ? { params: { id }, body: { outcome: 'success' } } : skipToken,
    { pollingInterval: 5 * SECOND, skipPollingIfUnfocused: true },
  );
  return currentData?.status ?? 'pending';
}
