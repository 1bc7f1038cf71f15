import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, layout, radius, space, type Tone, tones } from '@/constants/theme';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  hint: string;
  href: Href;
}

/** A link across the page. */
export function ShortcutStrip({ icon, tone, title, hint, href }: Props): ReactNode {
  const { ink, fill } = tones[tone];
  return (
    <Touchable
      role="link"
      onPress={() => router.push(href)}
      style={[styles.strip, { backgroundColor: colors[fill] }]}
    >
      <IconDisc icon={icon} size={40} ink={ink} fill="white" />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      </View>
      <Icon name="chevron-forward" color={ink} />
    </Touchable>
  );
}

/** A link that shares a row with others. */
export function ShortcutTile({ icon, tone, title, hint, href }: Props): ReactNode {
  const { ink, fill } = tones[tone];
  return (
    <Touchable role="link" onPress={() => router.push(href)} style={styles.tile}>
      <IconDisc icon={icon} size={40} ink={ink} fill={fill} />
      <Text variant="label" align="center" style={styles.tileTitle}>
        {title}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {hint}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.md,
    marginHorizontal: layout.gutter,
    padding: space.md,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.gold,
    borderRadius: radius.banner,
    backgroundColor: colors.cream,
  },
  tileTitle: { marginTop: space.xs },
});
