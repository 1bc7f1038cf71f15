import { type ReactNode, useEffect, useState } from 'react';
import {
  Animated,
  type DimensionValue,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

interface Props {
  height: number;
  width?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

function usePulse(): Animated.AnimatedInterpolation<number> {
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: 1400,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [phase]);

  return phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1] });
}

/** A pulsing block that holds the place of something still loading. */
export function Skeleton({ height, width, style }: Props): ReactNode {
  return <Animated.View style={[styles.block, { height, width, opacity: usePulse() }, style]} />;
}

interface ListProps {
  height?: number;
  rows?: number;
  columns?: number;
}

export function SkeletonList({ height = 110, rows = 4, columns = 1 }: ListProps): ReactNode {
  const { t } = useLocale();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity: usePulse() }]}
    >
      {Array.from({ length: columns }, (_, column) => (
        <View key={column} style={styles.column}>
          {Array.from({ length: rows }, (_, row) => (
            <View key={row} style={[styles.block, { height }]} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.card, backgroundColor: colors.divider },
  list: { flexDirection: 'row', gap: space.md },
  column: { flex: 1, gap: space.md },
});
