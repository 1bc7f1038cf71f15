import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { LinkText } from '@/components/ui/LinkText';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, layout, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { searchesCleared, searchForgotten } from '@/store/recentSearches';

export function RecentSearches({ onQuery }: { onQuery: (query: string) => void }): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const queries = useAppSelector((state) => state.recentSearches.queries);
  if (queries.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('search.recent.title')}>
        <LinkText label={t('search.recent.clear')} onPress={() => dispatch(searchesCleared())} />
      </SectionHeader>
      {queries.map((query) => (
        <Row key={query} style={styles.row}>
          <Touchable aria-label={query} onPress={() => onQuery(query)} style={styles.query}>
            <Icon name="time-outline" color="muted" />
            <Text variant="large" numberOfLines={1} style={styles.words}>
              {query}
            </Text>
          </Touchable>
          <IconButton
            icon="close"
            color="muted"
            label={t('search.recent.forget', { query })}
            onPress={() => dispatch(searchForgotten(query))}
          />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderColor: colors.divider },
  query: {
    flex: 1,
    minHeight: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
});
