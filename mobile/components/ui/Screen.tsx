import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '@/constants/theme';
import { ColumnContext } from '@/hooks/useContentWidth';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Query } from '@/store/query';
import { AboveKeyboard } from './AboveKeyboard';
import { OfflineBar } from './OfflineBar';
import { PageHeader } from './PageHeader';
import { usePullToRefresh } from './usePullToRefresh';

interface Props {
  /** Gives the page header, with a back arrow everywhere but on a tab. */
  title?: string;
  actions?: ReactNode;
  /** Stays above the content, below the page header if there is one. */
  header?: ReactNode;
  footer?: ReactNode;
  /** The screen's main query: a pull refetches it, and the Offline bar gives its age. */
  query?: Query;
  /** `padded` and `flush` scroll, with or without gutters. `fixed` holds a list that scrolls itself. */
  body?: 'padded' | 'flush' | 'fixed';
  wide?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  actions,
  header,
  footer,
  query,
  body = 'padded',
  wide,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const refreshControl = usePullToRefresh(query);
  const maxWidth = wide ? layout.wideColumn : layout.column;
  const column = [styles.column, { maxWidth }];

  return (
    <ColumnContext value={maxWidth}>
      <View
        role="main"
        style={[styles.page, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}
      >
        <AboveKeyboard>
          <View style={column}>
            {title !== undefined && <PageHeader title={title} back={!isTab} actions={actions} />}
            {header}
            {!isOnline && <OfflineBar query={query} />}
          </View>
          {body === 'fixed' ? (
            <View style={[column, styles.fill]}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[column, styles.content, body === 'padded' && styles.padded]}
            >
              {children}
            </ScrollView>
          )}
          <View style={column}>{footer}</View>
        </AboveKeyboard>
      </View>
    </ColumnContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1 },
  padded: { padding: layout.gutter, gap: space.lg },
});
