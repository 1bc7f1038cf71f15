import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, layout, space } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { useSavedAt } from '@/hooks/useSavedAt';
import type { Query } from '@/store/query';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function OfflineBar({ query }: { query?: Query }): ReactNode {
  const { t } = useLocale();
  const { ago } = useDates();
  const savedAt = useSavedAt(query?.currentData);
  const isBlank = query && query.currentData === undefined;
  return (
    <Row role="status" aria-live="polite" wrap style={styles.bar}>
      <Icon name="cloud-offline-outline" size={16} color="orange" />
      <Text variant="label" color="orange">
        {t('common.offline.bar')}
      </Text>
      {savedAt && !isBlank && (
        <Text color="orange">{t('common.offline.age', { ago: ago(+savedAt) })}</Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'center',
    paddingHorizontal: layout.gutter,
    paddingVertical: space.xs,
    backgroundColor: colors.amberTint,
  },
});
