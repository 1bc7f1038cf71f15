import type { OnlineMethod } from '@halbeej/core/orders/paymentMethods';
import { formatRupees } from '@halbeej/core/values/money';
import { createRef, type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { PaymentGateway, PaymentOutcome, Services } from '@/services';

const words = {
  title: { en: 'Test payment', hi: 'टेस्ट पेमेंट' },
  hint: { en: 'No real money moves here.', hi: 'यहाँ असली पैसे नहीं कटते।' },
  success: { en: 'Pay', hi: 'पेमेंट करें' },
  failed: { en: 'Make it fail', hi: 'पेमेंट फ़ेल करें' },
  cancelled: { en: 'Cancel payment', hi: 'पेमेंट रद्द करें' },
};

interface Bill {
  amountPaise: number;
  method: OnlineMethod;
}

type Ask = (bill: Bill) => Promise<PaymentOutcome>;

function TestSheet({ ref }: { ref: Ref<Ask> }): ReactNode {
  const { t, local } = useLocale();
  const [open, setOpen] = useState<Bill & { answer(outcome: PaymentOutcome): void }>();
  useImperativeHandle(ref, () => (bill) => new Promise((answer) => setOpen({ ...bill, answer })));
  if (!open) return null;

  const closeAs = (outcome: PaymentOutcome) => (): void => {
    setOpen(undefined);
    open.answer(outcome);
  };
  return (
    <Sheet title={local(words.title)} onClose={closeAs('cancelled')}>
      <Text variant="title" align="center">
        {`${formatRupees(open.amountPaise)} · ${t(`payments.methods.${open.method}`)}`}
      </Text>
      <Notice tone="blue" text={local(words.hint)} />
      <Button label={local(words.success)} onPress={closeAs('success')} />
      <Button variant="danger" label={local(words.failed)} onPress={closeAs('failed')} />
      <Button variant="secondary" label={local(words.cancelled)} onPress={closeAs('cancelled')} />
    </Sheet>
  );
}

/** A provider's sheet that moves no money: it tells the server's stand-in what the bank did. */
export function createPaymentsStandIn(apiUrl: string): {
  gateway: Services['payments'];
  sheet: ReactNode;
} {
  const ask = createRef<Ask>();
  return {
    sheet: <TestSheet ref={ask} />,
    gateway: (loadSheet): PaymentGateway => ({
      async pay(orderId, method) {
        const { amountPaise, sheet } = await loadSheet(orderId);
        const outcome = (await ask.current?.({ amountPaise, method })) ?? 'success';
        if (outcome === 'cancelled') return outcome;

        const action = outcome === 'success' ? 'capture' : 'fail';
        const { ok } = await fetch(`${apiUrl}/dev/payments`, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify({ reference: sheet.reference, action }),
        });
        return ok ? outcome : 'failed';
      },
    }),
  };
}
