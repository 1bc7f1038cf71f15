import type { Offer } from '@halbeej/core/offers/api';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, layout, radius, scale, space } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useLocale } from '@/hooks/useLocale';

const WIDTH_TO_HEIGHT = 2.1;
const WORDS_HEIGHT = scale(150);

export function useBannerHeight(): number {
  const width = useContentWidth() - 2 * layout.gutter;
  return Math.round(
    Math.max(width / WIDTH_TO_HEIGHT, WORDS_HEIGHT * useWindowDimensions().fontScale),
  );
}

interface Props {
  offer: Offer;
  /** Saves data on a banner that is not near the screen yet. */
  withoutPicture?: boolean;
}

export function OfferBanner({ offer, withoutPicture }: Props): ReactNode {
  const { t, local } = useLocale();
  const height = useBannerHeight();
  const scope = offer.shopWide ? t('offers.onEverything') : t('offers.onSelected');
  const terms = offer.isDealOfDay ? t('offers.untilMidnight') : scope;

  return (
    <View style={[styles.banner, { height }]}>
      {!withoutPicture && <Backdrop offer={offer} />}
      <View style={styles.words}>
        <Text variant="strong" color="white" numberOfLines={2}>
          {local(offer.title)}
        </Text>
        <Text variant="amount" color="gold">
          {t('catalogue.percentOff', { percent: offer.discountPct })}
        </Text>
        <Text variant="tag" color="deepGreen" numberOfLines={1} style={styles.terms}>
          {offer.couponCode ? t('offers.withCode', { code: offer.couponCode }) : terms}
        </Text>
      </View>
    </View>
  );
}

export function OfferLink(props: Props): ReactNode {
  const { id } = props.offer;
  return (
    <Touchable role="link" onPress={() => router.push({ pathname: '/offer/[id]', params: { id } })}>
      <OfferBanner {...props} />
    </Touchable>
  );
}

function Backdrop({ offer }: Props): ReactNode {
  if (!offer.bannerImage) return <Picture path={offer.productImage} style={styles.product} />;
  return (
    <>
      <Picture path={offer.bannerImage} size="detail" style={styles.picture} />
      {/* Keeps the words readable on any picture that staff choose. */}
      <LinearGradient
        colors={[colors.deepGreen, `${colors.deepGreen}CC`, `${colors.deepGreen}00`]}
        locations={[0, 0.5, 0.64]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.banner,
    backgroundColor: colors.deepGreen,
  },
  picture: { position: 'absolute', inset: 0, backgroundColor: colors.deepGreen },
  product: {
    position: 'absolute',
    right: space.lg,
    width: '36%',
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.gold,
    borderRadius: radius.round,
  },
  words: { width: '55%', alignItems: 'flex-start', paddingLeft: space.lg },
  terms: {
    maxWidth: '100%',
    marginTop: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.white,
  },
});
