import { type RechargeView, rechargeViews, type StaffRecharge } from '@halbeej/core/uic/api';
import { maskedUic } from '@halbeej/core/uic/masked';
import { stageOf } from '@halbeej/core/uic/status';
import { formatRupees } from '@halbeej/core/values/money';
import { type ReactNode, useState } from 'react';
import { ContactRow } from '@/components/contacts/ContactRow';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StaffCard } from '@/components/ui/StaffCard';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/useAttempt';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { usePolling } from '@/hooks/usePolling';
import { useRetryRechargeMutation, useStaffRechargesInfiniteQuery } from '@/store/endpoints/uic';
import { RechargePill } from './RechargeStage';

export function StaffRechargesScreen(): ReactNode {
  const { t } = useLocale();
  const [show, setShow] = useState<RechargeView>('waiting');
  const query = useFreshOnFocus(useStaffRechargesInfiniteQuery({ query: { show } }, usePolling()));
  const header = (
    <>
      <ChipRow>
        {rechargeViews.map((view) => (
          <Chip
            key={view}
            label={t(`uic.staff.views.${view}`)}
            selected={view === show}
            onPress={() => setShow(view)}
          />
        ))}
      </ChipRow>
      {show === 'waiting' && <Text color="muted">{t('uic.staff.hint')}</Text>}
    </>
  );

  return (
    <Screen wide body="fixed" title={t('staff.pages.recharges')}>
      <PagedList
        query={query}
        header={header}
        skeletonHeight={200}
        renderItem={(recharge) => <StaffRechargeCard recharge={recharge} />}
        empty={<EmptyState icon="card-outline" title={t(`uic.staff.empty.${show}`)} />}
      />
    </Screen>
  );
}

function StaffRechargeCard({ recharge }: { recharge: StaffRecharge }): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const { id, last4, buyer, refund } = recharge;
  return (
    <StaffCard
      title={formatRupees(recharge.amountPaise)}
      tag={<RechargePill recharge={recharge} />}
      rows={[
        { label: t('uic.staff.card'), value: last4 && maskedUic(last4) },
        { label: t('uic.staff.started'), value: dates.dateTime(recharge.createdAt) },
        { label: t('uic.staff.reference'), value: recharge.paidAt && id },
        {
          label: t('uic.staff.refund'),
          value: refund && t(`payments.refund.status.${refund.status}`),
        },
      ]}
    >
      {buyer && <ContactRow contact={buyer} />}
      {stageOf(recharge) === 'crediting' && <RetryButton key={id} id={id} />}
    </StaffCard>
  );
}

function RetryButton({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const attempt = useAttempt();
  const [retry, { isLoading }] = useRetryRechargeMutation();
  const say = (after: StaffRecharge): string =>
    t(after.status === 'pending' ? 'uic.staff.noAnswer' : `uic.stage.${stageOf(after)}`);
  return (
    <Button
      compact
      needsNetwork
      label={t('uic.staff.retry')}
      loading={isLoading}
      onPress={() => attempt(retry({ params: { id } }).unwrap(), say)}
    />
  );
}
