import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { layout, space } from '@/constants/theme';

interface Props {
  icon: IconName;
  title: string;
  text: string;
}

/** One point of an explanation. */
export function Point({ icon, title, text }: Props): ReactNode {
  return (
    <View accessible style={styles.point}>
      <IconDisc icon={icon} size={layout.compact} ink="brown" fill="brownTint" />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text>{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: space.md, paddingVertical: space.xs },
  words: { flex: 1 },
});
