import { mostOf } from '@halbeej/core/cart/edits';
import type { ProductCard } from '@halbeej/core/catalogue/card';
import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import { formatHelpline } from '@halbeej/core/shop/helpline';
import { formatRupees } from '@halbeej/core/values/money';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { LinkText } from '@/components/ui/LinkText';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAddToCart } from '@/hooks/useAddToCart';
import { useCartQty } from '@/hooks/useCart';
import { useLocale } from '@/hooks/useLocale';
import { useShop } from '@/hooks/useShop';
import { CallToOrder } from './CallToOrder';

export function BuyBar({ product }: { product: ProductCard }): ReactNode {
  return product.callToOrder ? <CallBar /> : <CartBar product={product} />;
}

function CallBar(): ReactNode {
  const { t } = useLocale();
  const phone = useShop()?.supportPhone;
  const number = phone ? (
    <Text color="muted" align="center">
      {t('catalogue.callUs', { phone: formatHelpline(phone) })}
    </Text>
  ) : null;
  return (
    <ActionBar above={number}>
      <CallToOrder />
    </ActionBar>
  );
}

function CartBar({ product }: { product: ProductCard }): ReactNode {
  const { t, language } = useLocale();
  const add = useAddToCart();
  const inCart = useCartQty(product.id);
  const [chosen, setChosen] = useState(1);
  const most = mostOf(product);
  const qty = Math.max(Math.min(chosen, most), 1);

  const price = (
    <Row>
      <Text variant="title">{formatRupees(qty * product.salePricePaise)}</Text>
      <Text color="muted" numberOfLines={1} style={styles.packs}>
        {product.packSize && `${qty} × ${packSizeIn(product.packSize, language)}`}
      </Text>
      <View aria-live="polite" style={styles.inCart}>
        {inCart > 0 && (
          <LinkText
            chevron
            label={t('catalogue.inCart', { qty: inCart })}
            onPress={() => router.dismissTo('/cart')}
          />
        )}
      </View>
    </Row>
  );
  return (
    <ActionBar above={most > 0 && price}>
      {most > 0 && (
        <Stepper
          label={t('catalogue.quantity')}
          value={qty}
          min={1}
          max={most}
          onChange={setChosen}
        />
      )}
      <Button
        label={t(most > 0 ? 'cart.add' : 'cart.soldOut')}
        disabled={most === 0}
        needsNetwork={most > 0}
        onPress={() => add([{ product, qty }])}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  packs: { flex: 1 },
  // The link's touch target is taller than the price, and must not push the bar up as it appears.
  inCart: { flexShrink: 1, marginVertical: -space.md },
});
