import type { OnlineMethod } from '@halbeej/core/orders/paymentMethods';
import type { PaymentStatus } from '@halbeej/core/payments/api';
import type { NewRecharge, Recharge } from '@halbeej/core/uic/api';
import { stageOf } from '@halbeej/core/uic/status';
import { SECOND } from '@halbeej/core/values/time';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { usePay } from '@/components/payments/useOnlinePayment';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  myRecharges,
  selectIsRechargeOpen,
  useRechargesInfiniteQuery,
  useStartRechargeMutation,
} from '@/store/endpoints/uic';
import { asProblem } from '@/store/problem';
import { newsAwaited } from '@/store/push';
import type { PagedQuery } from '@/store/query';

interface Recharging {
  history: PagedQuery<Recharge>;
  /** The recharge made on this visit, as it now stands. */
  made: Recharge | undefined;
  /** One whose payment has no verdict yet. The server lists it, so it shows after a restart too. */
  unpaid: Recharge | undefined;
  /** One that is paid for and not yet on the card, which an unchanged balance would belie. */
  uncredited: Recharge | undefined;
  buy(body: NewRecharge, method: OnlineMethod): Promise<void>;
}

function unlessKeyIsSpent(error: unknown): undefined {
  if (asProblem(error).code !== 'idempotency_key_reused') throw error;
}

/** Stands in for the recharge until the history has been read again. */
function afterVerdict(recharge: Recharge, verdict: PaymentStatus): Recharge {
  if (verdict === 'paid') return { ...recharge, paidAt: recharge.createdAt };
  return verdict === 'pending' ? recharge : { ...recharge, status: 'failed' };
}

function isPaying(recharge: Recharge | undefined): boolean {
  return recharge !== undefined && stageOf(recharge) === 'paying';
}

export function useRecharging(): Recharging {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const pollingInterval = useAppSelector(selectIsRechargeOpen) && isFocused ? 5 * SECOND : 0;
  const history = useFreshOnFocus(
    useRechargesInfiniteQuery(myRecharges, { pollingInterval, skipPollingIfUnfocused: true }),
  );
  const withKey = useIdempotencyKey('recharge');
  const [start] = useStartRechargeMutation();
  const pay = usePay();
  const [started, setStarted] = useState<Recharge>();

  async function buy(body: NewRecharge, method: OnlineMethod): Promise<void> {
    const send = (): Promise<Recharge> => withKey((headers) => start({ headers, body }).unwrap());
    // The saved key may be of a try whose reply was lost, for another amount or since expired. No
    // sheet was opened for that one, so starting afresh cannot charge twice.
    const first = await send().catch(unlessKeyIsSpent);
    const recharge = first && stageOf(first) !== 'not_paid' ? first : await send();
    setStarted(recharge);
    const { status } = await pay(recharge.id, method);
    setStarted(afterVerdict(recharge, status));
    if (status === 'paid') dispatch(newsAwaited());
  }

  const listed = history.currentData?.pages[0]?.items ?? [];
  const made = listed.find((each) => each.id === started?.id && !isPaying(each)) ?? started;
  const unpaid = [made, ...listed.filter(({ id }) => id !== made?.id)].find(isPaying);
  const uncredited = listed.find((each) => stageOf(each) === 'crediting');
  return { history, made, unpaid, uncredited, buy };
}
