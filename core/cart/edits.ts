import type { ProductCard } from '../catalogue/card';
import { type CartProduct, MAX_QTY, type PricedCart } from './api';
import { priceCart, type WantedLine } from './pricing';

/** A line's new quantity; 0 removes it. Applying an edit twice is the same as applying it once. */
export interface CartEdit {
  product: CartProduct;
  qty: number;
}

/** A card as the cart holds it until the server answers, which also says if the coupon fits. */
export function toCartProduct(card: ProductCard): CartProduct {
  const { id, name, packSize, image, mrpPaise, pricePaise, salePricePaise, stock } = card;
  return {
    productId: id,
    name,
    packSize,
    image,
    mrpPaise,
    pricePaise,
    offerPricePaise: salePricePaise,
    offerEndsAt: card.offerEndsAt,
    couponPct: 0,
    stock,
    onSale: !card.callToOrder,
  };
}

export function mostOf({ stock }: { stock: number }): number {
  return Math.min(stock, MAX_QTY);
}

export function qtyIn(cart: PricedCart | undefined, productId: string): number {
  return cart?.items.find((line) => line.productId === productId)?.qty ?? 0;
}

/** A cart's lines after the edits. Lines keep their places, and sold-out ones stay until removed. */
export function applyEdits(cart: PricedCart, edits: CartEdit[]): WantedLine[] {
  const lines: WantedLine[] = [
    ...cart.items.map((line) => ({ ...line, requestedQty: line.qty })),
    ...cart.adjustments.filter((line) => line.qty === 0),
  ];
  const byProduct = new Map(lines.map((line) => [line.productId, line]));
  for (const { product, qty } of edits) {
    const known = byProduct.get(product.productId);
    const isBuyable = known?.onSale && known.stock > 0;
    byProduct.set(product.productId, { ...(isBuyable ? known : product), requestedQty: qty });
  }
  return [...byProduct.values()].filter((line) => line.requestedQty > 0);
}

/** A saved cart can outlive its offers. */
export function withoutEndedOffers(
  cart: PricedCart,
  hasEnded: (end: string | null) => boolean,
): PricedCart {
  if (!cart.items.some((line) => hasEnded(line.offerEndsAt))) return cart;
  const lines = applyEdits(cart, []).map((line) =>
    hasEnded(line.offerEndsAt) ? { ...line, offerPricePaise: line.pricePaise } : line,
  );
  return priceCart(lines, cart.coupon);
}
