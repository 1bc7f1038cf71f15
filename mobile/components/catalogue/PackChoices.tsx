import type { ProductCard } from '@halbeej/core/catalogue/card';
import { packSizeIn, parsePackSize } from '@halbeej/core/catalogue/packSize';
import { formatRupees } from '@halbeej/core/values/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useAppDispatch } from '@/hooks/useStore';
import { cardOpened } from './openedCard';
import { useUnitPrice } from './useUnitPrice';

function smallestFirst(a: ProductCard, b: ProductCard): number {
  const amountIn = (pack: ProductCard): number => parsePackSize(pack.packSize)?.amount ?? 0;
  return amountIn(a) - amountIn(b) || a.pricePaise - b.pricePaise || (a.id < b.id ? -1 : 1);
}

export function PackChoices({
  packs,
  chosenId,
}: {
  packs: ProductCard[];
  chosenId: string;
}): ReactNode {
  const { t } = useLocale();
  const title = t('catalogue.packSize');
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.packs}>
        {[...packs].sort(smallestFirst).map((pack) => (
          <PackChip key={pack.id} pack={pack} isChosen={pack.id === chosenId} />
        ))}
      </View>
    </Section>
  );
}

function PackChip({ pack, isChosen }: { pack: ProductCard; isChosen: boolean }): ReactNode {
  const { t, local, language } = useLocale();
  const dispatch = useAppDispatch();
  const unitPrice = useUnitPrice(pack);

  const choose = (): void => {
    dispatch(cardOpened(pack));
    router.setParams({ id: pack.id });
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={choose}
      style={[styles.pack, isChosen && styles.chosen]}
    >
      <Row spread gap="xs">
        <Text variant="strong" color={isChosen ? 'green' : 'text'} style={styles.size}>
          {packSizeIn(pack.packSize, language) || local(pack.name)}
        </Text>
        {isChosen && <Icon name="checkmark" size={16} color="green" />}
      </Row>
      <Text>{formatRupees(pack.salePricePaise)}</Text>
      {unitPrice && (
        <Text variant="caption" color="muted">
          {unitPrice}
        </Text>
      )}
      {pack.stock === 0 && !pack.callToOrder && (
        <Text variant="tag" color="red">
          {t('cart.soldOut')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  packs: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pack: {
    minWidth: '31%',
    maxWidth: '100%',
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.disabled,
    borderRadius: radius.chip,
    backgroundColor: colors.inset,
  },
  chosen: { borderColor: colors.green, backgroundColor: colors.greenTint },
  size: { flexShrink: 1 },
});
