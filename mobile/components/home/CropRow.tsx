import { type Crop, cropLabels } from '@halbeej/core/values/farming';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rail } from '@/components/catalogue/Rail';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cropArt } from '@/constants/artwork';
import { colors, radius, scale, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

const SIZE = scale(66);

export function CropRow({ crops }: { crops: Crop[] }): ReactNode {
  const { t, local } = useLocale();
  return (
    <Rail
      title={t('home.byCrop')}
      items={crops}
      itemWidth={SIZE}
      keyOf={String}
      renderItem={(crop) => (
        <Touchable
          role="link"
          onPress={() => router.push({ pathname: '/crop/[crop]', params: { crop } })}
        >
          <View style={styles.disc}>
            <Image
              source={cropArt[crop]}
              recyclingKey={crop}
              accessibilityLabel=""
              style={styles.picture}
            />
          </View>
          <Text variant="tag" align="center">
            {local(cropLabels[crop])}
          </Text>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    height: SIZE,
    marginBottom: space.xs,
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.brownTint,
  },
  picture: { flex: 1 },
});
