import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { layout, space } from '@/constants/theme';

interface Props {
  title: string;
  searchLabel: string;
  search: string;
  onSearch: (search: string) => void;
  /** A list that scrolls itself. */
  children: ReactNode;
}

export function SearchedScreen({
  title,
  searchLabel,
  search,
  onSearch,
  children,
}: Props): ReactNode {
  return (
    <Screen
      wide
      body="fixed"
      title={title}
      header={
        <View style={styles.search}>
          <SearchField label={searchLabel} value={search} onChange={onSearch} />
        </View>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.gutter, paddingVertical: space.sm },
});
