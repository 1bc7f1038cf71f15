import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { layout, space } from '@/constants/theme';

const GAP = space.md;

export interface RailHeading {
  title: string;
  /** Shown beside the title, such as a countdown. */
  aside?: ReactNode;
  onSeeAll?: () => void;
}

interface Props<Item> extends RailHeading {
  items: Item[];
  itemWidth: number;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
}

/** A headed row that slides sideways. With no items it shows nothing. */
export function Rail<Item>({
  title,
  aside,
  onSeeAll,
  items,
  itemWidth,
  keyOf,
  renderItem,
}: Props<Item>): ReactNode {
  // Items grow half as much as the phone's text does, so that their words stay whole.
  const width = (itemWidth * (1 + Math.max(useWindowDimensions().fontScale, 1))) / 2;
  // A list that mounts on a covered screen measures as empty, so new items wait to be seen.
  const [shown, setShown] = useState<Item[]>([]);
  if (useIsFocused() && shown !== items) setShown(items);

  if (shown.length === 0) return null;
  return (
    <View role="region" aria-label={title} style={styles.rail}>
      <SectionHeader title={title} onSeeAll={onSeeAll} style={styles.header}>
        {aside}
      </SectionHeader>
      <FlashList
        horizontal
        data={shown}
        keyExtractor={keyOf}
        // At rest this draws one item beyond the edge, and so fetches one picture ahead.
        drawDistance={width / 2}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: width + GAP }]}>{renderItem(item)}</View>
        )}
        // Holding the old first item in place would hide a better one that arrives before it.
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { paddingTop: space.sm },
  header: { minHeight: layout.touch, paddingHorizontal: layout.gutter },
  content: { paddingHorizontal: layout.gutter - GAP / 2 },
  cell: { flexGrow: 1, paddingHorizontal: GAP / 2 },
});
