import { toCartProduct } from '@halbeej/core/cart/edits';
import type { ProductCard } from '@halbeej/core/catalogue/card';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useAddToCart } from '@/hooks/useAddToCart';
import { useCartQty } from '@/hooks/useCart';
import { useLocale } from '@/hooks/useLocale';
import { CartStepper } from './CartStepper';

/** The button that turns into a stepper once the product is in the cart. */
export function AddToCart({ product }: { product: ProductCard }): ReactNode {
  const { t, local } = useLocale();
  const qty = useCartQty(product.id);
  const add = useAddToCart();

  if (product.callToOrder) return null;
  if (qty > 0) return <CartStepper product={toCartProduct(product)} qty={qty} min={0} />;

  const isSoldOut = product.stock === 0;
  const label = t(isSoldOut ? 'cart.soldOut' : 'cart.add');
  return (
    <Button
      compact
      label={label}
      aria-label={`${label}: ${local(product.name)}`}
      disabled={isSoldOut}
      onPress={() => add([{ product, qty: 1 }])}
    />
  );
}
