import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, scale, space } from '@/constants/theme';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  hint: string;
  onPress: () => void;
}

export function AddCard({ title, hint, onPress }: Props): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.card}>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text color="muted">{hint}</Text>
      </View>
      <IconDisc icon="add" size={scale(52)} ink="white" fill="green" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 2,
    borderColor: colors.green,
    borderRadius: radius.banner,
  },
  words: { flex: 1 },
});
