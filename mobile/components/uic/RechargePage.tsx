import type { OnlineMethod } from '@halbeej/core/orders/paymentMethods';
import { NewRecharge } from '@halbeej/core/uic/api';
import { formatRupees } from '@halbeej/core/values/money';
import { type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useCanPayOnline } from '@/components/payments/useOnlinePayment';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { useSubmit } from '@/components/ui/form/useSubmit';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { IconLine } from '@/components/ui/IconLine';
import { Notice, ProblemNotice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLocale } from '@/hooks/useLocale';
import { useShop } from '@/hooks/useShop';
import { BalanceCard, type SavedUic } from './BalanceCard';
import { ChangeCardSheet } from './CardForms';
import { RechargeFields } from './RechargeFields';
import { RechargeRow } from './RechargeRow';
import { RechargeNews } from './RechargeStage';
import { UnpaidRecharge } from './UnpaidRecharge';
import { useRecharging } from './useRecharging';

interface Props {
  card: SavedUic;
  refetchCard: () => unknown;
}

export function RechargePage({ card, refetchCard }: Props): ReactNode {
  const { t } = useLocale();
  const shop = useShop();
  const canPay = useCanPayOnline();
  const { history, made, unpaid, uncredited, buy } = useRecharging();
  const [method, setMethod] = useState<OnlineMethod>('upi');
  const [isChanging, setIsChanging] = useState(false);
  const form = useZodForm(NewRecharge, {});
  const { control, reset } = form;
  const { submit, isSubmitting, error } = useSubmit(form, ({ amountPaise }) =>
    buy({ amountPaise, uicId: card.id }, method),
  );
  const due = NewRecharge.safeParse(useWatch({ control })).data?.amountPaise;

  // A failed payment keeps the amount for another try. A paid one must not invite a second tap.
  const paidId = made?.paidAt && made.id;
  useEffect(() => {
    if (paidId) reset();
  }, [paidId, reset]);

  const inDoubt = isSubmitting ? undefined : unpaid;
  const canRecharge = canPay && !inDoubt && card.operator !== 'refused';
  const refetch = (): unknown => Promise.all([refetchCard(), history.refetch()]);

  const header = (
    <>
      <BalanceCard card={card} onChange={() => setIsChanging(true)} />
      {inDoubt && <UnpaidRecharge recharge={inDoubt} />}
      {shop && !canPay && <Notice tone="grey" text={t('errors.recharge_unpayable')} />}
      {canRecharge && <RechargeFields form={form} method={method} onMethodChange={setMethod} />}
      <SectionHeader title={t('uic.history')} />
    </>
  );
  const followed = made ?? uncredited;
  const news = followed && !isSubmitting && <RechargeNews recharge={followed} />;
  const footer = canRecharge && (
    <ActionBar above={error ? <ProblemNotice error={error} /> : news}>
      <Button
        needsNetwork
        label={due ? t('uic.pay', { amount: formatRupees(due) }) : t('uic.recharge')}
        loading={isSubmitting}
        onPress={submit}
      />
    </ActionBar>
  );

  return (
    <Screen body="fixed" title={t('uic.title')} query={history} footer={footer}>
      <PagedList
        query={{ ...history, refetch }}
        header={header}
        skeletonHeight={72}
        renderItem={(recharge) => <RechargeRow recharge={recharge} />}
        empty={<IconLine icon="time-outline" text={t('uic.noHistory')} />}
      />
      {isChanging && <ChangeCardSheet onClose={() => setIsChanging(false)} />}
    </Screen>
  );
}
