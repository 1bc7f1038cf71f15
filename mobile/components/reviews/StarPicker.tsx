import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { STARS } from './Stars';

interface Props {
  /** Zero until a star is chosen. */
  value: number;
  onChange: (stars: number) => void;
  invalid: boolean;
}

export function StarPicker({ value, onChange, invalid }: Props): ReactNode {
  const { t } = useLocale();
  const verdict = t('reviews.verdicts', { returnObjects: true })[value - 1];
  return (
    <View>
      <Row role="radiogroup" aria-label={t('reviews.rating')} gap="xs">
        {STARS.map((star) => (
          <Touchable
            key={star}
            role="radio"
            aria-checked={star === value}
            aria-label={t('reviews.stars', { count: star })}
            onPress={() => onChange(star)}
            style={styles.star}
          >
            <Icon name={star <= value ? 'star' : 'star-outline'} size={34} color="darkGold" />
          </Touchable>
        ))}
      </Row>
      <Text aria-live="polite" variant="label" color={invalid ? 'red' : 'muted'} align="center">
        {verdict ?? t('reviews.chooseStars')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  star: {
    width: layout.touch,
    height: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
