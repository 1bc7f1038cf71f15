import type { RefusalTable } from '../api/refusalTable';

export const uicRefusals = {
  uic_not_offered: [404, 'This shop does not offer UIC recharge.'],
  uic_refused: [422, 'The operator does not accept this card for this mobile number.'],
  uic_missing: [422, 'Save a UIC before recharging it.'],
  uic_replaced: [409, 'Another card has been saved in place of this one.'],
  recharge_unpayable: [422, 'A recharge needs online payment, which the shop does not take.'],
} as const satisfies RefusalTable;
