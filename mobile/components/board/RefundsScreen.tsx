import { type OwedRefund, PaidByHand } from '@halbeej/core/payments/api';
import { formatRupees } from '@halbeej/core/values/money';
import { type ReactNode, useState } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { EditorSheet } from '@/components/ui/form/EditorSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { usePolling } from '@/hooks/usePolling';
import { useOwedRefundsInfiniteQuery, useRefundByHandMutation } from '@/store/endpoints/board';
import { OwedRefundCard } from './OwedRefundCard';

const views = ['stuck', 'under_way'] as const;

export function RefundsScreen(): ReactNode {
  const { t } = useLocale();
  const [show, setShow] = useState<(typeof views)[number]>('stuck');
  const [paidByHand, setPaidByHand] = useState<OwedRefund>();
  const query = useFreshOnFocus(useOwedRefundsInfiniteQuery({ query: { show } }, usePolling()));

  return (
    <Screen wide body="fixed" title={t('board.refunds.title')}>
      <PagedList
        query={query}
        skeletonHeight={200}
        header={
          <ChipRow>
            {views.map((view) => (
              <Chip
                key={view}
                label={t(`board.refunds.${view}`)}
                selected={view === show}
                onPress={() => setShow(view)}
              />
            ))}
          </ChipRow>
        }
        renderItem={(refund) => (
          <OwedRefundCard refund={refund} onPaidByHand={() => setPaidByHand(refund)} />
        )}
        empty={
          <EmptyState
            icon="cash-outline"
            title={t(`board.refunds.empty.${show}`)}
            hint={t('board.refunds.emptyHint')}
          />
        }
      />
      {paidByHand && (
        <PaidByHandSheet refund={paidByHand} onClose={() => setPaidByHand(undefined)} />
      )}
    </Screen>
  );
}

function PaidByHandSheet({
  refund: { id, amountPaise },
  onClose,
}: {
  refund: OwedRefund;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocale();
  const [record] = useRefundByHandMutation();
  const form = useZodForm(PaidByHand, { reference: '' });
  return (
    <EditorSheet
      title={t('board.refunds.byHand')}
      form={form}
      onSave={(body) => record({ params: { id }, body }).unwrap()}
      onClose={onClose}
    >
      <Notice
        tone="amber"
        text={t('board.refunds.byHandHint', { amount: formatRupees(amountPaise) })}
      />
      <TextField
        control={form.control}
        name="reference"
        label={t('board.refunds.byHandField')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </EditorSheet>
  );
}
