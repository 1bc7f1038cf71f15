import type { Address } from '@halbeej/core/addresses/api';
import type { PricedCart } from '@halbeej/core/cart/api';
import { onlineMethods } from '@halbeej/core/orders/paymentMethods';
import { useCanPayOnline } from '@/components/payments/useOnlinePayment';
import { useDeliveryEstimate } from '@/hooks/useDeliveryEstimate';
import { useAppSelector } from '@/hooks/useStore';
import { type PaymentChoice, selectCheckout } from '@/store/checkout';
import { useAddressesQuery } from '@/store/endpoints/addresses';
import type { OrderRequest } from './usePlaceOrder';

export interface OrderChoices {
  address: Address | undefined;
  /** There is no address yet, or the shop does not deliver to this one. */
  needsAddress: boolean;
  offered: PaymentChoice[];
  choice: PaymentChoice | undefined;
  /** Undefined until there is something that could be ordered. */
  request: OrderRequest | undefined;
}

/** What the buyer chose, or else their default address and the first way to pay that is open. */
export function useOrderChoices(cart: PricedCart | undefined): OrderChoices {
  const chosen = useAppSelector(selectCheckout);
  const addresses = useAddressesQuery().data?.items;
  const address = addresses?.find(({ id }) => id === chosen.addressId) ?? addresses?.[0];
  const isUnserved = useDeliveryEstimate(address?.pin)?.etaDate === null;

  const offered: PaymentChoice[] = useCanPayOnline() ? ['cod', ...onlineMethods] : ['cod'];
  const open = offered.filter((method) => method !== 'cod' || cart?.cashAllowed);
  const choice = open.find((method) => method === chosen.choice) ?? open[0];

  const request =
    cart?.items.length && address && choice && !isUnserved
      ? { addressId: address.id, choice, expectedTotalPaise: cart.totalPaise }
      : undefined;
  const needsAddress = addresses?.length === 0 || isUnserved;
  return { address, needsAddress, offered, choice, request };
}
