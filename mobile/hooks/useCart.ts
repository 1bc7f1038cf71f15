import type { PricedCart } from '@halbeej/core/cart/api';
import { qtyIn, withoutEndedOffers } from '@halbeej/core/cart/edits';
import { selectCart, selectUnsaved } from '@/store/cart/draft';
import { useCartQuery } from '@/store/endpoints/cart';
import type { Query } from '@/store/query';
import { useFreshOnFocus } from './useFreshOnFocus';
import { useHasEnded } from './useHasEnded';
import { useIsOnline } from './useIsOnline';
import { useAppSelector } from './useStore';

interface CartQuery extends Query<PricedCart> {
  /** Some of what shows has not reached the server yet. */
  isSaving: boolean;
}

/** The cart for a signed-in screen. Prices and stock are read afresh each time it is opened. */
export function useCart(): CartQuery {
  const query = useFreshOnFocus(useCartQuery());
  const cart = useAppSelector(selectCart);
  const hasEnded = useHasEnded(cart?.items.map((line) => line.offerEndsAt) ?? []);
  const currentData = useIsOnline() ? cart : cart && withoutEndedOffers(cart, hasEnded);
  const isSaving = useAppSelector((state) => selectUnsaved(state).length > 0);
  return { ...query, currentData, isSaving };
}

/** How many different products the cart holds. */
export function useCartCount(): number {
  return useAppSelector((state) => selectCart(state)?.items.length ?? 0);
}

export function useCartQty(productId: string): number {
  return useAppSelector((state) => qtyIn(selectCart(state), productId));
}
