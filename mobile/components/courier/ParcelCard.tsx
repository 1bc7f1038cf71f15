import type { Parcel } from '@halbeej/core/delivery/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CallButton } from '@/components/contacts/CallButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { LinkText } from '@/components/ui/LinkText';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { CashDue } from './CashDue';
import { StartButton } from './SettingOut';
import { useContents } from './useContents';

interface Props {
  parcel: Parcel;
  onEnterCode: () => void;
  onFail: () => void;
}

export function ParcelCard({ parcel, onEnterCode, onFail }: Props): ReactNode {
  const { t } = useLocale();
  const contents = useContents(parcel.items);
  const { name, phone, line, landmark, district } = parcel.addressSnapshot;
  return (
    <Card variant="gold" style={styles.card}>
      <Row>
        <View style={styles.fill}>
          <Text variant="heading">{name}</Text>
          <Text color="muted">{t('orders.number', { number: parcel.number })}</Text>
        </View>
        <CallButton name={name} phone={phone} />
      </Row>
      <IconLine
        icon="location-outline"
        color="text"
        text={[landmark, line, district].filter(Boolean).join(', ')}
      />
      <IconLine icon="cube-outline" text={contents} />
      <CashDue paise={parcel.collectPaise} />
      {parcel.failedBecause && (
        <Notice
          tone="grey"
          icon="return-down-back"
          text={t('courier.fail.last', { reason: t(`orders.reasons.${parcel.failedBecause}`) })}
        />
      )}
      {parcel.status === 'shipped' ? (
        <StartButton key={parcel.id} id={parcel.id} />
      ) : (
        <Row gap="lg">
          <LinkText
            color="red"
            label={t('courier.fail.button')}
            onPress={onFail}
            style={styles.link}
          />
          <Button label={t('courier.enterCode')} onPress={onEnterCode} style={styles.fill} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.sheet, marginTop: space.md },
  fill: { flex: 1 },
  link: { maxWidth: '50%' },
});
