import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, scale } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

const SIZE = scale(150);

/** A seedling that stands on the origin and is 40 units tall. */
function Seedling({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M0-20C0-34 9-41 23-40 23-27 14-19 0-20Z" fill={colors.leaf} />
      <Path d="M0-13C-12-12-19-19-19-30-7-31 0-25 0-13Z" fill={colors.green} />
      <Path
        d="M0 0V-17Q1-25 11-31"
        fill="none"
        stroke={colors.green}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
    </G>
  );
}

/** A seedling on a mound, filling its parent, for things that have no picture. */
export function SeedlingArtwork(): ReactNode {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%" viewBox="0 0 120 120">
        <Circle cx={60} cy={60} r={38} fill={colors.amberTint} />
        <Seedling transform="translate(59 76)" />
        <Path d="M38 84Q60 64 82 84Z" fill={colors.brown} />
      </Svg>
    </View>
  );
}

/** A ploughed field at sunrise, with an icon in the sky for what the page is about. */
export function FieldArtwork({ icon }: { icon: IconName }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 150 150">
        <Circle cx={75} cy={75} r={75} fill={colors.amberTint} />
        <Circle cx={117} cy={41} r={10} fill={colors.gold} />
        <Path d="M17 56h24a6 6 0 0 0-4-10 9 9 0 0 0-17 1 4.6 4.6 0 0 0-3 9Z" fill={colors.white} />
        <Path d="M3 96Q35 84 75 102T147 96A75 75 0 0 1 3 96Z" fill={colors.leaf} />
        <Path d="M9.2 111Q75 95 140.8 111A75 75 0 0 1 9.2 111Z" fill={colors.brown} />
        <Path
          d="M45 112 29 126M61 110 51 139M75 110V143M89 110 99 139M105 112 121 126"
          stroke={colors.orange}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Seedling transform="translate(24 92) scale(0.5)" />
        <Seedling transform="translate(127 103) scale(0.62)" />
      </Svg>
      <View style={styles.sky}>
        <Icon name={icon} size={scale(54)} color="brown" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.cream },
  sky: { position: 'absolute', top: '22%', left: 0, right: 0, alignItems: 'center' },
});
