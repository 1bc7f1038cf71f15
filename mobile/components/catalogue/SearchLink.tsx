import type { ProductFilters } from '@halbeej/core/search/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useInputFrame } from '@/components/ui/useInputFrame';
import { layout, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

export type Aisle = Pick<ProductFilters, 'category' | 'crop'>;

/** Looks like the search field, and opens the search screen. */
export function SearchLink({ within }: { within?: Aisle }): ReactNode {
  const { t } = useLocale();
  return (
    <View style={[useInputFrame({}), styles.frame]}>
      <Touchable
        onPress={() => router.push({ pathname: '/search', params: within })}
        style={styles.field}
      >
        <Icon name="search" color="muted" />
        <Text variant="large" color="muted" numberOfLines={1} style={styles.hint}>
          {t('catalogue.searchHint')}
        </Text>
      </Touchable>
      <IconButton
        icon="options-outline"
        label={t('catalogue.filters')}
        onPress={() => router.push({ pathname: '/search', params: { ...within, panel: 'open' } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1, gap: 0, paddingRight: 0 },
  field: {
    flex: 1,
    minHeight: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  hint: { flex: 1 },
});
