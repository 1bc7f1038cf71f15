import type { Recharge } from '@halbeej/core/uic/api';
import { type RechargeStage, stageOf } from '@halbeej/core/uic/status';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

const tones: Record<RechargeStage, Tone> = {
  paying: 'amber',
  crediting: 'blue',
  credited: 'green',
  not_paid: 'red',
  refused: 'red',
};

export function RechargePill({ recharge }: { recharge: Recharge }): ReactNode {
  const { t } = useLocale();
  const stage = stageOf(recharge);
  return <Pill label={t(`uic.stage.${stage}`)} tone={tones[stage]} />;
}

/** Says where the buyer's money is. */
export function RechargeNews({ recharge }: { recharge: Recharge }): ReactNode {
  const { t } = useLocale();
  const stage = stageOf(recharge);
  const amount = formatRupees(recharge.amountPaise);
  return <Notice tone={tones[stage]} text={t(`uic.news.${stage}`, { amount })} />;
}
