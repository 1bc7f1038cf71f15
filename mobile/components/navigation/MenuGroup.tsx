import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, layout, space } from '@/constants/theme';

export function MenuGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      <Text role="heading" variant="label" color="muted" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.divider },
  title: { paddingHorizontal: layout.gutter, paddingVertical: space.xs },
});
