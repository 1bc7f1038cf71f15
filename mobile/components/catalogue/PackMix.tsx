import { MAX_QTY } from '@halbeej/core/cart/api';
import { mostOf, qtyIn } from '@halbeej/core/cart/edits';
import type { ProductCard } from '@halbeej/core/catalogue/card';
import { cheapestMix } from '@halbeej/core/catalogue/packMix';
import { formatQuantity, packSizeIn, parsePackSize } from '@halbeej/core/catalogue/packSize';
import type { Quantity } from '@halbeej/core/catalogue/productInput';
import { sum } from '@halbeej/core/values/sum';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PriceSummary } from '@/components/ui/PriceSummary';
import { Text } from '@/components/ui/Text';
import { useAddToCart } from '@/hooks/useAddToCart';
import { useLocale } from '@/hooks/useLocale';
import { useAppSelector } from '@/hooks/useStore';
import { selectCart } from '@/store/cart/draft';

interface Props {
  needed: Quantity;
  packs: ProductCard[];
}

/** The cheapest packs that hold an amount. Packs in another unit, or of unclear size, are left out. */
export function PackMix({ needed, packs }: Props): ReactNode {
  const { t, language } = useLocale();
  const add = useAddToCart();
  const cart = useAppSelector(selectCart);
  const inWords = (amount: number): string => formatQuantity({ ...needed, amount }, language);

  const choices = packs.flatMap((product) => {
    const size = parsePackSize(product.packSize);
    if (size?.unit !== needed.unit || product.callToOrder) return [];
    return {
      product,
      amount: size.amount,
      pricePaise: product.salePricePaise,
      maxQty: mostOf(product),
    };
  });
  const most = sum(choices.map(({ amount, maxQty }) => amount * maxQty));
  const mix = cheapestMix(choices, needed.amount);

  if (choices.length === 0) return null;
  if (most === 0) return <Notice tone="amber" text={t('catalogue.land.soldOut')} />;
  if (!mix) {
    return (
      <Notice
        tone="amber"
        text={t('catalogue.land.tooMuch', { most: inWords(most), limit: MAX_QTY })}
      />
    );
  }

  const held = sum(mix.map(({ pack, qty }) => pack.amount * qty));
  // Packs that are in the cart already count, so a second tap cannot buy for the land twice.
  const missing = mix
    .map(({ pack: { product }, qty }) => ({ product, qty: qty - qtyIn(cart, product.id) }))
    .filter(({ qty }) => qty > 0);

  return (
    <>
      <Text variant="label">{t('catalogue.land.cheapest', { amount: inWords(held) })}</Text>
      <PriceSummary
        lines={[...mix]
          .sort((a, b) => b.pack.amount - a.pack.amount)
          .map(({ pack, qty }) => ({
            label: `${qty} × ${packSizeIn(pack.product.packSize, language)}`,
            amount: qty * pack.pricePaise,
          }))}
        totalPaise={sum(mix.map(({ pack, qty }) => pack.pricePaise * qty))}
      />
      {missing.length > 0 ? (
        <Button
          variant="secondary"
          label={t('catalogue.land.add')}
          needsNetwork
          onPress={() => add(missing)}
        />
      ) : (
        <Button
          icon="checkmark"
          label={t('catalogue.land.added')}
          onPress={() => router.dismissTo('/cart')}
        />
      )}
    </>
  );
}
