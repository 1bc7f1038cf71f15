import { toCartProduct } from '@halbeej/core/cart/edits';
import type { ProductCard } from '@halbeej/core/catalogue/card';
import { router } from 'expo-router';
import { addToCart } from '@/store/cart/changes';
import { useAppStore } from './useStore';

/** Adds to what the cart holds. A guest is sent to sign in, and the products follow them. */
export function useAddToCart(): (additions: { product: ProductCard; qty: number }[]) => void {
  const store = useAppStore();

  return (additions) => {
    const isTaken = store.dispatch(
      addToCart(additions.map(({ product, qty }) => ({ product: toCartProduct(product), qty }))),
    );
    if (isTaken && !store.getState().session.user) router.navigate('/sign-in');
  };
}
