import { Category } from '@halbeej/core/catalogue/categories';
import type { Home } from '@halbeej/core/home/api';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryTile } from '@/components/catalogue/CategoryTile';
import { CARD_HEIGHT } from '@/components/catalogue/ProductCard';
import { ProductRow } from '@/components/catalogue/ProductRow';
import { Rail } from '@/components/catalogue/Rail';
import { Countdown } from '@/components/offers/Countdown';
import { useBannerHeight } from '@/components/offers/OfferBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonList } from '@/components/ui/Skeleton';
import { usePullToRefresh } from '@/components/ui/usePullToRefresh';
import { layout, scale, space } from '@/constants/theme';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useHasEnded } from '@/hooks/useHasEnded';
import { useHome } from '@/hooks/useHome';
import { useLocale } from '@/hooks/useLocale';
import type { Query } from '@/store/query';
import { BannerCarousel } from './BannerCarousel';
import { CropRow } from './CropRow';
import { OrderStrip } from './OrderStrip';
import { Recommended } from './Recommended';
import { ServiceTiles } from './ServiceTiles';
import { ShopHeader } from './ShopHeader';

export function HomeScreen(): ReactNode {
  const query = useFreshOnFocus(useHome());
  return (
    <Screen body="fixed" header={<ShopHeader />} query={query}>
      <QueryState query={query} skeleton={<HomeSkeleton />}>
        {(home) => <Sections home={home} query={query} />}
      </QueryState>
    </Screen>
  );
}

const nameOf = ([name]: [string, ReactNode]): string => name;

/** A list of sections, so that those far down the page fetch no pictures until they are near. */
function Sections({ home, query }: { home: Home; query: Query }): ReactNode {
  const { t } = useLocale();
  const refreshControl = usePullToRefresh(query);
  const dealsEndAt = home.deals[0]?.dealEndsAt;
  const hasEnded = useHasEnded([dealsEndAt, ...home.banners.map(({ endsAt }) => endsAt)]);
  const isNewDay = hasEnded(dealsEndAt);
  const { refetch } = query;

  useEffect(() => {
    if (isNewDay) refetch();
  }, [isNewDay, refetch]);

  const sections: Record<string, ReactNode> = {
    banners: <BannerCarousel offers={home.banners.filter(({ endsAt }) => !hasEnded(endsAt))} />,
    order: home.orderOnItsWay && <OrderStrip order={home.orderOnItsWay} />,
    categories:
      home.newArrivals.length > 0 ? (
        <Rail
          title={t('home.categories')}
          items={Category.options}
          itemWidth={scale(124)}
          keyOf={String}
          renderItem={(category) => <CategoryTile category={category} />}
          onSeeAll={() => router.navigate('/categories')}
        />
      ) : (
        <EmptyState
          icon="storefront-outline"
          title={t('home.empty')}
          hint={t('catalogue.emptyHint')}
        />
      ),
    deals: dealsEndAt && !isNewDay && (
      <ProductRow
        title={t('offers.deals')}
        aside={<Countdown endsAt={dealsEndAt} />}
        products={home.deals}
        onSeeAll={() => router.push('/deals')}
      />
    ),
    services: <ServiceTiles />,
    recommended: <Recommended home={home} />,
    crops: <CropRow crops={home.crops} />,
    buyAgain: <ProductRow title={t('home.buyAgain')} products={home.buyAgain} />,
    newArrivals: (
      <ProductRow
        title={t('home.newArrivals')}
        products={home.newArrivals}
        onSeeAll={() => router.push({ pathname: '/search', params: { sort: 'newest' } })}
      />
    ),
  };

  return (
    <FlashList
      data={Object.entries(sections)}
      keyExtractor={nameOf}
      getItemType={nameOf}
      drawDistance={layout.drawAhead}
      renderItem={({ item: [, section] }) => <>{section}</>}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

function HomeSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={useBannerHeight()} />
      <Skeleton height={space.xl} width="45%" />
      <SkeletonList rows={1} columns={2} height={CARD_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.xl },
  skeleton: {
    flex: 1,
    overflow: 'hidden',
    gap: space.xl,
    paddingTop: space.xs,
    paddingHorizontal: layout.gutter,
  },
});
