import { type Category, categoryLabels } from '@halbeej/core/catalogue/categories';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { categoryArt } from '@/constants/artwork';
import { colors, radius, scale, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

export function openCategory(category: Category): void {
  router.push({ pathname: '/category/[category]', params: { category } });
}

interface Props {
  category: Category;
  style?: StyleProp<ViewStyle>;
}

export function CategoryTile({ category, style }: Props): ReactNode {
  const { local } = useLocale();
  return (
    <Touchable role="link" onPress={() => openCategory(category)} style={[styles.tile, style]}>
      <Image source={categoryArt[category]} accessibilityLabel="" style={styles.picture} />
      <View style={styles.strip}>
        <Text variant="label" color="white" align="center">
          {local(categoryLabels[category])}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.chip,
    backgroundColor: colors.brown,
  },
  picture: { height: scale(98), backgroundColor: colors.brownTint },
  strip: { flexGrow: 1, justifyContent: 'center', padding: space.xs },
});
