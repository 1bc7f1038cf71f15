import { Category, categoryLabels } from '@halbeej/core/catalogue/categories';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShopHeader } from '@/components/home/ShopHeader';
import { LinkText } from '@/components/ui/LinkText';
import { ProblemNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { layout, space } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/hooks/useLocale';
import { useProductsInfiniteQuery } from '@/store/endpoints/search';
import { CategoryTile, openCategory } from './CategoryTile';
import { CARD_HEIGHT } from './ProductCard';
import { ProductRow } from './ProductRow';

export function CategoriesScreen(): ReactNode {
  return (
    <Screen body="fixed" header={<ShopHeader />}>
      <FlashList
        data={Category.options}
        keyExtractor={String}
        getItemType={String}
        drawDistance={layout.drawAhead}
        renderItem={({ item }) => <CategoryRow category={item} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.tiles}>
            {Category.options.map((category) => (
              <CategoryTile key={category} category={category} style={styles.tile} />
            ))}
          </View>
        }
      />
    </Screen>
  );
}

/** It reads the first page of the category's own list, which then opens at once, offline too. */
function CategoryRow({ category }: { category: Category }): ReactNode {
  const { t, local } = useLocale();
  const isOnline = useIsOnline();
  const { currentData, error, isFetching, refetch } = useProductsInfiniteQuery({
    query: { category },
  });
  const title = local(categoryLabels[category]);
  const products = currentData?.pages[0]?.items;

  if (products)
    return <ProductRow title={title} products={products} onSeeAll={() => openCategory(category)} />;
  if (!isOnline) return null;
  return (
    <View style={styles.waiting}>
      <SectionHeader title={title} style={styles.heading} />
      {error && !isFetching ? (
        <ProblemNotice error={error}>
          <LinkText label={t('common.retry')} onPress={refetch} />
        </ProblemNotice>
      ) : (
        <SkeletonList rows={1} columns={2} height={CARD_HEIGHT} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xs, paddingBottom: space.xl },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: layout.gutter,
  },
  tile: { flexBasis: '30%' },
  waiting: { paddingTop: space.sm, paddingHorizontal: layout.gutter },
  heading: { minHeight: layout.touch },
});
