import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useLocale } from '@/hooks/useLocale';
import type { PagedQuery } from '@/store/query';
import { LinkText } from './LinkText';
import { ProblemNotice } from './Notice';
import { QueryState } from './QueryState';
import { SkeletonList } from './Skeleton';
import { Spinner } from './Spinner';
import { usePullToRefresh } from './usePullToRefresh';

const GAP = space.md;

interface Props<Item> {
  query: PagedQuery<Item>;
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** The list has as many columns as fit. */
  minItemWidth?: number;
  skeletonHeight?: number;
}

/** An infinite query as a list with all of its states, for a `Screen` whose body is `fixed`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  minItemWidth = 340,
  skeletonHeight,
}: Props<Item>): ReactNode {
  const { t } = useLocale();
  const room = useContentWidth() - 2 * layout.gutter;
  const columns = Math.max(1, Math.floor((room + GAP) / (minItemWidth + GAP)));
  const refreshControl = usePullToRefresh(query);
  const items = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  const canLoadMore = query.hasNextPage && !query.isFetching;

  return (
    <FlashList
      data={items}
      numColumns={columns}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={[styles.cell, styles.item]}>{renderItem(item)}</View>}
      onEndReached={() => canLoadMore && query.fetchNextPage()}
      onEndReachedThreshold={1}
      // New rows arrive at the top, and holding the old first row in place would hide them.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.cell}>
          <QueryState
            query={query}
            skeleton={<SkeletonList columns={columns} height={skeletonHeight} />}
          >
            {() => empty}
          </QueryState>
        </View>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <View style={[styles.cell, styles.more]}>
            {canLoadMore && <ProblemNotice error={query.error} />}
            {canLoadMore ? (
              <LinkText label={t('common.showMore')} onPress={query.fetchNextPage} />
            ) : (
              <Spinner />
            )}
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: layout.gutter - GAP / 2 },
  cell: { padding: GAP / 2, gap: GAP },
  item: { flexGrow: 1 },
  more: { minHeight: layout.touch + GAP, justifyContent: 'center' },
});
