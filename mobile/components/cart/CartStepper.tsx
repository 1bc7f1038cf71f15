import type { CartProduct } from '@halbeej/core/cart/api';
import { mostOf } from '@halbeej/core/cart/edits';
import type { ReactNode } from 'react';
import { Stepper } from '@/components/ui/Stepper';
import { useLocale } from '@/hooks/useLocale';
import { useAppDispatch } from '@/hooks/useStore';
import { setQuantity } from '@/store/cart/changes';

interface Props {
  product: CartProduct;
  qty: number;
  min: number;
}

export function CartStepper({ product, qty, min }: Props): ReactNode {
  const { local } = useLocale();
  const dispatch = useAppDispatch();
  return (
    <Stepper
      label={local(product.name)}
      value={qty}
      min={min}
      max={mostOf(product)}
      onChange={(next) => dispatch(setQuantity(product, next))}
    />
  );
}
