import { categoryLabels } from '@halbeej/core/catalogue/categories';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useShop } from '@/hooks/useShop';
import { ShortcutTile } from './Shortcut';

export function ServiceTiles(): ReactNode {
  const { t, local } = useLocale();
  const offersUic = useShop()?.features.uic;
  return (
    <View style={styles.tiles}>
      {offersUic && (
        <ShortcutTile
          icon="card-outline"
          tone="blue"
          title={t('home.uic')}
          hint={t('home.uicHint')}
          href="/uic"
        />
      )}
      <ShortcutTile
        icon="flask-outline"
        tone="green"
        title={local(categoryLabels.tissue_culture)}
        hint={t('home.tissueCultureHint')}
        href="/category/tissue_culture"
      />
      <ShortcutTile
        icon="pricetags-outline"
        tone="amber"
        title={t('home.offers')}
        hint={t('home.offersHint')}
        href="/offers"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    gap: space.sm,
    paddingTop: space.xl,
    paddingHorizontal: layout.gutter,
  },
});
