import type { EndedParcel } from '@halbeej/core/delivery/api';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

interface Props {
  ended: EndedParcel[];
}

export function ToBringBack({ ended }: Props): ReactNode {
  const { t } = useLocale();
  return ended
    .filter(({ status }) => status === 'cancelled')
    .map(({ id, number, name }) => (
      <Notice key={id} tone="amber" text={t('courier.bringBack', { number, name })} />
    ));
}

/** What the day's cash is made of. */
export function DeliveredToday({ ended }: Props): ReactNode {
  const { t } = useLocale();
  const delivered = ended.filter(({ status }) => status === 'delivered');
  if (delivered.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={t('courier.deliveredToday')} />
      <Card>
        {delivered.map(({ id, name, number, collectPaise }) => (
          <Row key={id} accessible>
            <View style={styles.fill}>
              <Text variant="label">{name}</Text>
              <Text color="muted">{t('orders.number', { number })}</Text>
            </View>
            {collectPaise > 0 ? (
              <Text variant="price">{formatRupees(collectPaise)}</Text>
            ) : (
              <Pill tone="green" label={t('courier.paid')} />
            )}
          </Row>
        ))}
      </Card>
    </View>
  );
}

interface GoneProps {
  /** Undefined when staff have taken it off this courier's round. */
  parcel: EndedParcel | undefined;
  onClose: () => void;
}

/** Says whether to hand over a parcel that left the round while its code was being entered. */
export function ParcelGoneDialog({ parcel, onClose }: GoneProps): ReactNode {
  const { t } = useLocale();
  const isDelivered = parcel?.status === 'delivered';
  const ending = isDelivered ? 'courier.code.done' : 'courier.gone.cancelled';
  return (
    <Dialog
      icon={isDelivered ? 'checkmark' : 'close-circle-outline'}
      tone={isDelivered ? 'green' : 'red'}
      title={parcel ? t(ending, { number: parcel.number }) : t('courier.gone.reassigned')}
      message={isDelivered ? undefined : t('courier.gone.keep')}
      onClose={onClose}
    >
      <Button label={t('courier.gone.seen')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.xl, gap: space.md },
  fill: { flex: 1 },
});
