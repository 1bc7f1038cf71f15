import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, scale, space } from '@/constants/theme';
import { Card } from './Card';
import { Picture } from './Picture';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  picture: string | null | undefined;
  title: string;
  onPress: () => void;
  /** Icon lines, pills and a price, below the title. */
  children: ReactNode;
  /** Buttons, in a strip of their own below the part that opens the card. */
  actions?: ReactNode;
}

export function WideCard({ picture, title, onPress, children, actions }: Props): ReactNode {
  return (
    <Card variant="gold" style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.main}>
        <Picture path={picture} style={styles.picture} />
        <View style={styles.details}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </View>
      </Touchable>
      {actions && <View style={styles.actions}>{actions}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  main: { flexGrow: 1, flexDirection: 'row' },
  picture: { width: scale(132), minHeight: scale(140) },
  details: { flex: 1, justifyContent: 'center', padding: space.md, gap: space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
