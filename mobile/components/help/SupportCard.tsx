import { formatHelpline } from '@halbeej/core/shop/helpline';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HelplineButton } from '@/components/contacts/HelplineButton';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { scale, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useShop } from '@/hooks/useShop';

export function SupportCard(): ReactNode {
  const { t, local } = useLocale();
  const shop = useShop();
  if (!shop?.supportPhone) return null;
  const hours = local(shop.supportHours);
  return (
    <Card variant="gold" style={styles.card}>
      <Row gap="md">
        <IconDisc icon="headset-outline" size={scale(56)} ink="green" fill="greenTint" />
        <View style={styles.words}>
          <Text color="muted">{t('help.talkToUs')}</Text>
          <Text selectable variant="title">
            {formatHelpline(shop.supportPhone)}
          </Text>
        </View>
      </Row>
      {hours ? <IconLine icon="time-outline" color="text" text={hours} /> : null}
      <HelplineButton label={t('help.callSupport')} phone={shop.supportPhone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md },
  words: { flex: 1 },
});
