import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { type Color, colors } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

export function Spinner({ color = 'green', size }: { color?: Color; size?: 'large' }): ReactNode {
  const { t } = useLocale();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} size={size} />;
}
