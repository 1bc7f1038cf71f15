import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from './pagerProps';

export function Pager({ page, onPageChange, height, children }: PagerProps): ReactNode {
  const pager = useRef<PagerView>(null);
  const shown = useRef(page);

  useEffect(() => {
    if (page !== shown.current) pager.current?.setPage(page);
  }, [page]);

  return (
    <PagerView
      ref={pager}
      initialPage={page}
      onPageSelected={({ nativeEvent: { position } }) => {
        shown.current = position;
        onPageChange(position);
      }}
      style={{ height }}
    >
      {children.map((child) => (
        <View key={child.key} collapsable={false}>
          {child}
        </View>
      ))}
    </PagerView>
  );
}
