import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { useLocale } from '@/hooks/useLocale';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function BackButton(): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  return <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />;
}

interface Props {
  title: string;
  back: boolean;
  actions?: ReactNode;
}

export function PageHeader({ title, back, actions }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{back && <BackButton />}</View>
      <Text role="heading" variant="heading" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  side: { minWidth: layout.touch, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
