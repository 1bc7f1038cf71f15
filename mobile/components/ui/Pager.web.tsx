import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { PagerProps } from './pagerProps';

// Browsers report no end of a swipe, so a pause in scrolling stands for it.
const SETTLED_AFTER_MS = 120;

export function Pager({ page, onPageChange, height, children }: PagerProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    scroller.current?.scrollTo({ x: page * width });
    return () => clearTimeout(settling.current);
  }, [page, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onScroll={({ nativeEvent }) => {
        clearTimeout(settling.current);
        if (width === 0) return;
        const nearest = Math.round(nativeEvent.contentOffset.x / width);
        settling.current = setTimeout(() => onPageChange(nearest), SETTLED_AFTER_MS);
      }}
      style={{ height, flexGrow: 0 }}
    >
      {children.map((child) => (
        <View key={child.key} style={{ width, height }}>
          {child}
        </View>
      ))}
    </ScrollView>
  );
}
