import type { Rental } from '@halbeej/core/rentals/api';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconLine } from '@/components/ui/IconLine';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radius, scale } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { RentalStatusPill } from './RentalStatusPill';

export function RentalCard({
  rental,
  onPress,
}: {
  rental: Rental;
  onPress?: () => void;
}): ReactNode {
  const { t, local } = useLocale();
  const dates = useDates();
  return (
    <Card onPress={onPress}>
      <Row spread wrap>
        <Text variant="strong">{t('rentals.number', { number: rental.number })}</Text>
        <RentalStatusPill status={rental.status} />
      </Row>
      <Row gap="md">
        <Picture path={rental.image} style={styles.picture} />
        <View style={styles.words}>
          <Text variant="label">{local(rental.title)}</Text>
          <IconLine icon="calendar-outline" text={dates.range(rental.startDate, rental.endDate)} />
          <Row spread>
            <IconLine icon="time-outline" text={t('common.time.days', { count: rental.days })} />
            <Row>
              <Text variant="price">{formatRupees(rental.totalPaise)}</Text>
              {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
            </Row>
          </Row>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: scale(80), height: scale(72), borderRadius: radius.control },
  words: { flex: 1 },
});
