import type { PublicReview } from '@halbeej/core/reviews/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { Stars } from './Stars';

export function ReviewCard({ review }: { review: PublicReview }): ReactNode {
  const { t } = useLocale();
  const { date } = useDates();
  return (
    <Card variant="inset">
      <Row gap="md">
        <Avatar name={review.firstName} size={45} />
        <View style={styles.author}>
          <Text variant="label" numberOfLines={1}>
            {review.firstName || t('reviews.aBuyer')}
          </Text>
          <Stars rating={review.stars} />
        </View>
        <Text variant="caption" color="muted">
          {date(review.createdAt)}
        </Text>
      </Row>
      {review.text !== '' && <Text>{review.text}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({ author: { flex: 1 } });
