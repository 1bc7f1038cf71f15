import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useLocale } from '@/hooks/useLocale';

export const STARS = [1, 2, 3, 4, 5] as const;

function iconFor(share: number): IconName {
  if (share >= 0.75) return 'star';
  return share >= 0.25 ? 'star-half' : 'star-outline';
}

export function Stars({ rating }: { rating: number }): ReactNode {
  const { t } = useLocale();
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.outOfFive', { rating })}
      style={styles.stars}
    >
      {STARS.map((star) => (
        <Icon key={star} name={iconFor(rating - star + 1)} size={16} color="darkGold" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row', gap: 2 } });
