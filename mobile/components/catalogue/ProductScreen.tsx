import type { Product } from '@halbeej/core/catalogue/api';
import type { ProductCard } from '@halbeej/core/catalogue/card';
import { categoryLabels } from '@halbeej/core/catalogue/categories';
import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery } from '@/components/ui/Gallery';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { layout, space } from '@/constants/theme';
import { useCurrentPrices } from '@/hooks/useCurrentPrices';
import { useLocale } from '@/hooks/useLocale';
import { useAppSelector } from '@/hooks/useStore';
import { useProductQuery } from '@/store/endpoints/catalogue';
import { asProblem } from '@/store/problem';
import type { Query } from '@/store/query';
import { BuyBar } from './BuyBar';
import { CartButton } from './CartButton';
import { NoProducts } from './NoProducts';
import { selectKnownCard } from './openedCard';
import { PackChoices } from './PackChoices';
import { ProductDetails } from './ProductDetails';
import { ProductSummary } from './ProductSummary';

export function ProductScreen({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const query = useProductQuery({ params: { id } }, { refetchOnMountOrArgChange: true });
  const card = useAppSelector((state) => query.currentData ?? selectKnownCard(state, id));
  const isWithdrawn = asProblem(query.error).code === 'not_found';

  if (!card || isWithdrawn) {
    return (
      <Screen title={t('catalogue.product')} actions={<CartButton />} query={query}>
        {isWithdrawn ? (
          <NoProducts title={t('catalogue.withdrawn')} hint={t('catalogue.withdrawnHint')} />
        ) : (
          <QueryState query={query} skeleton={<SkeletonList rows={3} height={200} />}>
            {() => null}
          </QueryState>
        )}
      </Screen>
    );
  }
  // While another pack loads, `data` is still the last one, whose family is the same.
  const family = query.data ? [query.data, ...query.data.otherPacks] : [];
  return (
    <ProductPage saved={card} others={family.filter((pack) => pack.id !== id)} query={query} />
  );
}

interface PageProps {
  saved: ProductCard;
  others: ProductCard[];
  query: Query<Product>;
}

function ProductPage({ saved, others, query }: PageProps): ReactNode {
  const { local } = useLocale();
  // What the card already knows is painted first.
  const isDrawn = useDeferredValue(true, false);
  const atCurrentPrice = useCurrentPrices([saved, ...others]);
  const card = atCurrentPrice(saved);
  const packs = [card, ...others.map(atCurrentPrice)];
  const pictures = query.currentData?.images ?? (card.image ? [card.image] : []);

  return (
    <Screen
      body="flush"
      title={local(categoryLabels[card.category])}
      actions={<CartButton />}
      query={{ ...query, currentData: saved }}
      footer={<BuyBar key={card.id} product={card} />}
    >
      <Gallery key={card.id} square paths={pictures} label={local(card.name)} />
      <View style={styles.sections}>
        <ProductSummary product={card} />
        {others.length > 0 && <PackChoices packs={packs} chosenId={card.id} />}
        {isDrawn && <ProductDetails card={card} packs={packs} query={query} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { padding: layout.gutter, gap: space.xl } });
