import { thumbnailOf } from '@halbeej/core/media/api';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { SeedlingArtwork } from './Artwork';

interface Props {
  /** The picture's path on our server. */
  path: string | null | undefined;
  size?: 'thumbnail' | 'detail';
  fit?: 'cover' | 'contain';
  /** Leave out where the words beside the picture say the same. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

export function Picture({
  path,
  size = 'thumbnail',
  fit = 'cover',
  label,
  style,
}: Props): ReactNode {
  const { apiUrl } = useServices();
  // A failure is remembered only until the row is recycled or the connection changes.
  const attempt = `${path} ${useIsOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const hasFailed = failedAttempt === attempt;
  const isDetail = size === 'detail';

  // The card that led here has usually left the thumbnail in the cache.
  if (hasFailed && isDetail) return <Picture path={path} fit={fit} label={label} style={style} />;

  return (
    <View style={[styles.frame, style]}>
      {path && !hasFailed ? (
        <Image
          source={{ uri: apiUrl + (isDetail ? path : thumbnailOf(path)) }}
          placeholder={isDetail ? { uri: apiUrl + thumbnailOf(path) } : undefined}
          contentFit={fit}
          placeholderContentFit={fit}
          recyclingKey={path}
          cachePolicy="memory-disk"
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <SeedlingArtwork />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.placeholder },
});
