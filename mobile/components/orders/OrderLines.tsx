import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import type { OrderLine } from '@halbeej/core/orders/api';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, scale, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

type ShownLine = Omit<OrderLine, 'lotNumber' | 'pricePaise'> & { lotNumber?: string | null };

interface Props<Line> {
  items: Line[];
  onOpen?: (line: Line) => void;
  /** Anything that belongs under a line, such as its review link. */
  below?: (line: Line) => ReactNode;
}

export function OrderLines<Line extends ShownLine>({
  items,
  onOpen,
  below,
}: Props<Line>): ReactNode {
  return (
    <Card variant="inset" style={styles.lines}>
      {items.map((line) => (
        <View key={line.productId} style={styles.line}>
          {onOpen ? (
            <Touchable onPress={() => onOpen(line)}>
              <LineRow line={line} />
            </Touchable>
          ) : (
            <LineRow line={line} />
          )}
          {below?.(line)}
        </View>
      ))}
    </Card>
  );
}

function LineRow({ line }: { line: ShownLine }): ReactNode {
  const { t, local, language } = useLocale();
  const { image, name, packSize, qty, salePricePaise, lotNumber } = line;
  const facts = [
    packSizeIn(packSize, language),
    qty > 0 && `${qty} × ${formatRupees(salePricePaise)}`,
  ];
  return (
    <Row gap="md">
      <Picture path={image} style={styles.picture} />
      <View style={styles.words}>
        <Text variant="label">{local(name)}</Text>
        <Text color="muted">{facts.filter(Boolean).join(' · ')}</Text>
        {lotNumber ? (
          <Text variant="caption" color="muted">
            {t('orders.lot', { lot: lotNumber })}
          </Text>
        ) : null}
      </View>
      {qty > 0 && <Text variant="label">{formatRupees(salePricePaise * qty)}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.md },
  line: { gap: space.xs },
  picture: { width: scale(60), height: scale(60), borderRadius: radius.control },
  words: { flex: 1 },
});
