import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, scale, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  onPress?: () => void;
  /** A pill before the chevron or, in a row that cannot be pressed, a control. */
  children?: ReactNode;
}

/** A menu row that brings its own gutters. */
export function ProfileRow({ icon, title, hint, onPress, children }: Props): ReactNode {
  const content = (
    <>
      <IconDisc icon={icon} size={scale(45)} ink="brown" fill="brownTint" />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {hint ? <Text color="muted">{hint}</Text> : null}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: layout.gutter,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
