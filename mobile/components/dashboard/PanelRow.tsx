import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, layout, space } from '@/constants/theme';

interface Props {
  mark?: ReactNode;
  title: string;
  hint?: string;
  onPress?: () => void;
  children?: ReactNode;
}

/** A ruled row in a card, tighter than a menu's. */
export function PanelRow({ mark, title, hint, onPress, children }: Props): ReactNode {
  const content = (
    <Row gap="md" style={styles.row}>
      {mark}
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
      {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.touch,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  words: { flex: 1 },
});
