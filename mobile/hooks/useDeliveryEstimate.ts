import type { DeliveryEstimate } from '@halbeej/core/places/api';
import { useDeliveryEstimateQuery } from '@/store/endpoints/places';

/** When an order to this PIN would arrive. Undefined until the server has answered for this PIN. */
export function useDeliveryEstimate(pin: string | undefined): DeliveryEstimate | undefined {
  return useDeliveryEstimateQuery({ query: { pin } }).currentData;
}
