import { fulfilmentSteps, isOpen, type OrderStatus } from './status';

/** The steps that an order has yet to take if all goes well. */
export function stepsAhead(status: OrderStatus): readonly OrderStatus[] {
  if (status === 'pending_payment') return fulfilmentSteps;
  return isOpen(status) ? fulfilmentSteps.slice(fulfilmentSteps.indexOf(status) + 1) : [];
}
