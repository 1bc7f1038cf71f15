import type { ProductCard as Card } from '@halbeej/core/catalogue/card';
import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import { percentOffMrp } from '@halbeej/core/catalogue/price';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddToCart } from '@/components/cart/AddToCart';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, scale, space } from '@/constants/theme';
import { useCurrentPrices } from '@/hooks/useCurrentPrices';
import { useLocale } from '@/hooks/useLocale';
import { useAppDispatch } from '@/hooks/useStore';
import { CallToOrder } from './CallToOrder';
import { cardOpened } from './openedCard';
import { Price } from './Price';

/** About how tall a card is, for the skeletons that hold its place. */
export const CARD_HEIGHT = scale(280);

interface Props {
  product: Card;
  /** Why the product is shown, such as "For your wheat". */
  note?: string;
}

export function ProductCard({ product: saved, note }: Props): ReactNode {
  const { t, local, language } = useLocale();
  const dispatch = useAppDispatch();
  const product = useCurrentPrices([saved])(saved);
  const { id, ratingAvg, salePricePaise, mrpPaise } = product;
  const name = local(product.name);
  const pack = [packSizeIn(product.packSize, language), product.brand].filter(Boolean).join(' · ');
  const percent = percentOffMrp(salePricePaise, mrpPaise);
  const discount = percent > 0 && t('catalogue.percentOff', { percent });
  const rating = ratingAvg?.toFixed(1);

  const open = (): void => {
    dispatch(cardOpened(saved));
    router.push({ pathname: '/product/[id]', params: { id } });
  };

  return (
    <View style={styles.card}>
      <Touchable role="link" onPress={open} style={styles.link}>
        <View style={styles.words}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.pack}>
            {pack}
          </Text>
          <Price product={product} />
        </View>
        {note && (
          <Text variant="tag" color="green" style={styles.note}>
            {note}
          </Text>
        )}
        <View>
          <Picture path={product.image} style={styles.picture} />
          {discount && (
            <Text
              variant="tag"
              color="white"
              style={[styles.tag, product.dealEndsAt !== null && styles.deal]}
            >
              {discount}
            </Text>
          )}
          {rating && (
            <Row
              role="img"
              aria-label={t('reviews.outOfFive', { rating })}
              gap="xs"
              style={styles.rating}
            >
              <Icon name="star" size={12} color="gold" />
              <Text variant="tag" color="white">
                {rating}
              </Text>
            </Row>
          )}
        </View>
      </Touchable>
      <View style={styles.action}>
        {product.callToOrder ? <CallToOrder name={name} /> : <AddToCart product={product} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  // Reversed, so that a screen reader starts with the name and the eye with the picture.
  link: { flexGrow: 1, flexDirection: 'column-reverse' },
  picture: { aspectRatio: 1.1 },
  tag: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderBottomLeftRadius: radius.control,
    backgroundColor: colors.green,
  },
  deal: { backgroundColor: colors.orange },
  rating: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    paddingHorizontal: 6,
    borderRadius: radius.round,
    backgroundColor: colors.capsule,
  },
  note: { paddingHorizontal: space.sm, paddingVertical: 2, backgroundColor: colors.greenTint },
  words: { flexGrow: 1, paddingHorizontal: space.sm, paddingTop: space.sm },
  pack: { marginBottom: 'auto' },
  action: { paddingHorizontal: space.sm, paddingBottom: 2 },
});
