import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** What is chosen inside, readable while folded. */
  summary?: string;
  startsOpen?: boolean;
  children: ReactNode;
}

export function Accordion({ title, summary, startsOpen = false, children }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <View style={styles.group}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {summary && !isOpen ? <Text color="green">{summary}</Text> : null}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Touchable>
      {isOpen && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.card, backgroundColor: colors.inset },
  header: {
    minHeight: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
  body: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
});
