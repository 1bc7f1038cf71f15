import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, radius, space } from '@/constants/theme';
import { Card } from './Card';
import { type Detail, DetailRows } from './DetailRows';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** A pill, beside the title. */
  tag?: ReactNode;
  rows: Detail[];
  onPress?: () => void;
  /** Buttons or notices, below the part that opens the card. */
  children?: ReactNode;
}

export function StaffCard({ title, tag, rows, onPress, children }: Props): ReactNode {
  const summary = (
    <>
      <Row>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        {tag && <Row>{tag}</Row>}
        {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
      </Row>
      <DetailRows rows={rows} />
    </>
  );
  return (
    <Card variant="gold" style={styles.card}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: space.lg, borderRadius: radius.sheet },
  summary: { flexGrow: 1, minHeight: layout.touch, gap: space.sm },
  title: { flex: 1 },
});
