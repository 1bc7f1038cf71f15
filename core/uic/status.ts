export const rechargeStatuses = ['pending', 'success', 'failed'] as const;
type RechargeStatus = (typeof rechargeStatuses)[number];

/** A status, told apart by whether the buyer's money had arrived. */
export type RechargeStage = 'paying' | 'crediting' | 'credited' | 'not_paid' | 'refused';

const moves: Record<RechargeStage, RechargeStage[]> = {
  paying: ['crediting', 'not_paid'],
  crediting: ['credited', 'refused'],
  credited: [],
  not_paid: [],
  refused: [],
};

export function canReach(from: RechargeStage, to: RechargeStage): boolean {
  return moves[from].includes(to);
}

export function stageOf(recharge: {
  status: RechargeStatus;
  paidAt: Date | string | null;
}): RechargeStage {
  switch (recharge.status) {
    case 'pending':
      return recharge.paidAt ? 'crediting' : 'paying';
    case 'success':
      return 'credited';
    case 'failed':
      return recharge.paidAt ? 'refused' : 'not_paid';
  }
}
