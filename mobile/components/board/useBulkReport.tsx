import type { BulkResults, StaffOrder } from '@halbeej/core/orders/board';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import { useLocale } from '@/hooks/useLocale';
import { useProblemText } from '@/hooks/useProblemText';

type Outcome = BulkResults['results'][number] & { number?: string };

export type BulkReport = (orders: StaffOrder[], reply: BulkResults) => void;

/** Says how a change to several orders went: a toast if all went through, or else a sheet to render. */
export function useBulkReport(): [report: BulkReport, sheet: ReactNode] {
  const { t } = useLocale();
  const toast = useToast();
  const [outcomes, setOutcomes] = useState<Outcome[]>();

  const report: BulkReport = (orders, { results }) => {
    if (results.every(({ refusal }) => !refusal))
      return toast(t('board.bulkDone', { count: results.length }));
    const numbers = new Map(orders.map(({ id, number }) => [id, number]));
    setOutcomes(results.map((result) => ({ ...result, number: numbers.get(result.id) })));
  };
  return [
    report,
    outcomes && <OutcomesSheet outcomes={outcomes} onClose={() => setOutcomes(undefined)} />,
  ];
}

function OutcomesSheet({
  outcomes,
  onClose,
}: {
  outcomes: Outcome[];
  onClose: () => void;
}): ReactNode {
  const { t } = useLocale();
  const problemText = useProblemText();
  const done = outcomes.filter(({ refusal }) => !refusal).map(({ number }) => number);
  return (
    <Sheet
      title={t('board.bulkPartly', { done: done.length, all: outcomes.length })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {outcomes.map(({ id, number, refusal }) =>
        refusal ? (
          <Notice key={id} tone="red" text={`${number}: ${problemText({ code: refusal })}`} />
        ) : null,
      )}
      {done.length > 0 && (
        <Notice tone="green" text={`${t('board.bulkUpdated')}: ${done.join(', ')}`} />
      )}
    </Sheet>
  );
}
